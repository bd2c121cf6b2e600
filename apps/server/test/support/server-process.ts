import { on } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { onTestFailed, onTestFinished } from 'vitest';
import { createConnectionPool } from '../../src/platform/database/connection-pool';
import { createLogger } from '../../src/platform/logger';
import { startPushServer } from './push-server';
import type { ServerBundle } from './server-bundle';
import { createTestClients } from './test-clients';
import { dropSchema, TEST_DATABASE_URL } from './test-database';
import { startTestMailbox } from './test-mailbox';
import { createTestSettings } from './test-server';

const METRICS_TOKEN = 'metrics-token-of-the-tests';
const MEMORY_SAMPLE_INTERVAL_MS = 100;

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

async function readBoundPorts(subprocess) {
  const lines = createInterface(subprocess.stdout);
  for await (const [line] of on(lines, 'line', { close: ['close'] })) {
    const { msg, pid: processId, httpPort, httpsPort, mqttPort } = JSON.parse(line);
    if (msg === 'Server started')
      return { httpUrl: `http://127.0.0.1:${httpPort}`, httpsPort, mqttPort, processId };
  }
  throw new Error(`Server did not start: stderr=${(await subprocess).stderr}`);
}

async function printProblems(subprocess) {
  const { stdout, stderr } = await subprocess;
  const warnings = stdout.match(/^\{"level":[4-6]0.{0,500}/gm) ?? [];
  if (warnings.length > 0 || stderr) console.error([...warnings.slice(-5), stderr].join('\n'));
}

/**
 * Runs the production bundle with its own SMTP and push servers until the current test ends. It
 * gets a new schema, unless `overrides` are the settings of another process.
 */
export async function startServerProcess(
  { runBundle }: ServerBundle,
  overrides = {},
  { maxHeapMib = 128 } = {},
) {
  // The flag of `npm start`, and a heap limit past which the process aborts.
  const nodeFlags = ['--max-semi-space-size=16', `--max-old-space-size=${maxHeapMib}`];
  const mailbox = await startTestMailbox();
  const pushServer = await startPushServer();
  const settings = createTestSettings({
    LOG_LEVEL: 'info',
    METRICS_TOKEN,
    WEB_APP_DIRECTORY: 'web',
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'server@example.com',
    EXPO_BASE_URL: pushServer.url,
    ...overrides,
  });
  const schema = settings.DATABASE_SCHEMA;
  const pool = createConnectionPool({ url: TEST_DATABASE_URL, schema }, createLogger('silent'));
  onTestFinished(async () => {
    await Promise.all([mailbox.stop(), pool.end()]);
    if (!Object.hasOwn(overrides, 'DATABASE_SCHEMA')) await dropSchema(schema);
  });
  let subprocess: ReturnType<typeof runBundle>;
  let isRunning = false;

  const server = {
    ...createTestClients((path, init) => fetch(server.httpUrl + path, init), mailbox),
    settings,
    mailbox,
    pushServer,
    pool,
    httpUrl: '',
    httpsPort: 0,
    mqttPort: 0,
    processId: 0,
    caCertificatePem: '',

    /** Starts a new process on the same data and on new ports. */
    async startProcess() {
      const startedProcess = runBundle([...nodeFlags, 'dist/main.js'], settings);
      subprocess = startedProcess;
      onTestFailed(() => printProblems(startedProcess));
      Object.assign(server, await readBoundPorts(startedProcess));
      isRunning = true;
    },
    getProcessId: () => subprocess.pid,
    isRunning: () => isRunning,
    /** Resolves to the exit code and the output of the process. */
    async stopProcess(signal: NodeJS.Signals) {
      isRunning = false;
      subprocess.kill(signal);
      return await subprocess;
    },
    /** Returns `user` with a client that sends the requests of the same session to this process. */
    bindUser: (user) => ({ ...user, api: server.createApi(() => user.accessToken) }),
    async readMetric(name: string) {
      const headers = { authorization: `Bearer ${METRICS_TOKEN}` };
      const text = await (await server.sendRequest('/metrics', { headers })).text();
      return Number(new RegExp(`^${name} (.+)$`, 'm').exec(text)![1]);
    },
    /** Samples the resident memory, which includes the buffers that the heap limit does not. */
    async measurePeakMemoryMib(runLoad: () => Promise<unknown>) {
      let isRunning = true;
      const samples: number[] = [];
      async function sampleMemory() {
        while (isRunning) {
          await waitForTimeout(MEMORY_SAMPLE_INTERVAL_MS);
          samples.push(await server.readMetric('process_resident_memory_bytes'));
        }
      }
      await Promise.all([sampleMemory(), runLoad().finally(() => (isRunning = false))]);
      return Math.max(...samples) / 2 ** 20;
    },
  };
  const [caExport] = await Promise.all([
    runBundle(['dist/cli.js', 'ca', 'export'], settings),
    server.startProcess(),
  ]);
  return Object.assign(server, { caCertificatePem: caExport.stdout });
}
