import getPort from 'get-port';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import createPrettyStream from 'pino-pretty';
import { REALISTIC_DELAYS } from '../simulator/board/delays';
import type { Metro } from '../stack/expo-cli';
import { startStack, type Stack } from '../stack/start-stack';
import { ADMIN_ACCOUNT, createDemoAdmin } from './demo-admin';
import { GUEST_ACCOUNT, OWNER_ACCOUNT } from './demo-data';
import { restoreBoards } from './flash-cache';

const CACHE_DIRECTORY = fileURLToPath(new URL('../.cache', import.meta.url));
const SAVE_INTERVAL_MS = 1000;

function printAddresses(stack: Stack, mailUrl: string): void {
  console.log(`
  App            ${stack.url}
  Simulator      ${stack.simulatorUrl}
  Mail inbox     ${mailUrl}
  MQTT           mqtts://localhost:${stack.mqttPort}

  Demo account   ${OWNER_ACCOUNT.email}  ${OWNER_ACCOUNT.password}
  Its guest      ${GUEST_ACCOUNT.email}  ${GUEST_ACCOUNT.password}
  Administrator  ${ADMIN_ACCOUNT.email}  ${ADMIN_ACCOUNT.password}

  The app's page stays blank while it is bundled, the first time for a minute or more.
  Press Ctrl-C to stop.
`);
}

interface Addresses {
  host: string;
  publicHost: string;
  port: number;
  mqttPort: number;
}

/** Runs the server, the mail inbox and the simulated boards until Metro exits. */
export async function runStack(addresses: Addresses, metro: Metro, signal: AbortSignal) {
  const logger = pino(
    { level: process.env.LOG_LEVEL || 'warn' },
    createPrettyStream({ sync: true }),
  );
  const stack = await startStack({
    schemaName: 'dev',
    ...addresses,
    mailPagePort: await getPort({ port: 1080 }),
    metroUrl: metro.url,
    delays: REALISTIC_DELAYS,
    serverDependencies: { logger },
  });
  try {
    await createDemoAdmin(stack);
    const saveBoards = await restoreBoards(stack, CACHE_DIRECTORY);
    const saveTimer = setInterval(saveBoards, SAVE_INTERVAL_MS);
    try {
      // Fails if Metro has stopped meanwhile.
      await Promise.race([metro.exit, Promise.resolve()]);
      signal.throwIfAborted();
      printAddresses(stack, `http://${addresses.publicHost}:${String(stack.mailPagePort)}`);
      await metro.exit;
    } finally {
      clearInterval(saveTimer);
      saveBoards();
    }
  } finally {
    await stack.stop();
  }
}
