import { createTestSnapshot } from '@dayring/dev/widgets/snapshotFixture';
import { AppRegistry, NativeModules } from 'react-native';

import type * as Adapter from './deviceSurfaces.android';

const mockStore: { json: string | null } = { json: null };
const drawWidgetById = jest.fn();
const WIDGET_INFO = { widgetId: 1, width: 320, height: 160 };

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'ru' }] }));
jest.mock('../../../modules/surfaces/androidSurfacesModule', () => ({
  androidSurfacesModule: {
    writeSnapshotAsync: async (json: string) => (mockStore.json = json),
    readSnapshotAsync: async () => mockStore.json,
  },
}));

// Only the library's native module is replaced, so that its own code builds each widget's tree.
const nativeModule = {
  drawWidgetById,
  getWidgetInfo: async (widgetName: string) => [{ ...WIDGET_INFO, widgetName }],
};
NativeModules.AndroidWidget = nativeModule;
const registerHeadlessTask = jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation(() => undefined);
const surfaces = jest.requireActual<typeof Adapter>('./deviceSurfaces.android').createDeviceSurfaces();

async function drawInBackground(widgetName: string, width = WIDGET_INFO.width) {
  const [, getTask] = registerHeadlessTask.mock.calls[0]!;
  await getTask()({ ...WIDGET_INFO, width, widgetName, widgetAction: 'WIDGET_UPDATE' });
  return JSON.stringify(drawWidgetById.mock.lastCall[0]);
}

function setTime(time: string) {
  jest.spyOn(Date, 'now').mockReturnValue(new Date(time).getTime());
}

beforeEach(async () => {
  drawWidgetById.mockClear();
  setTime('2027-01-07T12:00');
  await surfaces.publishSnapshot(createTestSnapshot());
});

it('redraws every widget when a snapshot is published', () => {
  expect(drawWidgetById.mock.calls.map(([, name]) => name)).toEqual([
    'CaloriesWidget',
    'WeightWidget',
    'StreakWidget',
  ]);
});

it("draws the new day's figures after midnight without the app", async () => {
  setTime('2027-01-08T00:00');

  expect(await drawInBackground('CaloriesWidget')).toContain('2,000');
});

it.each([
  ['CaloriesWidget', 'dayring://home'],
  ['WeightWidget', 'dayring://me'],
  ['StreakWidget', 'dayring://streak'],
])('%s opens %s', async (widgetName, expectedUrl) => {
  expect(await drawInBackground(widgetName)).toContain(expectedUrl);
});

it('shows the macros only in a wide widget', async () => {
  expect(await drawInBackground('CaloriesWidget', 320)).toContain('Protein');
  expect(await drawInBackground('CaloriesWidget', 160)).not.toContain('Protein');
});

it.each([null, '{"version":0}'])(
  "draws the first-use state in the phone's language from %s",
  async (json) => {
    mockStore.json = json;

    expect(await drawInBackground('StreakWidget')).toContain('Откройте Dayring, чтобы начать');
  },
);
