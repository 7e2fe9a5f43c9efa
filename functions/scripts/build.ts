import { cp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { getBundleOptions, writePackageFiles } from './bundleFunctions';
import firebaseConfig from '../../firebase.json';

const rootDirectory = path.resolve(import.meta.dirname, '../..');
const outputDirectory = path.join(rootDirectory, firebaseConfig.functions.source);

await rm(outputDirectory, { recursive: true, force: true });
await writePackageFiles(outputDirectory);
await build(getBundleOptions(path.join(rootDirectory, 'functions/src/index.ts'), outputDirectory));
await cp(path.join(rootDirectory, 'functions/models'), path.join(outputDirectory, 'models'), {
  recursive: true,
});
await cp(path.join(rootDirectory, 'catalog/output/catalog.db'), path.join(outputDirectory, 'catalog.db'));
// The functions have no GPU, so ONNX Runtime must not download its CUDA libraries at install time.
await writeFile(path.join(outputDirectory, '.npmrc'), 'onnxruntime-node-install=skip\n');
