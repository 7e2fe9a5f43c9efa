import { parseLabelContract } from '@dayring/core/photo/label/labelContract';
import { once } from 'es-toolkit';

import { createCallable } from '../../server/createCallable';
import type { ServerDependencies } from '../../server/dependencies';
import type { FunctionMap } from '../../server/functionMap';

export function createLabelFunctions(dependencies: ServerDependencies): FunctionMap {
  const getLabelReader = once(async () => {
    const { loadLabelReader } = await import('./labelReader');
    return loadLabelReader(dependencies.assets.modelDirectory);
  });

  return createCallable(
    dependencies,
    parseLabelContract,
    async ({ photoBase64 }) => {
      const readLabel = await getLabelReader();
      return { reading: await readLabel(Buffer.from(photoBase64, 'base64')) };
    },
    { memory: '2GiB', cpu: 2, concurrency: 2 },
  );
}
