import { execaNode } from 'execa';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { waitUntil } from './wait-until';

const METRO_TIMEOUT_MS = 180_000;
const METRO_BANNER_PATTERN = /^(Waiting on |Logs for your project |$)/;
const BUNDLE_PATH_PATTERN = /(?<=<script src=")[^"]+\.bundle\?[^"]+/;
const DEV_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const SERVICE_WORKER_BUILD_URL = new URL(
  '../../apps/mobile/service-worker/build.mts',
  import.meta.url,
);
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

// The CLI runs without a shell or an npx wrapper, so that killing it stops Metro on every platform.
const runExpoCli = execaNode({
  cwd: DEV_DIRECTORY,
  nodeOptions: [],
  ipc: false,
  stdin: 'ignore',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
});

/** Metro builds a bundle only on request, and shares that build with later requests. */
async function requestWebBundle(metroUrl: string, signal: AbortSignal): Promise<void> {
  const page = await fetch(metroUrl, { headers: { accept: 'text/html' }, signal });
  const bundlePath = BUNDLE_PATH_PATTERN.exec(await page.text())?.[0];
  if (bundlePath) await fetch(metroUrl + bundlePath, { method: 'HEAD', signal });
}

interface MetroOptions {
  /** Tried in order, because another program can take a free port before Metro listens. */
  ports: number[];
  isLanEnabled: boolean;
  environment?: Record<string, string>;
  signal: AbortSignal;
}

export type Metro = Awaited<ReturnType<typeof startMetro>>;

/** Resolves to null if Metro exits before it listens on `port`. */
async function launchMetro(port: number, { isLanEnabled, environment, signal }: MetroOptions) {
  let status: 'listening' | 'exited' | undefined;

  /** The banner names Metro's URL, which serves the app without the API. */
  function* omitBanner(line: unknown) {
    // A request to the port would not tell this Metro from another program.
    if (String(line).startsWith('Waiting on ')) status = 'listening';
    if (!METRO_BANNER_PATTERN.test(String(line))) yield line;
  }

  const exit = runExpoCli(
    EXPO_CLI_PATH,
    ['start', isLanEnabled ? '--lan' : '--localhost', '--port', String(port)],
    {
      // Otherwise the first deferred screen would wait for a second bundle of nearly the whole app.
      env: { EXPO_NO_METRO_LAZY: '1', ...environment },
      // Piped: on a TTY the CLI prints an Expo Go QR code and key commands, and neither works here.
      stdout: [omitBanner, 'inherit'],
      stderr: 'inherit',
      cancelSignal: signal,
      buffer: false,
      reject: false,
    },
  ).then(({ exitCode }) => {
    status = 'exited';
    if (!signal.aborted) throw new Error(`Metro stopped: exitCode=${String(exitCode)}`);
  });
  // The caller awaits `exit` later.
  exit.catch(() => undefined);
  const outcome = await waitUntil('Metro listens', METRO_TIMEOUT_MS, () => Promise.resolve(status));
  signal.throwIfAborted();
  return outcome === 'listening' ? { url: `http://localhost:${port}`, exit } : null;
}

/**
 * Starts Metro for the dev entry, resolves when it listens, and bundles the web app in the
 * background. `exit` resolves after `signal` aborts, and rejects on a crash.
 */
export async function startMetro(options: MetroOptions) {
  for (const port of options.ports) {
    const metro = await launchMetro(port, options);
    if (metro === null) continue;
    // Metro prints a bundling error itself.
    requestWebBundle(metro.url, options.signal).catch(() => undefined);
    return metro;
  }
  throw new Error(`Metro did not start: ports=${options.ports.join()}`);
}

export async function addServiceWorker(webAppDirectory: string): Promise<void> {
  await execaNode(SERVICE_WORKER_BUILD_URL, [webAppDirectory], {
    nodeOptions: ['--import', 'tsx'],
    ipc: false,
  });
}

/** Builds an Expo project for the web; by default the dev entry. */
export async function exportWebApp(
  outputDirectory: string,
  projectDirectory = DEV_DIRECTORY,
): Promise<void> {
  const exportArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  await runExpoCli(EXPO_CLI_PATH, exportArguments, { cwd: projectDirectory });
  await addServiceWorker(outputDirectory);
}
