import { AsyncLocalStorage } from 'node:async_hooks';

import type { FunctionMap } from '@dayring/functions/server/functionMap';
import { type HttpsFunction, onRequest } from 'firebase-functions/https';

import { DEV_TIME_HEADER } from './devServer';

const requestTime = new AsyncLocalStorage<number | undefined>();

/** Follows the `DEV_TIME_HEADER` of the request being handled, or the system time without one. */
export const requestClock = { getNow: (): number => requestTime.getStore() ?? Date.now() };

/**
 * Serves each function, scheduled jobs included, at `/<name>`, and lists the jobs at `/`. The emulator
 * starts a process for each function that is called, so one shared function saves dozens of cold starts.
 */
export function createGateway(functions: FunctionMap): HttpsFunction {
  const handlers = new Map(Object.entries(functions));
  const jobNames = [...handlers]
    .filter(([, handler]) => handler.__endpoint.scheduleTrigger !== undefined)
    .map(([name]) => name);

  return onRequest({ cors: true, timeoutSeconds: 540 }, async (request, response) => {
    const name = request.path.slice(1);
    const handler = handlers.get(name);
    const time = request.get(DEV_TIME_HEADER);

    if (name === '') response.json({ jobNames });
    else if (handler === undefined)
      response.status(404).json({ error: { message: `No function is named ${name}` } });
    else await requestTime.run(time === undefined ? undefined : Number(time), handler, request, response);
  });
}
