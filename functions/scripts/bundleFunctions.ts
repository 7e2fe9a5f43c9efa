import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { omitBy } from 'es-toolkit';
import type { BuildOptions } from 'esbuild';

import corePackage from '../../core/package.json';
import functionsPackage from '../package.json';

// The workspaces are not in a registry, so they are inlined, and with them the libraries of `core`.
const registryDependencies = omitBy(
  functionsPackage.dependencies,
  (_version, name) => name.startsWith('@dayring/') || name in corePackage.dependencies,
);

/** `entryPath` must export `functions`. A module behind `import()` is loaded only when it is used. */
export function getBundleOptions(entryPath: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: { index: entryPath },
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(registryDependencies),
    logLevel: 'warning',
  };
}

/** Writes the files that make `outputDirectory` a package that Firebase can load. */
export async function writePackageFiles(outputDirectory: string): Promise<void> {
  const manifest = {
    name: 'dayring-functions',
    private: true,
    type: 'module',
    main: 'main.cjs',
    engines: { node: '22' },
    dependencies: registryDependencies,
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  // Firebase names functions after top-level exports, and only CommonJS can export an object's keys.
  await writeFile(
    path.join(outputDirectory, 'main.cjs'),
    "module.exports = require('./index.js').functions;\n",
  );
}
