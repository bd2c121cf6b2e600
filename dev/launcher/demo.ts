import { startMetro } from '../stack/expo-cli';
import { readHostSetting, readPortSetting } from './listen-address';
import { runLauncher } from './run-launcher';

await runLauncher(async (signal) => {
  const { host, publicHost, isLanEnabled } = readHostSetting();
  const port = await readPortSetting('PORT', 8082, host);

  console.log('Starting Metro…');
  const metro = await startMetro({
    ports: [port],
    isLanEnabled,
    environment: { EXPO_PUBLIC_DEMO: '1' },
    signal,
  });

  console.log(`
  Demo, on sample data: http://${publicHost}:${port}

  The page stays blank while it is bundled, the first time for a minute or more.
  Press Ctrl-C to stop.
`);
  await metro.exit;
});
