import { ApiError } from '@dayring/core/api/apiError';
import type { Api } from '@dayring/mobile/src/services/api/api';
import { noop, once } from 'es-toolkit';

interface PendingCall {
  /** Lets the server handle the request, at most once. */
  executeRequest(): Promise<unknown>;
  deliverReply(): Promise<void>;
  timeOut(): void;
}

/** Holds one device's calls until a test decides what happens to the oldest. */
export interface UnreliableConnection {
  api: Api;
  hasPendingCall(): boolean;
  /** The server handles the request, and the reply stays in transit. */
  deliverRequest(): Promise<void>;
  deliverReply(): Promise<void>;
  /** The call fails on the device, whether or not the server has handled it. */
  timeOut(): void;
  /** The server handles any earlier request again. `choice` selects it. */
  replayRequest(choice: number): Promise<void>;
}

export function createUnreliableConnection(server: Api): UnreliableConnection {
  const pendingCalls: PendingCall[] = [];
  const sentRequests: (() => Promise<unknown>)[] = [];

  return {
    api: {
      call: (contract, request) =>
        new Promise((resolve, reject) => {
          sentRequests.push(() => server.call(contract, request));
          const executeRequest = once(() => server.call(contract, request));
          pendingCalls.push({
            executeRequest,
            deliverReply: () => executeRequest().then(resolve, reject),
            timeOut: () => reject(new ApiError('needsConnection', `${contract.name} timed out`)),
          });
        }),
    },
    hasPendingCall: () => pendingCalls.length > 0,
    async deliverRequest() {
      await pendingCalls[0]?.executeRequest().catch(noop);
    },
    async deliverReply() {
      await pendingCalls.shift()?.deliverReply();
    },
    timeOut: () => pendingCalls.shift()?.timeOut(),
    async replayRequest(choice) {
      await sentRequests[choice % sentRequests.length]?.().catch(noop);
    },
  };
}
