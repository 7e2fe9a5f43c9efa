import type { ServerDependencies } from '../server/dependencies';
import type { FunctionMap } from '../server/functionMap';

export function createPhotoFunctions(_dependencies: ServerDependencies): FunctionMap {
  return {};
}
