import { loadConfig } from '../../src/config';
import { runConnector } from '../../src/run-connector';

export function startConnector(environment, createMatterEnvironment?) {
  const lines = { info: [] as string[], error: [] as string[] };
  const controller = new AbortController();
  const completion = runConnector(loadConfig(environment), {
    logger: { info: (line) => lines.info.push(line), error: (line) => lines.error.push(line) },
    signal: controller.signal,
    createMatterEnvironment,
  });
  return {
    lines,
    completion,
    stop() {
      controller.abort();
      return completion;
    },
  };
}
