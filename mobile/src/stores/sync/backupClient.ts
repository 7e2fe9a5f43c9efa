import type { Contract, RequestInput, ResponseOf } from '@dayring/core/api/contract';

import type { Api } from '../../services/api/api';

export interface BackupClient {
  call<C extends Contract>(contract: C, request: RequestInput<C>): Promise<ResponseOf<C>>;
  close(): void;
}

/**
 * Calls the server as `uid` alone. After `close` every call rejects, also one that is under way, so
 * that a late reply never writes to a diary that was closed or erased.
 */
export function createBackupClient(api: Api, uid: string): BackupClient {
  let isClosed = false;

  function assertOpen(): void {
    if (isClosed) throw new Error(`The backup client of uid ${uid} is closed`);
  }

  return {
    async call(contract, request) {
      assertOpen();
      return api.call(contract, request, { expectedUid: uid }).finally(assertOpen);
    },
    close() {
      isClosed = true;
    },
  };
}
