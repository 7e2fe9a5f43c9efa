import { ApiError } from '@dayring/core/api/apiError';
import type { Contract, RequestOf, ResponseOf } from '@dayring/core/api/contract';
import { restoreDaysContract, setBackupContract, syncDaysContract } from '@dayring/core/sync/syncContracts';
import type { BackupStore } from '@dayring/functions/sync/backupStore';
import { restoreDays } from '@dayring/functions/sync/restoreDays';
import { setBackup } from '@dayring/functions/sync/setBackup';
import { syncDays } from '@dayring/functions/sync/syncDays';
import type { Api } from '@dayring/mobile/src/services/api/api';

/** Runs the server's backup handlers on `store` without HTTP. Requests and replies pass through JSON. */
export function createInProcessBackupApi(store: BackupStore): Api {
  async function handleCall(name: string, data: unknown): Promise<object> {
    if (name === syncDaysContract.name) return syncDays(store, parseRequest(syncDaysContract, data));
    if (name === restoreDaysContract.name) return restoreDays(store, parseRequest(restoreDaysContract, data));
    await setBackup(store, parseRequest(setBackupContract, data).isOn);
    return {};
  }

  return {
    async call(contract, request) {
      const response = await handleCall(contract.name, JSON.parse(JSON.stringify(request)));
      return contract.response.parse(JSON.parse(JSON.stringify(response))) as ResponseOf<typeof contract>;
    },
  };
}

function parseRequest<C extends Contract>(contract: C, data: unknown): RequestOf<C> {
  const result = contract.request.safeParse(data);
  if (!result.success) throw new ApiError('invalidRequest', result.error.message);
  return result.data as RequestOf<C>;
}
