import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import type { Environment } from './parse-settings';

/** Returns the settings of the file at `path`, overridden by the process environment. */
export function readEnvironment(path = '.env'): Environment {
  // TextDecoder drops the byte order mark that some Windows editors write.
  const fileText = existsSync(path) ? new TextDecoder().decode(readFileSync(path)) : '';
  return { ...parseEnv(fileText), ...process.env };
}
