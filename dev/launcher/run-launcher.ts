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

/** Runs `launch` with a signal that aborts on Ctrl-C, on termination and when `launch` ends. */
export async function runLauncher(launch: (signal: AbortSignal) => Promise<void>): Promise<void> {
  const shutdown = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => shutdown.abort());
  }
  try {
    await launch(shutdown.signal);
  } catch (error) {
    if (shutdown.signal.aborted) return;
    console.error(error instanceof LaunchError ? error.message : error);
    process.exitCode = 1;
  } finally {
    shutdown.abort();
  }
}
