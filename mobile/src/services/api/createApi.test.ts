import { defineContract } from '@dayring/core/api/contract';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { createApi, type CredentialSource } from './createApi';

const echoContract = defineContract({
  name: 'echo',
  access: 'account',
  request: z.object({ text: z.string() }),
  response: z.object({ text: z.string() }),
});

const signedIn: CredentialSource = {
  getCredentials: async (_access, shouldRefresh) => ({
    uid: 'first',
    idToken: shouldRefresh ? 'fresh' : 'cached',
  }),
};

function replyWith(status: number, data: unknown) {
  return async (config: InternalAxiosRequestConfig) => {
    const response = { status, data, statusText: '', headers: {}, config };
    if (status !== 200) throw new AxiosError('Request failed', undefined, config, null, response);
    return response;
  };
}

function setUpApi(reply = replyWith(200, { result: { text: 'b' } }), credentialSource = signedIn) {
  const adapter = jest.fn(reply);
  const api = createApi(axios.create({ adapter }), credentialSource);
  return { adapter, callEcho: (options = {}) => api.call(echoContract, { text: 'a' }, options) };
}

afterEach(() => jest.useRealTimers());

it('posts the request with the Bearer token', async () => {
  const { adapter, callEcho } = setUpApi();

  await callEcho();

  expect(adapter.mock.calls[0]?.[0]).toMatchObject({
    url: 'echo',
    data: '{"data":{"text":"a"}}',
    headers: { Authorization: 'Bearer cached' },
  });
});

it('returns the result', async () => {
  expect(await setUpApi().callEcho()).toEqual({ text: 'b' });
});

it("rebuilds the server's typed error", async () => {
  const details = { code: 'refused', refusal: 'clanFull', retryAfterMs: null };

  const call = setUpApi(replyWith(400, { error: { message: 'Full', details } })).callEcho();

  await expect(call).rejects.toMatchObject(details);
});

it.each([
  [200, 'needsConnection'],
  [401, 'unauthenticated'],
  [413, 'requestTooLarge'],
  [500, 'internal'],
  [503, 'needsConnection'],
])('reads an HTML page with status %i as %s', async (status, code) => {
  await expect(setUpApi(replyWith(status, '<html>')).callEcho()).rejects.toMatchObject({ code });
});

it('needs a connection when the server is unreachable', async () => {
  const call = setUpApi(() => Promise.reject(new AxiosError('Network Error'))).callEcho();

  await expect(call).rejects.toMatchObject({ code: 'needsConnection' });
});

it('needs a connection after 15 seconds without a reply', async () => {
  jest.useFakeTimers();
  const outcome = setUpApi(() => new Promise(() => undefined))
    .callEcho()
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toMatchObject({ code: 'needsConnection' });
});

it('repeats the call with a fresh token after a 401', async () => {
  const { adapter, callEcho } = setUpApi();
  adapter.mockImplementationOnce(replyWith(401, {}));

  await callEcho();

  expect(adapter.mock.calls[1]?.[0].headers.Authorization).toBe('Bearer fresh');
});

it('requires an account when nobody is signed in', async () => {
  const call = setUpApi(undefined, { getCredentials: async () => null }).callEcho();

  await expect(call).rejects.toMatchObject({ code: 'accountRequired' });
});

it('sends nothing when a user other than expectedUid is signed in', async () => {
  const { adapter, callEcho } = setUpApi();

  await expect(callEcho({ expectedUid: 'second' })).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(adapter).not.toHaveBeenCalled();
});
