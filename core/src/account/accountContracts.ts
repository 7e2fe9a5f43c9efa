import { z } from 'zod';

import { codeSchema, recipientSchema } from './credentials';
import { defineContract } from '../api/contract';
import { localeSchema } from '../language/locale';

/** Reports the optional methods that the operator has set up. */
export const getSignInMethodsContract = defineContract({
  name: 'getSignInMethods',
  access: 'public',
  request: z.object({}),
  response: z.object({ hasPhone: z.boolean(), hasPasskey: z.boolean() }),
});

export const issueCodeContract = defineContract({
  name: 'issueCode',
  access: 'public',
  request: z.object({ recipient: recipientSchema, locale: localeSchema }),
  response: z.object({}),
  refusals: ['methodUnavailable', 'deliveryFailed'],
  maxCallsPerMinute: 20,
  maxCallsPerDay: 200,
});

export const verifyCodeContract = defineContract({
  name: 'verifyCode',
  access: 'public',
  request: z.object({ recipient: recipientSchema, code: codeSchema }),
  response: z.object({ customToken: z.string(), wasPasswordRevoked: z.boolean() }),
  refusals: ['codeWrong', 'codeExpired', 'codeAttemptsExceeded'],
  maxCallsPerMinute: 30,
});

/** Lets a phone that missed the reply of `deleteAccount` learn whether it succeeded. */
export const checkAccountDeletedContract = defineContract({
  name: 'checkAccountDeleted',
  access: 'public',
  request: z.object({ uid: z.string().min(1).max(128) }),
  response: z.object({ isDeleted: z.boolean() }),
  maxCallsPerMinute: 5,
});

export const deleteAccountContract = defineContract({
  name: 'deleteAccount',
  access: 'user',
  request: z.object({}),
  response: z.object({}),
  maxCallsPerMinute: 5,
});
