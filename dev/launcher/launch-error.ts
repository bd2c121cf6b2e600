/** A problem that the developer can fix. It is printed as two lines, without a stack trace. */
export class LaunchError extends Error {
  override readonly name = 'LaunchError';

  constructor(problem: string, remedy: string) {
    super(`${problem}\n${remedy}`);
  }
}

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}
