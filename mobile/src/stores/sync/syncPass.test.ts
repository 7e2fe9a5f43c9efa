import { ApiError } from '@dayring/core/api/apiError';
import { putProfileFields } from '@dayring/core/profile/profile';
import { deleteRecord } from '@dayring/core/records/diaryRecord';
import { UPLOAD_BATCH_BYTES } from '@dayring/core/sync/syncLimits';
import { addDays, MS_PER_DAY } from '@dayring/core/time/localDate';
import { sumWaterMl, waterLogRecordType } from '@dayring/core/water/waterLog';
import { createBackupFixture, putWater } from '@dayring/dev/sync/backupFixture';
import { SIMULATED_UID, type SimulatedDevice, waitForMicrotasks } from '@dayring/dev/sync/simulatedDevice';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { syncCheckpointValue } from './syncCheckpoint';
import { syncQueueValue } from '../diary/diaryValues';

const DATE = '2027-01-07';

const putDays = (dayCount: number) =>
  range(dayCount).map((index) => putWater(`day-${index}`, addDays(DATE, -index)));

function putNote(id: string, date: string, length: number) {
  return { type: 'note', id, date, data: { text: 'x'.repeat(length) } };
}

async function restartWithCorruptValue(device: SimulatedDevice, key: string) {
  device.storage.items.set(`dayring/diary/${SIMULATED_UID}/${key}`, '{"version":1,"val');
  await device.restart();
}

describe('two devices', () => {
  it('keep the records that each logged offline on the same day', async () => {
    const backup = createBackupFixture();
    const phone = await backup.startDevice();
    const tablet = await backup.startDevice();
    await phone.diary.write([putWater('glass', DATE, 250)]);
    await tablet.diary.write([putWater('bottle', DATE, 500)]);

    for (const { engine } of [phone, tablet, phone]) await engine.flush();

    expect(sumWaterMl(await phone.diary.readDay(DATE))).toBe(750);
    expect(sumWaterMl(await tablet.diary.readDay(DATE))).toBe(750);
  });

  it('apply a deletion from a device whose clock runs a year behind', async () => {
    const backup = createBackupFixture();
    const phone = await backup.startDevice([putWater('glass', DATE)]);
    const tablet = await backup.startDevice();
    tablet.clock.advance(-365 * MS_PER_DAY);
    await tablet.diary.write([deleteRecord(waterLogRecordType, { id: 'glass', date: DATE })]);

    for (const { engine } of [tablet, phone]) await engine.flush();

    expect(sumWaterMl(await phone.diary.readDay(DATE))).toBe(0);
  });

  it('exchange a record of a type that neither knows', async () => {
    const backup = createBackupFixture();
    await backup.startDevice([putNote('note', DATE, 3)]);

    const tablet = await backup.startDevice();

    expect(await tablet.readAllRecords()).toMatchObject([{ type: 'note', data: { text: 'xxx' } }]);
  });
});

describe('upload', () => {
  it('sends a change that is made while its day is in transit', async () => {
    const backup = createBackupFixture();
    const device = await backup.startDevice();
    await device.diary.write([putWater('first', DATE)]);
    backup.beforeNextReply = () => device.diary.write([putWater('second', DATE)]);

    await device.engine.flush();

    expect(backup.listServerIds()).toEqual(['first', 'second']);
  });

  it('keeps each request within the batch size', async () => {
    const backup = createBackupFixture();

    await backup.startDevice(range(10).map((index) => putNote('note', addDays(DATE, -index), 60_000)));

    const requestSizes = backup.calls.map(({ request }) => JSON.stringify(request).length);
    expect(Math.max(...requestSizes)).toBeLessThan(UPLOAD_BATCH_BYTES);
    expect(backup.listServerRecords()).toHaveLength(10);
  });

  it('passes over an oversized day', async () => {
    const backup = createBackupFixture();

    const device = await backup.startDevice([
      putNote('huge', DATE, 950_000),
      putWater('glass', '2027-01-06'),
    ]);

    expect(backup.listServerIds()).toEqual(['glass']);
    expect(device.engine.state.getState().refusedIds).toEqual([DATE]);
  });

  it('keeps a day queued that the merge on the server makes too large', async () => {
    const backup = createBackupFixture();
    const device = await backup.startDevice();
    await backup.startDevice([putNote('first', DATE, 500_000)]);
    await device.diary.write([putNote('second', DATE, 500_000), putWater('glass', '2027-01-06')]);

    await device.engine.flush();

    expect(device.diary.values.get(syncQueueValue)).toEqual([DATE]);
  });

  it('does not retry a refused day on a timer', async () => {
    const device = await createBackupFixture().startDevice([putNote('huge', DATE, 950_000)]);

    expect(device.timers.size).toBe(0);
  });

  it('isolates a partition that makes the server reject the whole request', async () => {
    const backup = createBackupFixture();
    const malformedChange = { type: 'note', id: 'x'.repeat(200), date: null, data: {} };

    await backup.startDevice([malformedChange, ...putDays(20)]);

    expect(backup.listServerRecords()).toHaveLength(20);
  });
});

