import getPort from 'get-port';
import { getDatabaseUrl } from '../stack/database-schema';
import { startMetro } from '../stack/expo-cli';
import { findFreePort } from '../stack/free-port';
import { readHostSetting, readPortSetting } from './listen-address';
import { prepareDatabase } from './prepare-database';
import { runLauncher } from './run-launcher';

// MailDev prints its address at this level despite `silent`. The launcher lists that address too.
console.info = () => undefined;

await runLauncher(async (signal) => {
  const { host, publicHost, isLanEnabled } = readHostSetting();
  const port = await readPortSetting('PORT', 8080, host);
  const mqttPort = await readPortSetting('MQTT_PORT', 8883, '127.0.0.1');
  await prepareDatabase(getDatabaseUrl());

  console.log('Starting Metro, the server and the simulated boards…');
  const ports = [await getPort({ port: 8081 }), await findFreePort()];
  // The server's modules take seconds to load, which Metro uses for its own start.
  const [metro, { runStack }] = await Promise.all([
    startMetro({ ports, isLanEnabled, signal }),
    import('./run-stack'),
  ]);
  signal.throwIfAborted();
  await runStack({ host, publicHost, port, mqttPort }, metro, signal);
});
