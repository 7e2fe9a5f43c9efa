import type { ApiErrorCode } from '@dayring/core/api/apiError';
import type { Contract, ResponseOf } from '@dayring/core/api/contract';

import type { AppDriver } from './appDriver';

/** Answers every later call of `contract` with `result`, in place of the server. */
export async function stubResult<C extends Contract>(
  app: AppDriver,
  contract: C,
  result: ResponseOf<C>,
): Promise<void> {
  await app.page.route(`**/${contract.name}`, (route) => route.fulfill({ json: { result } }));
}

/** Fails every later call of `contract` with `code`, in place of the server. */
export async function stubError(
  app: AppDriver,
  contract: Contract,
  code: ApiErrorCode,
  refusal: string | null = null,
): Promise<void> {
  const error = { message: `Stubbed error ${code}`, details: { code, refusal, retryAfterMs: null } };
  await app.page.route(`**/${contract.name}`, (route) => route.fulfill({ status: 400, json: { error } }));
}
