import type { Surfaces } from './surfaces';

/** Implemented by deviceSurfaces.ios.ts and deviceSurfaces.android.ts. An entry point calls it once. */
export declare function createDeviceSurfaces(): Surfaces;
