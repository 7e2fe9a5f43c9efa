import type { ServerDependencies } from '@dayring/functions/server/dependencies';
import type { FunctionMap } from '@dayring/functions/server/functionMap';

export function createDevArenaFunctions(_dependencies: ServerDependencies): FunctionMap {
  return {};
}
