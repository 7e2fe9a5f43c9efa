import { replaceEntry, selectEntries } from '@dayring/core/diary/entry';
import { ownFoodRecordType } from '@dayring/core/food/food';
import type { FoodCatalog } from '@dayring/core/food/foodCatalog';
import { healthSyncSetting } from '@dayring/core/health/healthSettings';
import { putProfileFields } from '@dayring/core/profile/profile';
import { putRecord } from '@dayring/core/records/diaryRecord';
import { putSetting } from '@dayring/core/settings/setting';
import { GRANOLA, PROFILE, putTestEntry } from '@dayring/core/test/fixtures';
import { sumWaterMl } from '@dayring/core/water/waterLog';
import { moveWorkout } from '@dayring/core/workouts/editWorkout';
import { createRepSet } from '@dayring/core/workouts/setLog';
import { enterAccount, eraseAccount } from '@dayring/mobile/src/stores/account/accountDiary';
import {
  addBodyPhoto,
  bodyPhotosValue,
  removeBodyPhoto,
} from '@dayring/mobile/src/stores/bodyDiary/bodyPhotos';
import { getPartitionValue } from '@dayring/mobile/src/stores/diary/diaryValues';
import { unreadableKeysValue } from '@dayring/mobile/src/stores/diary/quarantine';
import { readActivityHistory } from '@dayring/mobile/src/stores/health/activityCache';
import { syncHealth } from '@dayring/mobile/src/stores/health/syncHealth';
import { buyItem } from '@dayring/mobile/src/stores/wallet/buyItem';
import { drainInbox } from '@dayring/mobile/src/stores/widgets/drainInbox';
import { logNextSet, startWorkout, updateWorkout } from '@dayring/mobile/src/stores/workouts/workoutCommands';
import { attemptAsync, noop, range } from 'es-toolkit';
import { beforeAll, describe, expect, it, vi } from 'vitest';

import type { Fault } from './faultyStorage';
import { TestPhone, TODAY, UID, YESTERDAY } from './testPhone';
import { createFakeApi } from '../fakeApi';
import { createFakeAuth } from '../fakeAuth';
import { putWater } from '../sync/backupFixture';
import { createRoutine } from '../workouts/workoutFixtures';

interface Operation {
  prepare: (phone: TestPhone) => Promise<unknown>;
  run: (phone: TestPhone) => Promise<unknown>;
}

const WORKOUT = { sessionId: 'workout', date: TODAY };
const PARTS: Fault['isApplied'][] = [() => false, (index) => index % 2 === 0, (index) => index > 0];

function getDependencies({ diary, clock, health, mediaStore }: TestPhone, id: string) {
  return { diary, clock, health, mediaStore, createId: () => id };
}

const addPhoto = (phone: TestPhone, id: string) =>
  addBodyPhoto(getDependencies(phone, id), { base64: id }, 0);
const startBenchPress = (phone: TestPhone) =>
  startWorkout(getDependencies(phone, WORKOUT.sessionId), createRoutine('bench-press'));
const logBenchPress = (phone: TestPhone) => logNextSet(getDependencies(phone, 'unused'), createRepSet(60, 8));

async function fillDiary(phone: TestPhone) {
  await phone.diary.write([
    ...putProfileFields(PROFILE),
    putTestEntry({ date: YESTERDAY }),
    putWater('glass', TODAY),
  ]);
  await addPhoto(phone, 'first');
}

async function fillAccount(phone: TestPhone) {
  await enterAccount(phone.app.session, UID);
  await fillDiary(phone);
  await phone.syncDiary();
}

