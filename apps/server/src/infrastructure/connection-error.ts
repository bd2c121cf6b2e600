import { ConfigError } from '../config/config-error';
import { getErrorMessage } from './error-message';

/** Describes a failed first connection to `url` without revealing the credentials in it. */
export function createConnectionError(settingName: string, url: string, cause: unknown): Error {
  const problem = `host=${new URL(url).host}, reason=${getErrorMessage(cause)}`;
  return new ConfigError([`${settingName} does not give a connection: ${problem}`], { cause });
}
