import { daySummaryIndex } from '@dayring/core/diary/daySummary';
import { putWeight } from '@dayring/core/profile/weightLog';
import {
  type DiaryRecord,
  deleteRecord,
  getRecordKey,
  putRecord,
  type RecordChange,
  selectRecords,
} from '@dayring/core/records/diaryRecord';
import { settingRecordType } from '@dayring/core/settings/setting';
import { addDays, MS_PER_HOUR } from '@dayring/core/time/localDate';
import { createWaterLog, sumWaterMl, waterLogRecordType } from '@dayring/core/water/waterLog';
import { setBackup } from '@dayring/functions/sync/setBackup';
import { syncQueueValue } from '@dayring/mobile/src/stores/diary/diaryValues';
import { noop, range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createInProcessBackupApi } from './inProcessBackupApi';
import { createMemoryBackupStore } from './memoryBackupStore';
import { type SimulatedDevice, startSimulatedDevice, waitForMicrotasks } from './simulatedDevice';
import { createUnreliableConnection, type UnreliableConnection } from './unreliableConnection';

const RUN_COUNT = 1000;
const DEVICE_COUNT = 3;
const STEP_COUNT = 80;

interface Participant {
  device: SimulatedDevice;
  connection: UnreliableConnection;
}

/**
 * The expected result, kept without the merge: for each record, the versions that nobody replaced
 * after seeing them. Only concurrent writes leave more than one.
 */
type LatestVersions = Map<string, Set<string>>;

interface Step extends Participant {
  latestVersions: LatestVersions;
  /** A random integer from 0 to 999. */
  choice: number;
  /** Unique within a run, so that every written value can be told apart. */
  stepNumber: number;
}

const getAddress = (record: RecordChange) => `${record.date}/${getRecordKey(record)}`;
const getVersion = (record: DiaryRecord) => JSON.stringify([record.updatedAt, record.data]);
const chooseDate = (choice: number) => addDays('2020-01-05', choice % 3);

async function writeChange({ device, latestVersions }: Step, change: RecordChange) {
  const address = getAddress(change);
  const readRecord = async () =>
    (await device.readAllRecords()).find((record) => getAddress(record) === address);

  const versions = latestVersions.get(address) ?? new Set();
  const replacedRecord = await readRecord();
  if (replacedRecord !== undefined) versions.delete(getVersion(replacedRecord));
  await device.diary.write([change]);
  latestVersions.set(address, versions.add(getVersion({ ...(await readRecord())!, data: change.data })));
}

async function changeWaterLog(step: Step, getChange: (record: DiaryRecord) => RecordChange) {
  const records = selectRecords(await step.device.readAllRecords(), waterLogRecordType);
  const record = records[step.choice % records.length];
  if (record !== undefined) await writeChange(step, getChange(record));
}

const ACTIONS = {
  addWater(step) {
    const address = { id: `water-${step.stepNumber}`, date: chooseDate(step.choice) };
    return writeChange(step, putRecord(waterLogRecordType, address, createWaterLog(step.stepNumber, 0)));
  },
  editWater: (step) =>
    changeWaterLog(step, (record) =>
      putRecord(waterLogRecordType, record, createWaterLog(step.stepNumber, 0)),
    ),
  deleteWater: (step) => changeWaterLog(step, (record) => deleteRecord(waterLogRecordType, record)),
  logWeight: (step) =>
    writeChange(step, putWeight(chooseDate(step.choice), { kg: 50 + step.stepNumber, loggedAt: 0 })),
  changeSetting: (step) =>
    writeChange(step, putRecord(settingRecordType, { id: 'theme', date: null }, { value: step.stepNumber })),

  deliverReply: ({ connection }) => connection.deliverReply(),
  delayReply: ({ connection }) => connection.deliverRequest(),
  dropRequest: ({ connection }) => connection.timeOut(),
  async dropReply({ connection }) {
    await connection.deliverRequest();
    connection.timeOut();
  },
  duplicateRequest: ({ connection, choice }) => connection.replayRequest(choice),

  fireTimers: ({ device }) => device.fireTimers(),
  enterForeground: ({ device }) => void device.engine.flush(),
  changeConnectivity: ({ device, choice }) => device.network.setOnline(choice % 3 > 0),
  skewClock: ({ device, choice }) => device.clock.advance((choice - 500) * MS_PER_HOUR),
  switchBackup: ({ device, choice }) => void device.engine.setBackupOn(choice % 3 > 0).catch(noop),
  async restartWhileStoringReply({ device, connection, choice }) {
    device.killAfterWrites(choice % 5);
    await connection.deliverReply();
    await waitForMicrotasks();
    await device.restart();
  },
} satisfies Record<string, (step: Step) => unknown>;

const ACTION_NAMES = Object.keys(ACTIONS) as (keyof typeof ACTIONS)[];

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  // Enough calls must succeed for a device to edit what another one wrote.
  actionName: fc.oneof(
    { arbitrary: fc.constantFrom(...ACTION_NAMES), weight: 2 },
    { arbitrary: fc.constant('deliverReply' as const), weight: 1 },
  ),
  choice: fc.nat(999),
});

async function syncReliably({ device, connection }: Participant) {
  device.network.setOnline(true);
  await waitForMicrotasks();
  while (connection.hasPendingCall()) {
    await connection.deliverReply();
    await waitForMicrotasks();
  }
}

async function readIndexedWaterMl({ diary }: SimulatedDevice) {
  const summaries = await diary.readIndex(daySummaryIndex, diary.getMonths());
  return sumBy(Object.values(summaries), ({ waterMl }) => waterMl);
}

it(
  `converges on three devices with nothing lost or doubled in ${RUN_COUNT} runs`,
  { timeout: 600_000 },
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT });

    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const store = createMemoryBackupStore();
      const participants = await Promise.all(
        range(DEVICE_COUNT).map(async () => {
          const connection = createUnreliableConnection(createInProcessBackupApi(store));
          return { connection, device: await startSimulatedDevice(connection.api) };
        }),
      );
      const latestVersions: LatestVersions = new Map();
      // A setting made before a device's first sync is provisional, and the server restamps it.
      for (const participant of participants) await syncReliably(participant);

      for (const [index, { deviceIndex, actionName, choice }] of steps.entries()) {
        await ACTIONS[actionName]({
          ...participants[deviceIndex]!,
          latestVersions,
          choice,
          stepNumber: index + 1,
        });
        await waitForMicrotasks();
      }
      for (const participant of participants) await syncReliably(participant);
      await setBackup(store, true);
      // The first round uploads what each device holds, and the second downloads it everywhere.
      for (const participant of [...participants, ...participants]) await syncReliably(participant);

      const serverRecords = store.listPartitions().flatMap(({ records }) => records);
      expect(serverRecords.map(getAddress).sort()).toEqual([...latestVersions.keys()].sort());
      expect(
        serverRecords.filter((record) => !latestVersions.get(getAddress(record))!.has(getVersion(record))),
      ).toEqual([]);
      for (const { device } of participants) {
        expect(await device.readAllRecords()).toEqual(serverRecords);
        expect(await readIndexedWaterMl(device)).toBe(sumWaterMl(serverRecords));
        expect(device.diary.values.get(syncQueueValue)).toEqual([]);
      }
    });

    await fc.assert(property, { numRuns: RUN_COUNT, unbiased: true, endOnFailure: true });
  },
);
