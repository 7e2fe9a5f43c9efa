import { type DiaryRecord, putRecord, type RecordChange } from '@dayring/core/records/diaryRecord';
import type { LocalDate } from '@dayring/core/time/localDate';
import { createWaterLog, waterLogRecordType } from '@dayring/core/water/waterLog';
import type { Api } from '@dayring/mobile/src/services/api/api';

import type { FakeStorage } from '../fakeStorage';
import { createInProcessBackupApi } from './inProcessBackupApi';
import { createMemoryBackupStore } from './memoryBackupStore';
import { type SimulatedDevice, startSimulatedDevice } from './simulatedDevice';

/** One account's server copy in memory, and the devices that sync with it. */
export interface BackupFixture {
  calls: { name: string; request: unknown; expectedUid?: string }[];
  /** While set, every call rejects with it. */
  error: Error | null;
  /** Runs once, after the server has handled the next call and before the device sees the reply. */
  beforeNextReply: (() => unknown) | null;
  /** Starts a device, writes `changes` on it and waits until it has synced. */
  startDevice(changes?: RecordChange[], storage?: FakeStorage): Promise<SimulatedDevice>;
  listServerRecords(): DiaryRecord[];
  listServerIds(): string[];
}

export function createBackupFixture(): BackupFixture {
  const store = createMemoryBackupStore();
  const server = createInProcessBackupApi(store);

  const api: Api = {
    async call(contract, request, options) {
      fixture.calls.push({ name: contract.name, request, expectedUid: options?.expectedUid });
      if (fixture.error !== null) throw fixture.error;
      const { beforeNextReply } = fixture;
      fixture.beforeNextReply = null;
      const response = await server.call(contract, request);
      await beforeNextReply?.();
      return response;
    },
  };

  const fixture: BackupFixture = {
    calls: [],
    error: null,
    beforeNextReply: null,
    async startDevice(changes = [], storage) {
      const device = await startSimulatedDevice(api, storage);
      await device.diary.write(changes);
      await device.engine.flush();
      return device;
    },
    listServerRecords: () => store.listPartitions().flatMap(({ records }) => records),
    listServerIds: () => fixture.listServerRecords().map(({ id }) => id),
  };
  return fixture;
}

export function putWater(id: string, date: LocalDate, ml = 250): RecordChange {
  return putRecord(waterLogRecordType, { id, date }, createWaterLog(ml, 0));
}
