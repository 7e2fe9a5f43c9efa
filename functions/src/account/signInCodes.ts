import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import type { verifyCodeContract } from '@dayring/core/account/accountContracts';
import {
  calculateIssueDelayMs,
  CODE_LIFETIME_MS,
  ISSUE_HISTORY_MS,
  MAX_CODE_ATTEMPT_COUNT,
} from '@dayring/core/account/codeLimits';
import { CODE_LENGTH } from '@dayring/core/account/credentials';
import { ApiError, createRefusal } from '@dayring/core/api/apiError';
import type { RefusalOf } from '@dayring/core/api/contract';
import { type DocumentReference, type Firestore, Timestamp } from 'firebase-admin/firestore';

import type { AccountContext } from './accountContext';
import { hashText } from '../server/hashText';

interface CodeDocument {
  /** Null once the code has been used. */
  codeHash: Buffer | null;
  expiresAt: number;
  attemptCount: number;
  issueTimes: number[];
  deleteAt: Timestamp;
}

type CodeRefusal = RefusalOf<typeof verifyCodeContract>;

export function getCodeDocument(firestore: Firestore, address: string): DocumentReference<CodeDocument> {
  return firestore.collection('signInCodes').doc(hashText(address)) as DocumentReference<CodeDocument>;
}

/** Returns a new code for `address`, which replaces any earlier one. */
export async function createCode(
  address: string,
  { firestore, config, now }: AccountContext,
): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const document = getCodeDocument(firestore, address);

  await firestore.runTransaction(async (transaction) => {
    const issueTimes = (await transaction.get(document)).data()?.issueTimes ?? [];
    const retryAfterMs = calculateIssueDelayMs(issueTimes, now);
    if (retryAfterMs > 0) {
      throw new ApiError('rateLimited', `The recipient can get another code in ${retryAfterMs} ms`, {
        retryAfterMs,
      });
    }
    transaction.set(document, {
      codeHash: hashCode(config.codeHashKey, address, code),
      expiresAt: now + CODE_LIFETIME_MS,
      attemptCount: 0,
      issueTimes: [...issueTimes.filter((issueTime) => issueTime > now - ISSUE_HISTORY_MS), now],
      deleteAt: Timestamp.fromMillis(now + ISSUE_HISTORY_MS),
    });
  });
  return code;
}

/** Uses up the code of `address`, or throws a refusal. */
export async function consumeCode(
  address: string,
  code: string,
  { firestore, config, now }: AccountContext,
): Promise<void> {
  const document = getCodeDocument(firestore, address);

  // Throwing inside the transaction would roll the attempt count back.
  const refusal = await firestore.runTransaction(async (transaction): Promise<CodeRefusal | null> => {
    const storedCode = (await transaction.get(document)).data();
    if (!storedCode?.codeHash || now >= storedCode.expiresAt) return 'codeExpired';
    if (storedCode.attemptCount >= MAX_CODE_ATTEMPT_COUNT) return 'codeAttemptsExceeded';

    if (timingSafeEqual(storedCode.codeHash, hashCode(config.codeHashKey, address, code))) {
      transaction.update(document, { codeHash: null });
      return null;
    }
    const attemptCount = storedCode.attemptCount + 1;
    transaction.update(document, { attemptCount });
    return attemptCount < MAX_CODE_ATTEMPT_COUNT ? 'codeWrong' : 'codeAttemptsExceeded';
  });
  if (refusal !== null) throw createRefusal(refusal, `code was not accepted: ${refusal}`);
}

function hashCode(key: string, address: string, code: string): Buffer {
  return createHmac('sha256', key).update(`${address}:${code}`).digest();
}
