/** A failure that the operator corrects in a setting. Its message is printed without a stack. */
export class SettingError extends Error {
  override readonly name = 'SettingError';
}

/** Returns the cause of a failure on one line. */
export function describeError(error: unknown): string {
  // A connection to a host with several addresses fails with an AggregateError without a message.
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  const cause = error.cause === undefined ? '' : ` (${describeError(error.cause)})`;
  return (error.message + cause).replace(/\s+/g, ' ');
}
