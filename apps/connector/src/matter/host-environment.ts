import type { Environment } from '@matter/main';
import { config } from '@matter/nodejs/config';
import { access, constants, mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { describeError, SettingError } from '../errors';

/** Returns the environment with this host's network. Call it before matter.js is imported. */
export async function createHostEnvironment(storageDirectory: string): Promise<Environment> {
  // matter.js writes the keys of each ecosystem with the default file mode.
  process.umask(0o077);
  try {
    await mkdir(storageDirectory, { recursive: true });
    await access(storageDirectory, constants.W_OK);
  } catch (error) {
    throw new SettingError(`MATTER_STORAGE_DIRECTORY is not writable: ${describeError(error)}`);
  }

  config.defaultStoragePath = resolve(storageDirectory);
  config.loadProcessArgv = false;
  config.loadProcessEnv = false;
  config.loadConfigFile = false;
  config.trapProcessSignals = false;
  config.trapUnhandledErrors = false;
  // Importing matter.js through a second chunk would run its modules in the wrong order.
  const { prepareDefaultEnvironment } = await import('./matter-bridge');
  return prepareDefaultEnvironment();
}
