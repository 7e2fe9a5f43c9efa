import type { ServerDependencies } from '../server/dependencies';
import type { FunctionMap } from '../server/functionMap';

export function createBillingFunctions(_dependencies: ServerDependencies): FunctionMap {
  return {};
}
