import type { DiaryRecord } from '@dayring/core/records/diaryRecord';
import { restoreDaysContract, setBackupContract, syncDaysContract } from '@dayring/core/sync/syncContracts';
import { addDays } from '@dayring/core/time/localDate';
import { putWater } from '@dayring/dev/sync/backupFixture';
import { startSimulatedDevice } from '@dayring/dev/sync/simulatedDevice';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { firestore } from '../support/admin';
import { callFunction } from '../support/callFunction';
import { createAnonymousUser, createUser, type TestUser } from '../support/users';

const DATE = '2027-01-07';

function createNote(id: string, fields: Partial<DiaryRecord> = {}): DiaryRecord {
  return {
    type: 'note',
    id,
    date: DATE,
    updatedAt: 100,
    data: { text: 'Гречка', rows: [[1, 2]] },
    ...fields,
  };
}

function uploadRecords(user: TestUser | null, records: DiaryRecord[]) {
  return callFunction(user, syncDaysContract, { cursor: { generation: 1, revision: 0 }, records });
}

async function downloadRecords(user: TestUser) {
  return (await callFunction(user, restoreDaysContract, { cursor: null })).records;
}

function startDevice(user: TestUser) {
  return startSimulatedDevice({ call: (contract, request) => callFunction(user, contract, request) });
}

const getPartitions = ({ uid }: TestUser) =>
  firestore.collection(`users/${uid}/backupGenerations/1/partitions`);

describe('the backup in Firestore', () => {
  it('restores a diary of several pages on a new phone', async () => {
    const user = await createUser();
    const oldPhone = await startDevice(user);
    await oldPhone.diary.write(range(120).map((index) => putWater('glass', addDays(DATE, -index))));
    await oldPhone.engine.flush();

    const newPhone = await startDevice(user);
    await newPhone.engine.flush();

    expect(await newPhone.readAllRecords()).toEqual(await oldPhone.readAllRecords());
  });

  it('keeps every record of concurrent uploads to one day', async () => {
    const user = await createUser();
    const notes = ['first', 'second'].map((id) => createNote(id));

    await Promise.all(notes.map((note) => uploadRecords(user, [note])));

    expect(await downloadRecords(user)).toEqual(notes);
  });

  it('shows nothing to another account', async () => {
    await uploadRecords(await createUser(), [createNote('private')]);

    expect(await downloadRecords(await createUser())).toEqual([]);
  });

  it('skips a document that its owner made unreadable', async () => {
    const user = await createUser();
    await uploadRecords(user, [createNote('broken', { date: '2027-01-06' }), createNote('intact')]);
    await getPartitions(user).doc('2027-01-06').update({ recordsJson: '[{"type":' });

    expect(await downloadRecords(user)).toEqual([createNote('intact')]);
  });

  it('is deleted when backup is turned off', async () => {
    const user = await createUser();
    await uploadRecords(user, [createNote('note')]);

    await callFunction(user, setBackupContract, { isOn: false });

    expect(await getPartitions(user).listDocuments()).toEqual([]);
  });

  it('takes no upload while backup is off', async () => {
    const user = await createUser();
    await callFunction(user, setBackupContract, { isOn: false });

    await expect(uploadRecords(user, [createNote('note')])).rejects.toMatchObject({ refusal: 'backupOff' });
  });
});

describe('syncDays', () => {
  it('needs a signed-in caller', async () => {
    await expect(uploadRecords(null, [])).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('needs a real account', async () => {
    await expect(uploadRecords(await createAnonymousUser(), [])).rejects.toMatchObject({
      code: 'accountRequired',
    });
  });

  it.each([
    ['a date that does not exist', [createNote('note', { date: '2027-02-30' })], 'invalidRequest'],
    [
      'more than 50 partitions',
      range(51).map((index) => createNote('note', { date: addDays(DATE, index) })),
      'invalidRequest',
    ],
    ['more than 1 MB', [createNote('note', { data: { text: 'x'.repeat(1_000_000) } })], 'requestTooLarge'],
  ])('refuses %s', async (_description, records, code) => {
    await expect(uploadRecords(await createUser(), records)).rejects.toMatchObject({ code });
  });
});
