import { createCallable } from '@dayring/functions/server/createCallable';
import type { ServerDependencies } from '@dayring/functions/server/dependencies';
import type { FunctionMap } from '@dayring/functions/server/functionMap';

import { seedArena } from './seedArena';
import { seedArenaContract } from '../arena/seedContract';

export function createDevArenaFunctions(dependencies: ServerDependencies): FunctionMap {
  return createCallable(dependencies, seedArenaContract, async (_request, context) => {
    await seedArena(context);
    return {};
  });
}
