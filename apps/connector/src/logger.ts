export type Logger = Record<'info' | 'error', (line: string) => void>;

/** Omits a line that equals the previous one, so that the retries of an outage add none. */
export function omitRepeatedLines(logger: Logger): Logger {
  let previousLine: string | undefined;
  const createMethod = (level: keyof Logger) => (line: string) => {
    if (line !== previousLine) logger[level](line);
    previousLine = line;
  };
  return { info: createMethod('info'), error: createMethod('error') };
}
