import { z } from 'zod';

import { defineContract } from '../api/contract';

export const MAX_PASSKEY_COUNT = 10;

const MAX_CREDENTIAL_BYTES = 16_384;

const base64UrlSchema = z.string().regex(/^[\w-]+={0,2}$/);
const publicKeyTypeSchema = z.literal('public-key');

// The four schemas below are the parts of WebAuthn's JSON types that Dayring uses.
const creationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string().optional(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: publicKeyTypeSchema, alg: z.int() })),
  excludeCredentials: z.array(z.object({ type: publicKeyTypeSchema, id: z.string() })).optional(),
  authenticatorSelection: z.object({
    residentKey: z.literal('required'),
    requireResidentKey: z.literal(true),
    userVerification: z.literal('required'),
  }),
  timeout: z.int().optional(),
});
export type PasskeyCreationOptions = z.infer<typeof creationOptionsSchema>;

const requestOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string().optional(),
  userVerification: z.literal('required'),
  timeout: z.int().optional(),
});
export type PasskeyRequestOptions = z.infer<typeof requestOptionsSchema>;

const credentialSchema = z.object({ id: base64UrlSchema, rawId: base64UrlSchema, type: publicKeyTypeSchema });

const attestationSchema = credentialSchema.extend({
  response: z.object({ clientDataJSON: base64UrlSchema, attestationObject: base64UrlSchema }),
});
export type PasskeyAttestation = z.infer<typeof attestationSchema>;

const assertionSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: base64UrlSchema,
    authenticatorData: base64UrlSchema,
    signature: base64UrlSchema,
    userHandle: base64UrlSchema.optional(),
  }),
});
export type PasskeyAssertion = z.infer<typeof assertionSchema>;

const passkeySummarySchema = z.object({ id: z.string(), createdAt: z.int(), lastUsedAt: z.int().nullable() });
export type PasskeySummary = z.infer<typeof passkeySummarySchema>;

export const startPasskeyRegistrationContract = defineContract({
  name: 'startPasskeyRegistration',
  access: 'user',
  request: z.object({}),
  response: creationOptionsSchema,
  refusals: ['methodUnavailable', 'passkeyLimitReached', 'addressUnverified'],
  maxCallsPerMinute: 20,
});

/** For an anonymous caller this creates the account, and `customToken` signs in to it. */
export const finishPasskeyRegistrationContract = defineContract({
  name: 'finishPasskeyRegistration',
  access: 'user',
  request: z.object({ challenge: base64UrlSchema, attestation: attestationSchema }),
  response: z.object({ customToken: z.string().nullable() }),
  refusals: ['methodUnavailable', 'passkeyRejected'],
  maxRequestBytes: MAX_CREDENTIAL_BYTES,
  maxCallsPerMinute: 20,
});

export const startPasskeySignInContract = defineContract({
  name: 'startPasskeySignIn',
  access: 'public',
  request: z.object({}),
  response: requestOptionsSchema,
  refusals: ['methodUnavailable'],
  maxCallsPerMinute: 20,
});

export const finishPasskeySignInContract = defineContract({
  name: 'finishPasskeySignIn',
  access: 'public',
  request: z.object({ challenge: base64UrlSchema, assertion: assertionSchema }),
  response: z.object({ customToken: z.string() }),
  refusals: ['methodUnavailable', 'passkeyRejected', 'passkeyUnknown', 'addressUnverified'],
  maxRequestBytes: MAX_CREDENTIAL_BYTES,
  maxCallsPerMinute: 20,
});

export const listPasskeysContract = defineContract({
  name: 'listPasskeys',
  access: 'account',
  request: z.object({}),
  response: z.object({ passkeys: z.array(passkeySummarySchema) }),
});

export const removePasskeyContract = defineContract({
  name: 'removePasskey',
  access: 'account',
  request: z.object({ id: base64UrlSchema }),
  response: z.object({}),
  refusals: ['lastSignInMethod'],
});
