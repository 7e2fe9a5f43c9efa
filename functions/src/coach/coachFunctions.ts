import { coachMessageContract } from '@dayring/core/coach/coachContract';
import { once } from 'es-toolkit';

import { createCallable } from '../server/createCallable';
import type { ServerDependencies } from '../server/dependencies';
import type { FunctionMap } from '../server/functionMap';

/** The reply is computed from the request alone. Nothing of either is stored or logged. */
export function createCoachFunctions(dependencies: ServerDependencies): FunctionMap {
  const getCatalog = once(async () => {
    const { openNodeCatalog } = await import('@dayring/catalog/openNodeCatalog');
    return openNodeCatalog(dependencies.assets.catalogPath);
  });

  return createCallable(
    dependencies,
    coachMessageContract,
    async (request) => {
      const { answerMessage } = await import('@dayring/core/coach/answerMessage');
      return answerMessage(request, await getCatalog());
    },
    { memory: '512MiB' },
  );
}
