import type { Contract, RequestInput, ResponseOf } from '@dayring/core/api/contract';

export interface CallOptions {
  /** Fails with `unauthenticated` unless this user is signed in, so queued data never reaches another account. */
  expectedUid?: string;
  signal?: AbortSignal;
}

export interface Api {
  /** Calls a server function. Every failure is an `ApiError`. */
  call<C extends Contract>(
    contract: C,
    request: RequestInput<C>,
    options?: CallOptions,
  ): Promise<ResponseOf<C>>;
}
