import { randomBytes } from 'node:crypto';

import type { Contract, RequestInput } from '@dayring/core/api/contract';
import { createDevHttpClient } from '@dayring/dev/functions/devHttpClient';
import { createApi } from '@dayring/mobile/src/services/api/createApi';

import type { TestUser } from './users';

interface TestCallOptions {
  /** The server's time for this call alone, in epoch milliseconds. */
  now?: number;
  /** The address that Google's front end would report. It is only a header value. */
  ipAddress?: string;
}

/** Returns an address from the IPv6 range that is reserved for documentation. */
function createUniqueIpAddress() {
  return `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}::1`;
}

/** Calls the emulated function with the app's own client. Rejects with an `ApiError`. */
export function callFunction<C extends Contract>(
  user: TestUser | null,
  contract: C,
  request: RequestInput<C>,
  { now = Date.now(), ipAddress = createUniqueIpAddress() }: TestCallOptions = {},
) {
  const httpClient = createDevHttpClient({ getNow: () => now });
  httpClient.defaults.headers.common['X-Forwarded-For'] = ipAddress;
  const api = createApi(httpClient, { getCredentials: async () => user });
  // The client must not refuse first: the server's access check is under test.
  return api.call<C>({ ...contract, access: 'public' }, request);
}
