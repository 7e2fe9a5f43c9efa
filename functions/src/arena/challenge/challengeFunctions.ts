import { getStandingContract, submitAttemptContract } from '@dayring/core/challenge/challengeContracts';

import { getStanding, submitAttempt } from './standings';
import { createCallable } from '../../server/createCallable';
import type { ServerDependencies } from '../../server/dependencies';
import type { FunctionMap } from '../../server/functionMap';

export function createChallengeFunctions(dependencies: ServerDependencies): FunctionMap {
  return {
    ...createCallable(dependencies, submitAttemptContract, submitAttempt),
    ...createCallable(dependencies, getStandingContract, getStanding),
  };
}
