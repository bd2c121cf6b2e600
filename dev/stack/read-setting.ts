import { fileURLToPath } from 'node:url';
import { readEnvironment } from '@sdc/server/platform/config/parse-settings';

const ENV_FILE_PATH = fileURLToPath(new URL('../../.env', import.meta.url));

/** Reads a setting from the environment or the repository's `.env`. A blank value is unset. */
export function readSetting(settingName: string): string | undefined {
  return readEnvironment(ENV_FILE_PATH)[settingName]?.trim() || undefined;
}
