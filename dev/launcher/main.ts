import getPort from 'get-port';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import createPrettyStream from 'pino-pretty';
import { REALISTIC_DELAYS } from '../simulator/board/delays';
import { getDatabaseUrl } from '../stack/database-schema';
import { startMetro } from '../stack/expo-cli';
import { startStack, type Stack } from '../stack/start-stack';
import { GUEST_ACCOUNT, OWNER_ACCOUNT } from './demo-data';
import { readHostSetting, readPortSetting } from './listen-address';
import { prepareDatabase } from './prepare-database';
import { restoreBoards } from './restore-boards';
import { runLauncher } from './run-launcher';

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

  The app's page stays blank while it is bundled, the first time for a minute or more.
  Press Ctrl-C to stop.
`);
}

await runLauncher(async (signal) => {
  const { host, publicHost, isLanEnabled } = readHostSetting();
  const port = await readPortSetting('PORT', 8080, host);
  const mqttPort = await readPortSetting('MQTT_PORT', 8883, '127.0.0.1');
  await prepareDatabase(getDatabaseUrl());

  console.log('Starting Metro, the server and the simulated boards…');
  const metro = await startMetro({ isLanEnabled, signal });
  const logger = pino(
    { level: process.env.LOG_LEVEL || 'warn' },
    createPrettyStream({ sync: true }),
  );
  const mailPagePort = await getPort({ port: 1080 });
  const stack = await startStack({
    schemaName: 'dev',
    host,
    publicHost,
    port,
    mqttPort,
    mailPagePort,
    metroUrl: metro.url,
    delays: REALISTIC_DELAYS,
    serverDependencies: { logger },
  });
  try {
    const saveBoards = await restoreBoards(stack, CACHE_DIRECTORY);
    const saveTimer = setInterval(saveBoards, SAVE_INTERVAL_MS);
    if (!signal.aborted) printAddresses(stack, `http://${publicHost}:${mailPagePort}`);
    await metro.exit.finally(() => {
      clearInterval(saveTimer);
      saveBoards();
    });
  } finally {
    await stack.stop();
  }
});