/** The user's own saves. Each must happen entirely or not at all. */
const SAVES: Record<string, Operation> = {
  onboarding: { prepare: async () => undefined, run: ({ diary }) => diary.write(putProfileFields(PROFILE)) },
  'logging a new own food': {
    prepare: fillAccount,
    run: ({ diary }) =>
      diary.write([putTestEntry(), putRecord(ownFoodRecordType, { id: GRANOLA.id, date: null }, GRANOLA)]),
  },
  'moving an entry to another day': {
    prepare: fillAccount,
    async run({ diary }) {
      const [record] = selectEntries(await diary.readDay(YESTERDAY));
      await diary.write(replaceEntry(record!, record!.data, TODAY));
    },
  },
  'starting a workout': { prepare: fillAccount, run: startBenchPress },
  'logging a set': { prepare: startBenchPress, run: logBenchPress },
  'moving a workout to another day': {
    prepare: (phone) => startBenchPress(phone).then(() => logBenchPress(phone)),
    run: ({ diary }) => updateWorkout(diary, WORKOUT, (workout) => moveWorkout(workout, YESTERDAY)),
  },
  'buying a theme': {
    prepare: (phone) => phone.submitScore(),
    run: ({ diary, clock }) => buyItem(diary, { kind: 'theme', themeId: 'matcha' }, clock.getNow()),
  },
  'buying a shield': {
    prepare: (phone) => phone.submitScore(),
    run: ({ diary, clock }) => buyItem(diary, { kind: 'shield', orderId: 'order' }, clock.getNow()),
  },
  'adding a body photo': { prepare: fillDiary, run: (phone) => addPhoto(phone, 'second') },
};

/** What the app, or the user, repeats after a restart unless it has visibly ended. */
const TASKS: Record<string, Operation> = {
  'the first sign-in': {
    prepare: fillDiary,
    run: async ({ diary, app }) => diary.ownerId === UID || enterAccount(app.session, UID),
  },
  'account deletion': {
    prepare: fillAccount,
    run: async ({ diary, app, mediaStore }) =>
      diary.ownerId !== UID || eraseAccount(app.session, createFakeAuth(), mediaStore),
  },
  'an upload': {
    prepare: (phone) => fillAccount(phone).then(() => phone.diary.write([putTestEntry()])),
    run: (phone) => phone.syncDiary(),
  },
  'a restore': {
    async prepare(phone) {
      await fillAccount(await TestPhone.start(phone.backup));
      await enterAccount(phone.app.session, UID);
    },
    run: (phone) => phone.syncDiary(),
  },
  'the recovery of an unreadable day': {
    async prepare(phone) {
      await fillAccount(phone);
      phone.disk.items.set(`dayring/diary/${UID}/${getPartitionValue(YESTERDAY).key}`, '{}');
    },
    run: (phone) => phone.diary.readDay(YESTERDAY).then(() => phone.syncDiary()),
  },
  'the payment of Arena rewards': { prepare: fillAccount, run: (phone) => phone.submitScore() },
  'deleting a body photo': { prepare: fillDiary, run: (phone) => removeBodyPhoto(phone, 'first') },
  'health sync': {
    async prepare({ diary, health }) {
      health.state.setState({ status: 'granted', activity: { [TODAY]: { steps: 6000, activeKcal: 280 } } });
      await diary.write([putSetting(healthSyncSetting, true), putWater('glass', TODAY)]);
    },
    run: (phone) => syncHealth(phone),
  },
};

async function preparePhone({ prepare }: Operation) {
  const phone = await TestPhone.start();
  await prepare(phone);
  await phone.restart();
  return phone;
}

/** Runs `operation` without a fault. */
async function runReference(operation: Operation) {
  const phone = await preparePhone(operation);
  const dataBefore = await phone.readStoredData();
  const initialWriteCount = phone.app.faultyStorage.writeCount;
  await operation.run(phone);
  const writeCount = phone.app.faultyStorage.writeCount - initialWriteCount;
  if (writeCount === 0) throw new Error('The operation must write to storage');
  return { phone, writeCount, dataBefore, dataAfter: await phone.readStoredData() };
}

/** Yields a phone for each write of `operation` at which the fault can strike, and each part of that write. */
async function* interruptAtEachWrite(operation: Operation, kind: Fault['kind'], writeCount: number) {
  for (const skippedWriteCount of range(writeCount)) {
    for (const isApplied of PARTS) {
      const phone = await preparePhone(operation);
      const fault = phone.app.faultyStorage.injectFault({ kind, isApplied }, skippedWriteCount);
      const result = attemptAsync(() => operation.run(phone));
      const hasFailed = kind === 'kill' ? await fault.then(() => true) : (await result)[0] !== null;
      yield { phone, hasFailed };
    }
  }
}

