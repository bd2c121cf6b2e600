import { existsSync } from 'node:fs';
import closeWithGrace from 'close-with-grace';
import { loadConfig } from './config';
import { SettingError } from './errors';
import { runConnector } from './run-connector';

const SETTINGS_FILE = 'connector.env';

async function runUntilStopped(signal: AbortSignal): Promise<void> {
  try {
    if (existsSync(SETTINGS_FILE)) process.loadEnvFile(SETTINGS_FILE);
    await runConnector(loadConfig(process.env), {
      logger: console,
      signal,
      async createMatterEnvironment(storageDirectory) {
        const { createHostEnvironment } = await import('./matter/host-environment');
        return createHostEnvironment(storageDirectory);
      },
    });
  } catch (error) {
    console.error(error instanceof SettingError ? error.message : error);
    process.exit(1);
  }
}

const stopController = new AbortController();
const completion = runUntilStopped(stopController.signal);
closeWithGrace(async ({ err: error }) => {
  if (error) console.error(error);
  stopController.abort();
  await completion;
});
