import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { buildCatalog, describeCatalog } from '@dayring/catalog/build/buildCatalog';

import { startEmulators } from './emulators';
import { copySqliteWasm, PHONE_DIRECTORY, PREVIEW_DIRECTORY, runExpo } from './expo';
import { startMailCatcher } from './mailCatcher';
import { requireEmulatorPrograms } from './prerequisites';
import { createStopController } from './stopSignal';
import { requestArenaSeed } from '../arena/requestArenaSeed';
import { LOOPBACK_HOST } from '../functions/devServer';

const PREVIEW_PORT = '8081';
const PHONE_PORT = '8082';

const { lan: isLanEnabled } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

requireEmulatorPrograms();
console.log('Checking the food catalogue…');
console.log(describeCatalog((await buildCatalog()).manifest));
await copySqliteWasm();

const stopController = createStopController();
const { signal } = stopController;
const host = isLanEnabled ? '0.0.0.0' : LOOPBACK_HOST;
const mailCatcher = await startMailCatcher({ host, shouldPrintCodes: true });

const bundlerOptions = { cancelSignal: signal, reject: false };
const phoneArguments = ['--dev-client', '--scheme', 'dayring', isLanEnabled ? '--lan' : '--localhost'];
const bundlers = [
  runExpo(PREVIEW_DIRECTORY, ['start', '--localhost', '--port', PREVIEW_PORT], bundlerOptions),
  runExpo(PHONE_DIRECTORY, ['start', ...phoneArguments, '--port', PHONE_PORT], bundlerOptions),
];

console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}
  Phone dev build   http://${isLanEnabled ? getLanAddress() : 'localhost'}:${PHONE_PORT}
  ${isLanEnabled ? 'The servers are open to your network.' : 'For a phone on your Wi-Fi: npm run dev -- --lan'}

  The diary works while the emulators start. Ctrl-C stops everything.
`);

const emulators = startEmulators({ host, shouldPersistData: true, shouldWatch: true, signal }).then(
  (suite) => {
    console.log('The emulators are ready: sign-in, backup, photos, the coach and Arena work now.');
    requestArenaSeed(Date.now()).catch((error: Error) =>
      console.error(`Seeding Arena failed: ${error.message}`),
    );
    return suite;
  },
  (error: Error) => {
    if (!signal.aborted) console.error(error.message);
    return null;
  },
);

await Promise.race(bundlers);
if (!signal.aborted) process.exitCode = 1;
stopController.abort();
console.log('Stopping…');
await Promise.all([...bundlers, mailCatcher.stop(), (await emulators)?.stop()]);
