import { createAccountFunctions } from './account/accountFunctions';
import { createArenaFunctions } from './arena/arenaFunctions';
import { createBillingFunctions } from './billing/billingFunctions';
import { createCoachFunctions } from './coach/coachFunctions';
import { createPhotoFunctions } from './photo/photoFunctions';
import type { ServerDependencies } from './server/dependencies';
import type { FunctionMap } from './server/functionMap';
import { createSyncFunctions } from './sync/syncFunctions';

export function createFunctions(dependencies: ServerDependencies): FunctionMap {
  return {
    ...createAccountFunctions(dependencies),
    ...createSyncFunctions(dependencies),
    ...createBillingFunctions(dependencies),
    ...createCoachFunctions(dependencies),
    ...createPhotoFunctions(dependencies),
    ...createArenaFunctions(dependencies),
  };
}
