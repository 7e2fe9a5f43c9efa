import { createStoppedClock } from '@dayring/dev/fakeClock';
import { createFakeSurfaces } from '@dayring/dev/fakeSurfaces';
import {
  createTestSnapshot,
  NO_STREAK,
  SAVED_STREAK,
  type SnapshotOptions,
  STREAK_AT_RISK,
} from '@dayring/dev/widgets/snapshotFixture';
import { describe, expect, it } from 'vitest';

import { syncRescue } from './syncRescue';

const EVENING = '2027-01-07T21:00';
const COUNTDOWN_TITLE = 'Keep your 5-day streak';

function createFixture(platform: 'ios' | 'android' = 'ios') {
  const surfaces = createFakeSurfaces(createStoppedClock(EVENING), platform);
  return {
    surfaces,
    getTitle: () => surfaces.state.getState().banner?.title,
    syncAt: (
      time: string,
      { isForeground = true, ...options }: SnapshotOptions & { isForeground?: boolean } = {},
    ) =>
      syncRescue(surfaces.rescue, createTestSnapshot(options), {
        now: new Date(time).getTime(),
        isForeground,
      }),
  };
}

describe('starting', () => {
  it.each([
    ['2027-01-07T19:59', undefined],
    ['2027-01-07T20:00', COUNTDOWN_TITLE],
  ])('at %s shows %s', async (time, expectedTitle) => {
    const { syncAt, getTitle } = createFixture();

    await syncAt(time);

    expect(getTitle()).toBe(expectedTitle);
  });

  it('counts down to midnight', async () => {
    const { syncAt, surfaces } = createFixture();

    await syncAt(EVENING);

    expect(surfaces.state.getState().banner?.endsAt).toBe(new Date('2027-01-08T00:00').getTime());
  });

  it.each([
    ['there is no streak', { streak: NO_STREAK }],
    ['today already counts', { streak: SAVED_STREAK }],
    ['the setting is off', { isRescueOn: false }],
  ])('shows nothing when %s', async (_reason, today) => {
    const { syncAt, getTitle } = createFixture();

    await syncAt(EVENING, { today });

    expect(getTitle()).toBeUndefined();
  });

  it.each([
    ['ios', undefined],
    ['android', COUNTDOWN_TITLE],
  ] as const)('in the background on %s shows %s', async (platform, expectedTitle) => {
    const { syncAt, getTitle } = createFixture(platform);

    await syncAt(EVENING, { isForeground: false });

    expect(getTitle()).toBe(expectedTitle);
  });

  it('does not restart a countdown that the user removed', async () => {
    const { syncAt, getTitle, surfaces } = createFixture();
    await syncAt(EVENING);
    surfaces.swipeRescueAway();

    await syncAt(EVENING);

    expect(getTitle()).toBeUndefined();
  });

  it("replaces yesterday's countdown with today's", async () => {
    const { syncAt, surfaces } = createFixture();
    await syncAt(EVENING);

    await syncAt('2027-01-08T21:00', { tomorrow: { streak: STREAK_AT_RISK } });

    expect(surfaces.state.getState().started).toEqual({ date: '2027-01-08', isVisible: true });
  });
});

describe('ending', () => {
  it('thanks the user for an entry that arrives in the background', async () => {
    const { syncAt, getTitle } = createFixture();
    await syncAt(EVENING);

    await syncAt(EVENING, { today: { streak: SAVED_STREAK }, isForeground: false });

    expect(getTitle()).toBe('Streak saved. Thank you!');
  });

  it('counts down again when the entry is undone', async () => {
    const { syncAt, getTitle } = createFixture();
    await syncAt(EVENING);
    await syncAt(EVENING, { today: { streak: SAVED_STREAK } });

    await syncAt(EVENING);

    expect(getTitle()).toBe(COUNTDOWN_TITLE);
  });

  it.each([
    ['after midnight', '2027-01-08T00:01', { tomorrow: { streak: SAVED_STREAK } }],
    ['at sign-out', EVENING, { diary: null }],
    ['when the setting is switched off', EVENING, { today: { isRescueOn: false } }],
  ])('removes the countdown without thanks %s', async (_reason, time, options) => {
    const { syncAt, getTitle } = createFixture();
    await syncAt(EVENING);

    await syncAt(time, options);

    expect(getTitle()).toBeUndefined();
  });
});

describe('the notification', () => {
  it('is scheduled for the evening while no live activity has started', async () => {
    expect(await createFixture().syncAt('2027-01-07T09:00')).toMatchObject([
      { title: COUNTDOWN_TITLE, fireAt: new Date('2027-01-07T20:02').getTime() },
    ]);
  });

  it('is cancelled by the live activity', async () => {
    expect(await createFixture().syncAt('2027-01-07T20:00')).toEqual([]);
  });

  it('stays when live activities are switched off', async () => {
    const { syncAt, surfaces } = createFixture();
    surfaces.state.setState({ areActivitiesAllowed: false });

    expect(await syncAt('2027-01-07T20:00')).toHaveLength(1);
  });

  it('moves to tomorrow once today counts', async () => {
    const options = { today: { streak: SAVED_STREAK }, tomorrow: { streak: STREAK_AT_RISK } };

    expect(await createFixture().syncAt(EVENING, options)).toMatchObject([{ id: '2027-01-08' }]);
  });

  it('is not needed on Android, where an alarm starts the countdown', async () => {
    expect(await createFixture('android').syncAt('2027-01-07T09:00')).toEqual([]);
  });
});
