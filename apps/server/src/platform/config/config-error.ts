import { getErrorMessage } from '../errors';

/** A fault in the settings that the operator can correct; it is printed without a stack trace. */
export class ConfigError extends Error {
  override readonly name = 'ConfigError';

  constructor(problems: string[], options?: ErrorOptions) {
    super(['Invalid settings:', ...problems].join('\n  '), options);
  }
}

/** Describes a failed first connection to `url` without revealing the credentials in it. */
export function createConnectionError(settingName: string, url: string, cause: unknown): Error {
  const problem = `host=${new URL(url).host}, reason=${getErrorMessage(cause)}`;
  return new ConfigError([`${settingName} does not give a connection: ${problem}`], { cause });
}
