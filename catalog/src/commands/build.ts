// Usage: npm run catalog:build [-- --store]. With --store, a catalogue that is too small to ship is an error.
import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { runCommand } from './runCommand';
import { assertStoreCatalog, buildCatalog, describeCatalog } from '../build/buildCatalog';

const { values } = parseArgs({ options: { store: { type: 'boolean' } } });

await runCommand(async () => {
  const { manifest, databasePath, wasUpToDate } = await buildCatalog({
    onStart: () => console.log('Building the food catalogue...'),
  });
  const megabytes = (statSync(databasePath).size / 1e6).toFixed(1);
  console.log(`${wasUpToDate ? 'Up to date' : 'Written'}: ${databasePath} (${megabytes} MB)`);
  console.log(describeCatalog(manifest));
  if (values.store) assertStoreCatalog(manifest);
});
