import type { ServerDependencies } from '../server/dependencies';
import type { FunctionMap } from '../server/functionMap';

export function createArenaFunctions(_dependencies: ServerDependencies): FunctionMap {
  return {};
}
