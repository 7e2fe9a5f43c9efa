import { healthSyncSetting } from '@dayring/core/health/healthSettings';
import { putProfileFields } from '@dayring/core/profile/profile';
import { putWeight } from '@dayring/core/profile/weightLog';
import { putRecord } from '@dayring/core/records/diaryRecord';
import { putSetting } from '@dayring/core/settings/setting';
import { PROFILE } from '@dayring/core/test/fixtures';
import { getLocalDate, MS_PER_DAY } from '@dayring/core/time/localDate';
import { createWaterLog, waterLogRecordType } from '@dayring/core/water/waterLog';
import { createStoppedClock } from '@dayring/dev/fakeClock';
import { createFakeHealth } from '@dayring/dev/fakeHealth';
import { createFakeStorage } from '@dayring/dev/fakeStorage';
import { describe, expect, it, vi } from 'vitest';

import { readActivityHistory } from './activityCache';
import { syncHealth } from './syncHealth';
import { DiaryStore } from '../diary/diaryStore';

const TODAY = '2027-01-07';
const TIME = `${TODAY}T13:30`;
const ACTIVITY = { steps: 6420, activeKcal: 280 };

function putWater(ml = 250, date = TODAY) {
  return putRecord(waterLogRecordType, { id: 'water-1', date }, createWaterLog(ml, new Date(TIME).getTime()));
}

async function createFixture() {
  const clock = createStoppedClock(TIME);
  const storage = createFakeStorage();
  const health = createFakeHealth(clock);
  health.state.setState({ status: 'granted', activity: { [TODAY]: ACTIVITY } });
  const diary = await DiaryStore.open({ storage, clock }, 'guest');
  await diary.write([...putProfileFields(PROFILE), putSetting(healthSyncSetting, true)]);

  const listSamples = (kind: string) =>
    Object.values(health.state.getState().samples).filter((sample) => sample.kind === kind);
  return { clock, storage, health, diary, listSamples, runSync: () => syncHealth({ diary, health, clock }) };
}

describe('reading', () => {
  it('counts active energy once after two syncs', async () => {
    const { diary, runSync } = await createFixture();

    await runSync();
    await runSync();

    expect(await readActivityHistory(diary, TODAY, TODAY)).toEqual({ [TODAY]: ACTIVITY });
  });

  it('reports no activity once access is withdrawn', async () => {
    const { diary, health, runSync } = await createFixture();
    await runSync();

    health.state.setState({ status: 'denied' });
    await runSync();

    expect(await readActivityHistory(diary, TODAY, TODAY)).toEqual({});
  });

  it('keeps a day that has left the range of the query', async () => {
    const { clock, diary, runSync } = await createFixture();
    await runSync();

    clock.advance(40 * MS_PER_DAY);
    await runSync();

    expect(await readActivityHistory(diary, TODAY, TODAY)).toEqual({ [TODAY]: ACTIVITY });
  });
});

describe('writing', () => {
  it('writes water, weight and height once after two syncs', async () => {
    const { clock, diary, health, runSync } = await createFixture();
    const saveSample = vi.spyOn(health, 'saveSample');
    await diary.write([putWater(), putWeight(TODAY, { kg: 80, loggedAt: clock.getNow() })]);

    await runSync();
    await runSync();

    expect(saveSample.mock.calls.map(([{ kind }]) => kind)).toEqual(['height', 'water', 'weight']);
  });

  it('replaces an edited weight', async () => {
    const { clock, diary, listSamples, runSync } = await createFixture();
    await diary.write([putWeight(TODAY, { kg: 80, loggedAt: clock.getNow() })]);
    await runSync();

    await diary.write([putWeight(TODAY, { kg: 79.5, loggedAt: clock.getNow() })]);
    await runSync();

    expect(listSamples('weight')).toMatchObject([{ value: 79.5 }]);
  });

  it('replaces an edited height', async () => {
    const { clock, diary, listSamples, runSync } = await createFixture();
    await runSync();

    clock.advance(1000);
    await diary.write(putProfileFields({ heightCm: 181 }));
    await runSync();

    expect(listSamples('height')).toMatchObject([{ value: 181 }]);
  });

  it.each([0, 90])('removes a water entry that is deleted %i days later', async (dayCount) => {
    const { clock, diary, listSamples, runSync } = await createFixture();
    const deletion = await diary.write([putWater()]);
    await runSync();

    clock.advance(dayCount * MS_PER_DAY);
    await diary.write(deletion);
    await runSync();

    expect(listSamples('water')).toEqual([]);
  });

  it('restores a water entry whose deletion is undone', async () => {
    const { diary, listSamples, runSync } = await createFixture();
    const deletion = await diary.write([putWater()]);
    await runSync();
    const undoChanges = await diary.write(deletion);
    await runSync();

    await diary.write(undoChanges);
    await runSync();

    expect(listSamples('water')).toHaveLength(1);
  });

  it('accepts an entry that was deleted before it was ever written', async () => {
    const { diary, runSync } = await createFixture();
    await diary.write(await diary.write([putWater()]));

    await expect(runSync()).resolves.toBeUndefined();
  });

  it('leaves one sample when the app stops between the write and its bookkeeping', async () => {
    const { diary, storage, listSamples, runSync } = await createFixture();
    await runSync();
    await diary.write([putWater()]);
    storage.isFull = true;
    await expect(runSync()).rejects.toThrow('disk is full');

    storage.isFull = false;
    await runSync();

    expect(listSamples('water')).toHaveLength(1);
  });

  it('retries a deletion that the platform refused', async () => {
    const { diary, health, listSamples, runSync } = await createFixture();
    const deletion = await diary.write([putWater()]);
    await runSync();
    await diary.write(deletion);
    vi.spyOn(health, 'deleteSample').mockRejectedValueOnce(new Error('rate limited'));
    await expect(runSync()).rejects.toThrow('rate limited');

    await runSync();

    expect(listSamples('water')).toEqual([]);
  });

  it('dates a backdated entry on its own day', async () => {
    const { diary, listSamples, runSync } = await createFixture();
    await runSync();

    await diary.write([putWater(250, '2026-12-01')]);
    await runSync();

    expect(getLocalDate(listSamples('water')[0]!.measuredAt)).toBe('2026-12-01');
  });

  it('writes only the last seven days when it is connected', async () => {
    const { diary, listSamples, runSync } = await createFixture();
    await diary.write([
      putWater(100, '2026-12-31'),
      putWater(200, '2027-01-01'),
      putWater(300, '2027-01-08'),
    ]);

    await runSync();

    expect(listSamples('water')).toMatchObject([{ value: 200 }]);
  });

  it('holds water back until writing it is allowed', async () => {
    const { diary, health, listSamples, runSync } = await createFixture();
    health.state.setState({ writableKinds: ['weight'] });
    await diary.write([putWater()]);
    await runSync();
    expect(listSamples('water')).toHaveLength(0);

    health.state.setState({ writableKinds: ['weight', 'water'] });
    await runSync();

    expect(listSamples('water')).toHaveLength(1);
  });

  it('writes nothing while health sync is off', async () => {
    const { diary, health, runSync } = await createFixture();
    await diary.write([putSetting(healthSyncSetting, false), putWater()]);

    await runSync();

    expect(health.state.getState().samples).toEqual({});
  });
});
