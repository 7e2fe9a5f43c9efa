import type { HttpsFunction } from 'firebase-functions/https';

/** Callables, webhooks and scheduled jobs by their deployed names. */
export type FunctionMap = Record<string, HttpsFunction>;
