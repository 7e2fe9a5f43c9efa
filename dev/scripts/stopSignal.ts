/** Returns a controller that aborts on Ctrl-C or a request to terminate, in place of exiting at once. */
export function createStopController(): AbortController {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signalName, () => controller.abort());
  return controller;
}
