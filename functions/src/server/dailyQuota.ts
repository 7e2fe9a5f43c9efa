import { ApiError } from '@dayring/core/api/apiError';
import type { Contract } from '@dayring/core/api/contract';
import { MS_PER_DAY } from '@dayring/core/time/localDate';
import { type DocumentReference, type Firestore, Timestamp } from 'firebase-admin/firestore';

import type { Caller } from './caller';
import { hashText } from './hashText';
import { getUserDocument } from './userDocument';

/** Counts one call against `maxCallsPerDay`, and throws a `quotaExceeded` error when none is left. */
export async function consumeDailyQuota(
  firestore: Firestore,
  { name, maxCallsPerDay }: Contract,
  caller: Caller,
  now: number,
): Promise<void> {
  if (maxCallsPerDay === null) return;
  const dayIndex = Math.floor(now / MS_PER_DAY);
  const dayEndsAt = (dayIndex + 1) * MS_PER_DAY;
  const document = getQuotaDocument(firestore, `${name}-${dayIndex}`, caller);

  await firestore.runTransaction(async (transaction) => {
    const callCount: number = (await transaction.get(document)).get('callCount') ?? 0;
    if (callCount >= maxCallsPerDay) {
      throw new ApiError('quotaExceeded', `${name} allows ${maxCallsPerDay} calls per UTC day`, {
        retryAfterMs: dayEndsAt - now,
      });
    }
    transaction.set(document, { callCount: callCount + 1, deleteAt: Timestamp.fromMillis(dayEndsAt) });
  });
}

function getQuotaDocument(firestore: Firestore, quotaId: string, caller: Caller): DocumentReference {
  return caller.uid === null
    ? firestore.collection('quotas').doc(hashText(`${quotaId}-${caller.ipAddress}`))
    : getUserDocument(firestore, caller.uid).collection('quotas').doc(quotaId);
}
