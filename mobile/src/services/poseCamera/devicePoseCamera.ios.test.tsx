import { act, render } from '@testing-library/react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { type Frame, useFrameOutput } from 'react-native-vision-camera';

import { devicePoseCamera } from './devicePoseCamera';

const mockResizedFrame = { getPixelBuffer: () => new ArrayBuffer(360 * 480 * 3), dispose: jest.fn() };
const mockResizer = { resize: jest.fn(() => mockResizedFrame) };
const mockModel = {
  // The body's top is 100 px above its centre, and the nose 64 px to the left of it.
  runSync: jest.fn((_inputs: ArrayBuffer[]) => {
    const landmarks = new Float32Array(195).fill(128);
    landmarks[0] = 64;
    landmarks[34 * 5 + 1] = 28;
    return [landmarks.buffer, Float32Array.of(1).buffer];
  }),
};

jest.mock('@mediapipe/pose/pose_landmark_lite.tflite', () => 1);
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///pose.tflite' }) }) },
}));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn(async () => mockModel) }));
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: {},
  useFrameOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-resizer', () => ({ useResizer: () => ({ resizer: mockResizer }) }));
jest.mock('react-native-worklets', () => ({
  createSynchronizable: (value: unknown) => ({
    getBlocking: () => value,
    setBlocking: (nextValue: unknown) => (value = nextValue),
  }),
  scheduleOnRN: (callback: jest.Mock, ...values: unknown[]) => callback(...values),
}));

async function renderCamera() {
  const props = { onFrame: jest.fn(), onError: jest.fn() };
  render(<devicePoseCamera.View {...props} />);
  await act(async () => undefined);
  return props;
}

function deliverFrame() {
  const frame = { dispose: jest.fn() };
  jest.mocked(useFrameOutput).mock.lastCall![0].onFrame!(frame as unknown as Frame);
  return frame;
}

beforeEach(() => jest.clearAllMocks());

it('gives the model one 256 × 256 RGB tensor of floats', async () => {
  await renderCamera();

  deliverFrame();

  expect(mockModel.runSync.mock.lastCall![0].map((input) => input.byteLength)).toEqual([256 * 256 * 3 * 4]);
});

it('reports a tracked pose mirrored like the preview', async () => {
  const { onFrame } = await renderCamera();

  deliverFrame();
  deliverFrame();

  expect(onFrame.mock.lastCall[0].pose.nose.x).toBeGreaterThan(180);
});

it('disposes of the frame and its resized copy', async () => {
  await renderCamera();

  const frame = deliverFrame();

  expect(frame.dispose).toHaveBeenCalledTimes(1);
  expect(mockResizedFrame.dispose).toHaveBeenCalledTimes(1);
});

describe('a frame that cannot be resized', () => {
  beforeEach(() => {
    mockResizer.resize.mockImplementationOnce(() => {
      throw new Error('Unsupported pixel format');
    });
  });

  it('is disposed of', async () => {
    await renderCamera();

    expect(deliverFrame().dispose).toHaveBeenCalledTimes(1);
  });

  it('is reported', async () => {
    const { onError } = await renderCamera();

    deliverFrame();

    expect(onError.mock.lastCall[0].message).toContain('Unsupported pixel format');
  });
});

it('reports a model that fails to load', async () => {
  const error = new Error('Failed to create the interpreter');
  jest.mocked(loadTensorflowModel).mockRejectedValueOnce(error);

  const { onError } = await renderCamera();

  expect(onError).toHaveBeenCalledWith(error);
});
