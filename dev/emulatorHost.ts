import Constants from 'expo-constants';

import { LOOPBACK_HOST } from './functions/devServer';

/** A phone reaches the emulators on the computer that serves its bundle. The preview has no `hostUri`. */
export const EMULATOR_HOST = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
