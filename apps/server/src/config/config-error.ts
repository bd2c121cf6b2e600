/** A fault in the settings that the operator can correct; it is printed without a stack trace. */
export class ConfigError extends Error {
  override readonly name = 'ConfigError';

  constructor(problems: string[], options?: ErrorOptions) {
    super(['Invalid settings:', ...problems].join('\n  '), options);
  }
}
