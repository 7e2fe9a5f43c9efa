import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { createDevicePhotoPicker } from './devicePhotoPicker';

const mockDeleteFile = jest.fn();
const mockImage = { width: 3000, height: 4000, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage, release: jest.fn() };

jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((parentUri, name) => ({
    exists: true,
    delete: () => mockDeleteFile(`${parentUri}/${name}`),
  })),
  File: jest.fn((uri) => ({ delete: () => mockDeleteFile(uri) })),
}));

const devicePhotoPicker = createDevicePhotoPicker();

const PICKED_URI = 'file:///cache/ImagePicker/original.jpg';
const ENCODED_URI = 'file:///cache/ImageManipulator/resized.jpg';

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .mocked(launchCameraAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: PICKED_URI, width: 4000, height: 3000 }] });
  mockImage.saveAsync.mockResolvedValue({
    uri: ENCODED_URI,
    base64: 'ZW5jb2RlZA==',
    width: 750,
    height: 1000,
  });
});

it('returns the newly encoded JPEG and nothing of the original file', async () => {
  expect(await devicePhotoPicker.pickPhoto('camera', 1000)).toEqual({
    base64: 'ZW5jb2RlZA==',
    width: 750,
    height: 1000,
  });
});

it('limits the long side of the upright image', async () => {
  await devicePhotoPicker.pickPhoto('camera', 1000);

  expect(mockContext.resize).toHaveBeenCalledWith({ width: 750 });
});

it('does not enlarge a small image', async () => {
  await devicePhotoPicker.pickPhoto('camera', 5000);

  expect(mockContext.resize).not.toHaveBeenCalled();
});

it('leaves no file in the cache', async () => {
  await devicePhotoPicker.pickPhoto('camera', 1000);

  expect(mockDeleteFile.mock.calls).toEqual([[ENCODED_URI], [PICKED_URI]]);
});

it('deletes at launch the copies that a killed app left behind', () => {
  createDevicePhotoPicker();

  expect(mockDeleteFile.mock.calls).toEqual([
    ['file:///cache/ImagePicker'],
    ['file:///cache/ImageManipulator'],
  ]);
});

it('deletes the picked copy when encoding fails', async () => {
  mockImage.saveAsync.mockRejectedValue(new Error('ERR_IMAGE_WRITE_FAILED'));

  await expect(devicePhotoPicker.pickPhoto('camera', 1000)).rejects.toThrow('ERR_IMAGE_WRITE_FAILED');
  expect(mockDeleteFile).toHaveBeenCalledWith(PICKED_URI);
});

it('returns null when the user closes the library', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoPicker.pickPhoto('library', 1000)).toBeNull();
});
