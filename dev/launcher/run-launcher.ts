import { LaunchError } from './launch-error';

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
