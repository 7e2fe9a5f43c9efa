/** Describes `error` for the log without its message, which can quote a user's text or address. */
export function redactError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { errorName: typeof error };
  return {
    errorName: error.name,
    errorCode: 'code' in error ? error.code : null,
    stackFrames: error.stack?.replace(error.message, '').match(/^ {4}at .+/gm),
  };
}
