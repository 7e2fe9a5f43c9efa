import { ApiError } from '@dayring/core/api/apiError';
import { putWeight, readWeightKg } from '@dayring/core/profile/weightLog';
import { createBackupFixture, putWater } from '@dayring/dev/sync/backupFixture';
import { SIMULATED_UID, waitForMicrotasks } from '@dayring/dev/sync/simulatedDevice';
import { describe, expect, it } from 'vitest';

import { CHANGE_FLUSH_DELAY_MS } from './syncEngine';

const DATE = '2027-01-07';

describe('flush triggers', () => {
  it('uploads a weight logged offline when the connection returns', async () => {
    const backup = createBackupFixture();
    const device = await backup.startDevice();
    device.network.setOnline(false);
    await device.diary.write([putWeight(DATE, { kg: 70.5, loggedAt: 0 })]);

    device.network.setOnline(true);
    await waitForMicrotasks();

    expect(readWeightKg(backup.listServerRecords())).toBe(70.5);
  });

  it('sends nothing while offline', async () => {
    const backup = createBackupFixture();
    const device = await backup.startDevice();
    backup.calls.length = 0;

    device.network.setOnline(false);
    await device.engine.flush();

    expect(backup.calls).toEqual([]);
  });

  it('schedules one flush for a burst of changes', async () => {
    const device = await createBackupFixture().startDevice();

    await device.diary.write([putWater('first', DATE)]);
    await device.diary.write([putWater('second', '2027-01-06')]);

    expect([...device.timers]).toMatchObject([{ delayMs: CHANGE_FLUSH_DELAY_MS }]);
  });

  it('uploads a change when its timer fires', async () => {
    const backup = createBackupFixture();
    const device = await backup.startDevice();
    await device.diary.write([putWater('glass', DATE)]);

    device.fireTimers();
    await waitForMicrotasks();

    expect(backup.listServerIds()).toEqual(['glass']);
  });

  it('uploads the queue after a restart', async () => {
    const backup = createBackupFixture();
    const device = await backup.startDevice();
    await device.diary.write([putWater('glass', DATE)]);

    await device.restart();
    await waitForMicrotasks();

    expect(backup.listServerIds()).toEqual(['glass']);
  });

  it('runs one pass for flushes that are requested together', async () => {
    const backup = createBackupFixture();
    const { engine } = await backup.startDevice();
    backup.calls.length = 0;

    await Promise.all([engine.flush(), engine.flush(), engine.flush()]);

    expect(backup.calls).toHaveLength(1);
  });
});

describe('failures', () => {
  it('reports a server that stops before it commits, and uploads once it is back', async () => {
    const backup = createBackupFixture();
    const device = await backup.startDevice();
    await device.diary.write([putWater('glass', DATE)]);
    backup.error = new ApiError('needsConnection', 'The server stopped');
    await device.engine.flush();
    const { failure } = device.engine.state.getState();

    backup.error = null;
    await device.engine.flush();

    expect([failure, backup.listServerIds()]).toEqual(['needsConnection', ['glass']]);
  });

  it('reports a server that stops after it commits, and doubles nothing once it is back', async () => {
    const backup = createBackupFixture();
    const device = await backup.startDevice();
    await device.diary.write([putWater('glass', DATE)]);
    backup.beforeNextReply = () => Promise.reject(new ApiError('needsConnection', 'The server stopped'));
    await device.engine.flush();
    const { failure } = device.engine.state.getState();

    await device.engine.flush();

    expect([failure, backup.listServerIds()]).toEqual(['needsConnection', ['glass']]);
  });

  it('doubles the retry delay after each failure', async () => {
    const backup = createBackupFixture();
    const device = await backup.startDevice();
    backup.error = new ApiError('needsConnection', 'timeout');

    const delaysMs = [];
    for (let attempt = 0; attempt < 3; attempt += 1) {
      await device.engine.flush();
      delaysMs.push(...[...device.timers].map(({ delayMs }) => delayMs));
    }

    expect(delaysMs).toEqual([2000, 4000, 8000]);
  });

  it('waits as long as a rate limit asks', async () => {
    const backup = createBackupFixture();
    const device = await backup.startDevice();
    backup.error = new ApiError('rateLimited', 'too many calls', { retryAfterMs: 45_000 });

    await device.engine.flush();

    expect([...device.timers]).toMatchObject([{ delayMs: 45_000 }]);
  });

  it('asks for sign-in when the token has expired', async () => {
    const backup = createBackupFixture();
    const { engine } = await backup.startDevice();
    backup.error = new ApiError('unauthenticated', 'expired token');

    await engine.flush();

    expect(engine.state.getState().failure).toBe('needsSignIn');
  });

  it('has the whole history after the token expires and the user signs in again', async () => {
    const backup = createBackupFixture();
    const device = await backup.startDevice([putWater('before', '2027-01-06')]);
    backup.error = new ApiError('unauthenticated', 'expired token');
    await device.diary.write([putWater('during', DATE)]);
    await device.engine.flush();

    backup.error = null;
    await device.engine.flush();

    expect(await device.readAllRecords()).toEqual(backup.listServerRecords());
    expect(backup.listServerIds()).toEqual(['before', 'during']);
  });
});