describe('restore', () => {
  async function interruptRestore() {
    const backup = createBackupFixture();
    await backup.startDevice(putDays(120));
    backup.beforeNextReply = () => (backup.error = new ApiError('needsConnection', 'timeout'));
    const device = await backup.startDevice();
    backup.error = null;
    backup.calls.length = 0;
    return { backup, device };
  }

  it('downloads every page after a reinstall', async () => {
    const backup = createBackupFixture();
    const oldPhone = await backup.startDevice(putDays(120));

    const newPhone = await backup.startDevice();

    expect(await newPhone.readAllRecords()).toEqual(await oldPhone.readAllRecords());
  });

  it("prefers the server's profile to onboarding that was completed while the restore waited", async () => {
    const backup = createBackupFixture();
    await backup.startDevice(putProfileFields({ heightCm: 160 }));
    backup.error = new ApiError('needsConnection', 'timeout');
    const device = await backup.startDevice();
    device.clock.advance(MS_PER_DAY);
    await device.diary.write(putProfileFields({ heightCm: 190 }));

    backup.error = null;
    await device.engine.flush();

    expect(device.diary.getLibraryRecords()).toMatchObject([{ data: { value: 160 } }]);
  });

  it('records its progress', async () => {
    const { device } = await interruptRestore();

    const { restore } = await device.diary.values.read(syncCheckpointValue);

    expect(restore).toEqual({ receivedCount: 50, totalCount: 120 });
  });

  it('resumes at the next page after a restart', async () => {
    const { backup, device } = await interruptRestore();

    await device.restart();
    await waitForMicrotasks();

    expect(backup.calls[0]).toMatchObject({ name: 'restoreDays', request: { cursor: { revision: 50 } } });
  });
});

describe('unreadable values', () => {
  it('downloads a quarantined day again', async () => {
    const device = await createBackupFixture().startDevice([putWater('glass', DATE)]);
    await restartWithCorruptValue(device, `partition/${DATE}`);

    await device.diary.readDay(DATE);
    await waitForMicrotasks();

    expect(await device.diary.readDay(DATE)).toMatchObject([{ id: 'glass' }]);
  });

  it('downloads a day that was quarantined offline before a restart', async () => {
    const device = await createBackupFixture().startDevice([putWater('glass', DATE)]);
    device.network.setOnline(false);
    await restartWithCorruptValue(device, `partition/${DATE}`);
    await device.diary.readDay(DATE);
    await waitForMicrotasks();
    await device.restart();

    device.network.setOnline(true);
    await waitForMicrotasks();

    expect(await device.diary.readDay(DATE)).toMatchObject([{ id: 'glass' }]);
  });

  it('uploads a change whose queue became unreadable', async () => {
    const backup = createBackupFixture();
    const device = await backup.startDevice();
    await device.diary.write([putWater('glass', DATE)]);

    await restartWithCorruptValue(device, syncQueueValue.key);
    await waitForMicrotasks();

    expect(backup.listServerIds()).toEqual(['glass']);
  });
});
