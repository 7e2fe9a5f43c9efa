import { execa } from 'execa';

import { startEmulators } from './emulators';
import { copySqliteWasm, PREVIEW_DIRECTORY, runExpo } from './expo';
import { startMailCatcher } from './mailCatcher';
import { requireChromium, requireEmulatorPrograms } from './prerequisites';
import { createStopController } from './stopSignal';

// Usage: runIntegrationTests.ts SUITE...   The suites share one start of the emulators.
const suiteNames = process.argv.slice(2);
const browserProjects = suiteNames.filter((name) => name !== 'server');

requireEmulatorPrograms();
requireChromium();

const { signal } = createStopController();
const runCommand = execa({ stdio: 'inherit', preferLocal: true, cancelSignal: signal, reject: false });

if (browserProjects.length > 0) {
  await copySqliteWasm();
  await runExpo(PREVIEW_DIRECTORY, ['export', '--platform', 'web', '--no-minify'], {
    stdio: ['ignore', 'ignore', 'inherit'],
    cancelSignal: signal,
  });
}

const emulators = await startEmulators({ signal });
const mailCatcher = await startMailCatcher({ shouldPrintCodes: false });
const results = [];
if (suiteNames.includes('server'))
  results.push(await runCommand`vitest run --config functions/vitest.config.mts`);
for (const project of browserProjects)
  results.push(await runCommand`playwright test --config e2e --project ${project}`);
await Promise.all([emulators.stop(), mailCatcher.stop()]);

process.exitCode = results.some(({ failed }) => failed) ? 1 : 0;
