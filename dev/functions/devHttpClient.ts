import axios, { type AxiosInstance } from 'axios';

import { DEV_TIME_HEADER, getFunctionsUrl } from './devServer';

/** Returns the HTTP client for `createApi` that reaches the emulator and makes it follow `clock`. */
export function createDevHttpClient(clock: { getNow(): number }, host?: string): AxiosInstance {
  const httpClient = axios.create({ baseURL: getFunctionsUrl(host) });
  httpClient.interceptors.request.use((config) => {
    config.headers.set(DEV_TIME_HEADER, clock.getNow());
    return config;
  });
  return httpClient;
}
