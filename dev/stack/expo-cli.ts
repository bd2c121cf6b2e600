import { execaNode } from 'execa';
import getPort from 'get-port';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { waitUntil } from './wait-until';

const METRO_TIMEOUT_MS = 180_000;
const METRO_BANNER_PATTERN = /^(Waiting on |Logs for your project |$)/;
const BUNDLE_PATH_PATTERN = /(?<=<script src=")[^"]+\.bundle\?[^"]+/;
const DEV_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

// The CLI runs without a shell or an npx wrapper, so that killing it stops Metro on every platform.
const runExpoCli = execaNode({
  cwd: DEV_DIRECTORY,
  nodeOptions: [],
  ipc: false,
  stdin: 'ignore',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
});

/** The banner names Metro's URL, which serves the app without the API. */
function* omitMetroBanner(line: unknown) {
  if (!METRO_BANNER_PATTERN.test(String(line))) yield line;
}

/** Metro builds a bundle only on request, and shares that build with later requests. */
async function requestWebBundle(metroUrl: string, signal: AbortSignal): Promise<void> {
  const page = await fetch(metroUrl, { headers: { accept: 'text/html' }, signal });
  const bundlePath = BUNDLE_PATH_PATTERN.exec(await page.text())?.[0];
  if (bundlePath) await fetch(metroUrl + bundlePath, { method: 'HEAD', signal });
}

interface MetroOptions {
  /** Default: 8081 if it is free, otherwise any free port. */
  port?: number;
  isLanEnabled: boolean;
  environment?: Record<string, string>;
  signal: AbortSignal;
}

export type Metro = Awaited<ReturnType<typeof startMetro>>;

/**
 * Starts Metro for the dev entry and bundles the web app in the background. `readiness` resolves
 * when Metro listens. `exit` resolves after `signal` aborts, and rejects on a crash.
 */
export async function startMetro({ port, isLanEnabled, environment = {}, signal }: MetroOptions) {
  const metroPort = port ?? (await getPort({ port: 8081 }));
  const url = `http://localhost:${metroPort}`;
  const exit = runExpoCli(
    EXPO_CLI_PATH,
    ['start', isLanEnabled ? '--lan' : '--localhost', '--port', String(metroPort)],
    {
      env: environment,
      // Piped: on a TTY the CLI prints an Expo Go QR code and key commands, and neither works here.
      stdout: [omitMetroBanner, 'inherit'],
      stderr: 'inherit',
      cancelSignal: signal,
      buffer: false,
      reject: false,
    },
  ).then(({ exitCode }) => {
    if (!signal.aborted) throw new Error(`Metro stopped: exitCode=${String(exitCode)}`);
  });

  const isListening = () =>
    fetch(`${url}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  const readiness = waitUntil('Metro listens', METRO_TIMEOUT_MS, () =>
    Promise.race([exit.then(() => true), isListening()]),
  ).then(() => signal.throwIfAborted());
  // The caller awaits `readiness`, and Metro prints a bundling error itself.
  readiness.then(() => requestWebBundle(url, signal)).catch(() => undefined);
  return { url, readiness, exit };
}

/** Builds an Expo project for the web; by default the dev entry. */
export async function exportWebApp(
  outputDirectory: string,
  projectDirectory = DEV_DIRECTORY,
): Promise<void> {
  const exportArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  await runExpoCli(EXPO_CLI_PATH, exportArguments, { cwd: projectDirectory });
}
