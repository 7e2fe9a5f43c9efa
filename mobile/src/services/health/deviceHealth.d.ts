import type { Health } from './health';

/** Implemented by deviceHealth.ios.ts and deviceHealth.android.ts. */
export declare const deviceHealth: Health;