async function readOutcome(phone: TestPhone) {
  return {
    data: await phone.readStoredData(),
    serverIds: phone.backup.listPartitions().flatMap(({ records }) => records.map(({ id }) => id)),
    files: [...phone.mediaStore.files.keys()],
    healthSampleIds: Object.keys(phone.health.state.getState().samples),
    activity: await readActivityHistory(phone.diary, TODAY, TODAY),
    unreadableKeys: await phone.diary.values.read(unreadableKeysValue),
  };
}

// The stores warn of the index rebuilds and erasures that they postpone.
beforeAll(() => void vi.spyOn(console, 'warn').mockImplementation(noop));

describe.each(Object.entries(SAVES))('%s', (_name, operation) => {
  it('happens entirely or not at all when the app is killed', async () => {
    const { writeCount, dataBefore, dataAfter } = await runReference(operation);

    for await (const { phone } of interruptAtEachWrite(operation, 'kill', writeCount)) {
      await phone.restart();

      expect(await phone.readStoredData()).toBeOneOf([dataBefore, dataAfter]);
    }
  });

  it('leaves no trace when it reports full storage', async () => {
    const { writeCount, dataBefore, dataAfter } = await runReference(operation);

    for await (const { phone, hasFailed } of interruptAtEachWrite(operation, 'full', writeCount)) {
      await phone.restart();

      expect(await phone.readStoredData()).toEqual(hasFailed ? dataBefore : dataAfter);
    }
  });

  it('is stored once when it is tried again with free storage', async () => {
    const { writeCount, dataAfter } = await runReference(operation);

    for await (const { phone, hasFailed } of interruptAtEachWrite(operation, 'full', writeCount)) {
      phone.app.faultyStorage.clearFault();
      if (hasFailed) await operation.run(phone);
      await phone.restart();

      expect(await phone.readStoredData()).toEqual(dataAfter);
    }
  });
});

describe.each(Object.entries(TASKS))('%s', (_name, operation) => {
  it.each(['kill', 'full'] as const)('ends the same after a "%s" fault and a restart', async (kind) => {
    const reference = await runReference(operation);
    const expectedOutcome = await readOutcome(reference.phone);

    for await (const { phone } of interruptAtEachWrite(operation, kind, reference.writeCount)) {
      await phone.restart();
      await operation.run(phone);

      expect(await readOutcome(phone)).toEqual(expectedOutcome);
    }
  });
});

it('removes the file of a body photo that a killed app never listed', async () => {
  const operation = SAVES['adding a body photo']!;
  const { writeCount } = await runReference(operation);

  for await (const { phone } of interruptAtEachWrite(operation, 'kill', writeCount)) {
    await phone.restart();
    await addPhoto(phone, 'third');

    const photos = await phone.diary.values.read(bodyPhotosValue);
    expect([...phone.mediaStore.files.keys()]).toEqual(photos.map(({ id }) => id));
  }
});

// `drainInbox` holds a module-level mutex that a simulated kill would never release.
it("stores a widget's glass once when storage fills at any write", async () => {
  const operation: Operation = {
    prepare: async ({ surfaces }) => surfaces.sendAction({ ownerId: 'guest', kind: 'addWater', ml: 250 }),
    run: (phone) =>
      drainInbox({
        ...getDependencies(phone, 'unused'),
        api: createFakeApi(),
        catalog: {} as FoodCatalog,
        locale: 'en',
        inbox: phone.surfaces.inbox,
        openScreen: noop,
      }),
  };
  const { writeCount } = await runReference(operation);

  for await (const { phone } of interruptAtEachWrite(operation, 'full', writeCount)) {
    await phone.restart();
    await operation.run(phone);

    expect(sumWaterMl(await phone.diary.readDay(TODAY))).toBe(250);
  }
});
