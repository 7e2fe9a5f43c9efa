import { ApiError } from '@dayring/core/api/apiError';
import type { Contract, RequestOf, ResponseOf } from '@dayring/core/api/contract';
import type { Api } from '@dayring/mobile/src/services/api/api';

type Handler<C extends Contract> = (request: RequestOf<C>) => ResponseOf<C> | Promise<ResponseOf<C>>;

export interface FakeApi extends Api {
  setHandler<C extends Contract>(contract: C, handler: Handler<C>): void;
}

/** A server for component tests. A contract without a handler fails with `needsConnection`. */
export function createFakeApi(): FakeApi {
  const handlers = new Map<string, Handler<Contract>>();
  return {
    setHandler: (contract, handler) => void handlers.set(contract.name, handler as Handler<Contract>),
    async call(contract, request) {
      const handler = handlers.get(contract.name);
      if (handler === undefined) throw new ApiError('needsConnection', `${contract.name} has no handler`);
      return (await handler(contract.request.parse(request))) as ResponseOf<typeof contract>;
    },
  };
}
