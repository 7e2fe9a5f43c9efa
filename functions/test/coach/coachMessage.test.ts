import { putQuestion } from '@dayring/core/coach/chatMessage';
import { coachMessageContract } from '@dayring/core/coach/coachContract';
import { putFact } from '@dayring/core/coach/fact';
import { MAX_MESSAGE_LENGTH } from '@dayring/core/coach/intent';
import { getPartitionId } from '@dayring/core/records/partition';
import { restoreDaysContract, syncDaysContract } from '@dayring/core/sync/syncContracts';
import { PROFILE } from '@dayring/core/test/fixtures';
import { MS_PER_DAY } from '@dayring/core/time/localDate';
import { describe, expect, it } from 'vitest';

import { firestore } from '../support/admin';
import { callFunction } from '../support/callFunction';
import { getPermissions } from '../support/rules';
import { createAnonymousUser, createUser } from '../support/users';

const TODAY = '2027-01-07';
const REQUEST = {
  text: 'chicken breast 200 grams for lunch',
  locale: 'en',
  today: TODAY,
  minuteOfDay: 480,
  intent: null,
  openDraft: null,
  profile: { ...PROFILE, weightKg: 80 },
  log: {},
} as const;

describe('coachMessage', () => {
  it('drafts a meal', async () => {
    const { draft } = await callFunction(await createUser(), coachMessageContract, REQUEST);

    expect(draft).toMatchObject({
      slot: 'lunch',
      lines: [{ food: { id: 'chicken-breast-cooked' }, amount: { grams: 200 } }],
    });
  });

  it('stores nothing for the user but the start of the trial', async () => {
    const user = await createUser();

    await callFunction(user, coachMessageContract, REQUEST);

    expect((await firestore.doc(`users/${user.uid}`).listCollections()).map(({ id }) => id)).toEqual([
      'billing',
    ]);
  });

  it('needs an account', async () => {
    await expect(
      callFunction(await createAnonymousUser(), coachMessageContract, REQUEST),
    ).rejects.toMatchObject({ code: 'accountRequired' });
  });

  it('needs Pro after the trial', async () => {
    const user = await createUser();
    await callFunction(user, coachMessageContract, REQUEST);

    await expect(
      callFunction(user, coachMessageContract, REQUEST, { now: Date.now() + 4 * MS_PER_DAY }),
    ).rejects.toMatchObject({ code: 'proRequired' });
  });

  it('refuses a text over the length limit', async () => {
    const request = { ...REQUEST, text: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) };

    await expect(callFunction(await createUser(), coachMessageContract, request)).rejects.toMatchObject({
      code: 'invalidRequest',
      message: expect.stringMatching(/data\.text.*2000/),
    });
  });
});

describe.each([
  [
    'a chat message',
    putQuestion(
      { id: 'message-1', date: TODAY },
      { role: 'user', text: 'What is left?', at: 1, inputMethod: 'chat' },
    ),
  ],
  ['a remembered fact', putFact({ id: 'food:fish', kind: 'avoidFood', subject: 'fish' })],
])('the backup of %s', (_description, change) => {
  const record = { ...change, updatedAt: 1 };
  const pathTemplate = `users/{uid}/backupGenerations/1/partitions/${getPartitionId(record)}`;

  it('is stored in a partition of its owner', async () => {
    const user = await createUser();
    const { cursor } = await callFunction(user, restoreDaysContract, { cursor: null });

    await callFunction(user, syncDaysContract, { cursor, records: [record] });

    const partition = await firestore.doc(pathTemplate.replace('{uid}', user.uid)).get();
    expect(JSON.parse(partition.get('recordsJson'))).toEqual([record]);
  });

  it('is readable by its owner alone', async () => {
    expect(
      await getPermissions(pathTemplate, { revision: 1, recordsJson: JSON.stringify([record]) }),
    ).toEqual({
      owner: expect.arrayContaining(['read']),
      otherUser: [],
      noUser: [],
    });
  });
});
