import { recognizePlateContract } from '@dayring/core/photo/plate/plateContract';
import { once } from 'es-toolkit';

import { createCallable } from '../../server/createCallable';
import type { ServerDependencies } from '../../server/dependencies';
import type { FunctionMap } from '../../server/functionMap';

export function createPlateFunctions(dependencies: ServerDependencies): FunctionMap {
  const getPlateRecognizer = once(async () => {
    const { loadPlateRecognizer } = await import('./plateRecognizer');
    return loadPlateRecognizer(dependencies.assets.modelDirectory);
  });

  return createCallable(
    dependencies,
    recognizePlateContract,
    async ({ photoBase64 }) => {
      const recognizePlate = await getPlateRecognizer();
      return recognizePlate(Buffer.from(photoBase64, 'base64'));
    },
    { memory: '2GiB', cpu: 2, concurrency: 4 },
  );
}
