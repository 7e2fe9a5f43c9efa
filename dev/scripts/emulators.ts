import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import axios from 'axios';
import { attemptAsync, range } from 'es-toolkit';
import { context } from 'esbuild';
import { execa } from 'execa';

import {
  DEV_BUNDLE_OPTIONS,
  PROJECT_DIRECTORY,
  ROOT_DIRECTORY,
  writeEmulatorsProject,
} from './emulatorsProject';
import { DEV_PROJECT_ID, getFunctionsUrl, LOOPBACK_HOST } from '../functions/devServer';

const EMULATORS_LOG_PATH = path.join(PROJECT_DIRECTORY, 'emulators.log');
const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.emulator-data');

// The Functions emulator starts a process for each concurrent request, up to this count.
const FUNCTION_PROCESS_COUNT = 4;
const PROBE_TIMEOUT_MS = 30_000;

interface EmulatorsOptions {
  /** The interface of the Auth and Functions emulators. A phone needs `0.0.0.0`. */
  host?: string;
  /** Loads the data saved by the last stop, and saves it again at the next. */
  shouldPersistData?: boolean;
  /** Reloads the functions when their source changes. */
  shouldWatch?: boolean;
  /** Stops the emulators, also while they are starting. */
  signal?: AbortSignal;
}

/** Returns whether this project's gateway answers on the configured loopback port. */
export async function areEmulatorsRunning(): Promise<boolean> {
  const [, response] = await attemptAsync(() => axios.get(getFunctionsUrl(), { timeout: PROBE_TIMEOUT_MS }));
  return Array.isArray(response?.data?.jobNames);
}

/** Starts the Auth, Firestore and Functions emulators, and resolves when the functions are warm. */
export async function startEmulators({
  host = LOOPBACK_HOST,
  shouldPersistData = false,
  shouldWatch = false,
  signal,
}: EmulatorsOptions = {}): Promise<{ stop(): Promise<void> }> {
  await rm(PROJECT_DIRECTORY, { recursive: true, force: true });
  await writeEmulatorsProject(host);
  if (shouldPersistData) await mkdir(DATA_DIRECTORY, { recursive: true });
  const bundler = await context(DEV_BUNDLE_OPTIONS);

  const projectArguments = ['--only', 'auth,firestore,functions', '--project', DEV_PROJECT_ID];
  const dataArguments = shouldPersistData ? ['--import', DATA_DIRECTORY, '--export-on-exit'] : [];
  const firebase = execa('firebase', ['emulators:start', ...projectArguments, ...dataArguments], {
    cwd: PROJECT_DIRECTORY,
    env: {
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      FUNCTIONS_EMULATOR_PARALLEL: String(FUNCTION_PROCESS_COUNT),
    },
    stdin: 'ignore',
    all: true,
    reject: false,
    // The CLI saves its data on one SIGINT and aborts on a second. In a process group of its own it
    // does not also receive the terminal's Ctrl+C.
    detached: true,
    cancelSignal: signal,
    killSignal: 'SIGINT',
    forceKillAfterDelay: 60_000,
  });
  firebase.all.pipe(createWriteStream(EMULATORS_LOG_PATH));

  function interruptFirebase(): void {
    if (!firebase.killed) firebase.kill();
  }
  process.once('exit', interruptFirebase);

  async function stopEmulators(): Promise<void> {
    interruptFirebase();
    await Promise.all([firebase, bundler.dispose()]);
  }

  try {
    await bundler.rebuild();
    const earlyExit = await Promise.race([waitForLine(firebase.all, 'All emulators ready'), firebase]);
    if (earlyExit) {
      throw new Error(
        `The emulators did not start. Their ports may be taken by another run.\n${earlyExit.message}`,
      );
    }
    await Promise.all(range(FUNCTION_PROCESS_COUNT).map(() => axios.get(getFunctionsUrl())));
    if (shouldWatch) await bundler.watch();
    return { stop: stopEmulators };
  } catch (error) {
    await stopEmulators();
    throw error;
  }
}

function waitForLine(input: Readable, text: string): Promise<undefined> {
  return new Promise((resolve) => {
    createInterface({ input }).on('line', (line) => {
      if (line.includes(text)) resolve(undefined);
    });
  });
}