describe('account isolation', () => {
  it("makes every call as the diary's owner", async () => {
    const backup = createBackupFixture();

    await backup.startDevice([putWater('glass', DATE)]);

    expect(new Set(backup.calls.map(({ expectedUid }) => expectedUid))).toEqual(new Set([SIMULATED_UID]));
  });

  it('stores nothing from a reply that arrives after the diary was erased', async () => {
    const backup = createBackupFixture();
    const device = await backup.startDevice();
    await backup.startDevice([putWater('glass', DATE)]);
    backup.beforeNextReply = async () => {
      device.engine.stop();
      await device.diary.values.erase();
    };

    await device.engine.flush();

    expect([...device.storage.items.keys()]).toEqual([]);
  });
});

describe('the backup switch', () => {
  it('deletes the server copy when turned off', async () => {
    const backup = createBackupFixture();
    const device = await backup.startDevice([putWater('glass', DATE)]);

    await device.engine.setBackupOn(false);

    expect(backup.listServerRecords()).toEqual([]);
  });

  it('downloads what only the server holds before deleting it', async () => {
    const backup = createBackupFixture();
    const device = await backup.startDevice();
    await backup.startDevice([putWater('glass', DATE)]);

    await device.engine.setBackupOn(false);

    expect(await device.readAllRecords()).toMatchObject([{ id: 'glass' }]);
  });

  it('does not let another device put the copy back', async () => {
    const backup = createBackupFixture();
    const phone = await backup.startDevice([putWater('glass', DATE)]);
    const tablet = await backup.startDevice();
    await tablet.diary.write([putWater('bottle', DATE)]);
    await phone.engine.setBackupOn(false);

    await tablet.engine.flush();
    await tablet.restart();
    await tablet.engine.flush();

    expect(backup.listServerRecords()).toEqual([]);
  });

  it('uploads everything from every device when turned on again', async () => {
    const backup = createBackupFixture();
    const phone = await backup.startDevice([putWater('before', '2027-01-06')]);
    const tablet = await backup.startDevice();
    await phone.engine.setBackupOn(false);
    await tablet.engine.flush();
    await tablet.diary.write([putWater('while-off', DATE)]);

    await phone.engine.setBackupOn(true);
    await Promise.all([phone.engine.flush(), tablet.engine.flush()]);

    expect(backup.listServerIds()).toEqual(['before', 'while-off']);
  });

  it('cannot be turned off without a connection', async () => {
    const device = await createBackupFixture().startDevice();
    device.network.setOnline(false);

    await expect(device.engine.setBackupOn(false)).rejects.toMatchObject({ code: 'needsConnection' });
  });
});
