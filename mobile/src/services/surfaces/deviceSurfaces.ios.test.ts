import { runInNewContext } from 'node:vm';

import { createTestSnapshot, SAVED_STREAK } from '@dayring/dev/widgets/snapshotFixture';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { updateApplicationContext } from 'react-native-watch-connectivity';

import { createDeviceSurfaces } from './deviceSurfaces.ios';
import { iosSurfacesModule } from '../../../modules/surfaces/iosSurfacesModule';
import { renderIosCard } from '../../widgets/iosCardLayout';
import { renderIosRescue } from '../../widgets/iosRescueLayout';

const mockTimelines: Record<string, unknown> = {};
const mockWatchListeners: Record<string, (payload: unknown) => void> = {};
const mockActivity = { update: jest.fn(), end: jest.fn() };
const mockStart = jest.fn();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-widgets', () => ({
  after: (date: Date) => ({ after: date }),
  createWidget: (name: string) => ({ updateTimeline: (entries: unknown) => (mockTimelines[name] = entries) }),
  createLiveActivity: () => ({ start: mockStart, getInstances: () => [mockActivity] }),
}));
jest.mock('react-native-watch-connectivity', () => ({
  updateApplicationContext: jest.fn(),
  watchEvents: {
    addListener: (event: string, listener: () => void) => (mockWatchListeners[event] = listener),
  },
}));
jest.mock('../../../modules/surfaces/iosSurfacesModule', () => ({
  iosSurfacesModule: { writeSnapshotAsync: jest.fn(), addItemAsync: jest.fn(async () => undefined) },
}));

const SNAPSHOT = createTestSnapshot();
const { palettes } = SNAPSHOT;
const { cards } = SNAPSHOT.days[0]!;
const RESCUE = SNAPSHOT.days[0]!.rescue!;
const THANKS = createTestSnapshot({ today: { streak: SAVED_STREAK } }).days[0]!.thanks!;
const MESSAGE = { itemId: '0b9f6f0e-5c1d-4a51-9d57-0d1f4a1c2e33', json: '{}' };

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(new Date('2027-01-07T21:00').getTime());
  await AsyncStorage.clear();
});

describe('the adapter', () => {
  it("gives a widget today's card, tomorrow's and the fallback", async () => {
    await createDeviceSurfaces().publishSnapshot(SNAPSHOT);

    expect(mockTimelines.CaloriesWidget).toMatchObject([
      { props: { card: { value: '500' }, palettes } },
      { date: new Date('2027-01-08T00:00'), props: { card: { value: '2,000' } } },
      { date: new Date('2027-01-09T00:00'), props: { card: SNAPSHOT.fallbackCards.calories } },
    ]);
  });

  it.each([
    ['message', MESSAGE],
    ['user-info', [MESSAGE]],
  ])("puts the watch's %s into the inbox", (event, payload) => {
    createDeviceSurfaces();

    mockWatchListeners[event]!(payload);

    expect(iosSurfacesModule.addItemAsync).toHaveBeenCalledWith(MESSAGE.itemId, MESSAGE.json);
  });

  it('sends the snapshot again when the watch asks for it', async () => {
    await createDeviceSurfaces().publishSnapshot(SNAPSHOT);

    mockWatchListeners.message!({ isRefresh: true });

    expect(updateApplicationContext).toHaveBeenNthCalledWith(
      2,
      expect.objectContaining({ snapshot: JSON.stringify(SNAPSHOT) }),
    );
  });

  it('remembers a started activity across a restart', async () => {
    await createDeviceSurfaces().rescue.start(RESCUE, palettes);

    expect(await createDeviceSurfaces().rescue.getStarted()).toEqual({ date: '2027-01-07', isVisible: true });
  });

  it('reports no activity when iOS refuses to start it', async () => {
    const { rescue } = createDeviceSurfaces();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    mockStart.mockImplementationOnce(() => {
      throw new Error('Live Activities are not supported');
    });

    await rescue.start(RESCUE, palettes);

    expect(await rescue.getStarted()).toBeNull();
  });

  it('leaves the thank-you on the lock screen for five minutes', async () => {
    await createDeviceSurfaces().rescue.thank(THANKS, palettes);

    expect(mockActivity.end).toHaveBeenCalledWith(
      { after: new Date('2027-01-07T21:05') },
      { rescue: THANKS, palettes, isThanks: true },
    );
  });
});

describe('a layout, evaluated outside its module as the widget extension does', () => {
  const VIEW_NAMES = [
    'AccessoryWidgetBackground',
    'Gauge',
    'HStack',
    'Image',
    'ProgressView',
    'Spacer',
    'Text',
    'VStack',
    'ZStack',
  ];
  const FAMILIES = [
    'systemSmall',
    'systemMedium',
    'accessoryCircular',
    'accessoryRectangular',
    'accessoryInline',
  ];

  function evaluateLayout(layout: unknown, props: object, environment: object): string {
    const createNode = (type: string, nodeProps: object) => ({ type, props: nodeProps });
    const views = Object.fromEntries(VIEW_NAMES.map((name) => [name, name]));
    const render = runInNewContext(`(${layout})`, {
      ...modifiers,
      ...views,
      _jsx: createNode,
      _jsxs: createNode,
    });
    return JSON.stringify(render(props, environment));
  }

  it.each(FAMILIES)('shows the figure in %s', (widgetFamily) => {
    expect(evaluateLayout(renderIosCard, { card: cards.calories, palettes }, { widgetFamily })).toContain(
      '500',
    );
  });

  it.each(FAMILIES)('marks the weight as private in %s', (widgetFamily) => {
    expect(evaluateLayout(renderIosCard, { card: cards.weight, palettes }, { widgetFamily })).toContain(
      JSON.stringify(modifiers.privacySensitive(true)),
    );
  });

  it('draws a placeholder without props', () => {
    expect(evaluateLayout(renderIosCard, {}, { widgetFamily: 'systemSmall' })).toContain('circle.dashed');
  });

  it.each([
    ['the countdown', { rescue: RESCUE, isThanks: false }, {}, 'timerInterval'],
    ['the thank-you', { rescue: THANKS, isThanks: true }, { isStale: true }, THANKS.title],
    ['the expired state', { rescue: RESCUE, isThanks: false }, { isStale: true }, RESCUE.expiredText],
  ])('draws %s', (_state, props, environment, expectedText) => {
    expect(evaluateLayout(renderIosRescue, { ...props, palettes }, environment)).toContain(expectedText);
  });
});
