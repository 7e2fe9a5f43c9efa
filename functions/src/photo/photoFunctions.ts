import { createLabelFunctions } from './label/labelFunctions';
import { createPlateFunctions } from './plate/plateFunctions';
import type { ServerDependencies } from '../server/dependencies';
import type { FunctionMap } from '../server/functionMap';

export function createPhotoFunctions(dependencies: ServerDependencies): FunctionMap {
  return { ...createPlateFunctions(dependencies), ...createLabelFunctions(dependencies) };
}
