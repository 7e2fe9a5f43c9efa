import { restoreDaysContract, setBackupContract, syncDaysContract } from '@dayring/core/sync/syncContracts';

import { createFirestoreBackupStore } from './firestoreBackupStore';
import { restoreDays } from './restoreDays';
import { setBackup } from './setBackup';
import { syncDays } from './syncDays';
import { createCallable } from '../server/createCallable';
import type { ServerDependencies } from '../server/dependencies';
import type { FunctionMap } from '../server/functionMap';

// Firestore starts a bulk deletion at 500 documents a second.
const DELETION_TIMEOUT_SECONDS = 300;

export function createSyncFunctions(dependencies: ServerDependencies): FunctionMap {
  return {
    ...createCallable(dependencies, syncDaysContract, (request, { firestore, uid }) =>
      syncDays(createFirestoreBackupStore(firestore, uid), request),
    ),
    ...createCallable(dependencies, restoreDaysContract, (request, { firestore, uid }) =>
      restoreDays(createFirestoreBackupStore(firestore, uid), request),
    ),
    ...createCallable(
      dependencies,
      setBackupContract,
      async ({ isOn }, { firestore, uid }) => {
        await setBackup(createFirestoreBackupStore(firestore, uid), isOn);
        return {};
      },
      { timeoutSeconds: DELETION_TIMEOUT_SECONDS },
    ),
  };
}
