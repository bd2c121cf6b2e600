export function getErrorMessage(error: unknown): string {
  // A connection to a host with several addresses fails with an AggregateError without a message.
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join('; ');
  return error instanceof Error ? error.message.trim() : String(error);
}
