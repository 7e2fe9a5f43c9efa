import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { AccountDependencies } from '../account/accountDependencies';
import type { BillingDependencies } from '../billing/billingDependencies';

/** What an entry point hands to `createFunctions`. */
export interface ServerDependencies {
  auth: Auth;
  firestore: Firestore;
  /** `getNow` returns epoch milliseconds. */
  clock: { getNow(): number };
  logError(message: string, error: unknown): void;
  /** Absolute paths of the files that are deployed beside the code. */
  assets: { modelDirectory: string; catalogPath: string };
  account: AccountDependencies;
  billing: BillingDependencies;
}
