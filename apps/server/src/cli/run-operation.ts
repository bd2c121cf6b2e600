import { parseConfig } from '../bridge/payloads/config-payload';
import { createModules } from '../create-modules';
import { CleanupStack } from '../platform/cleanup-stack';
import { systemClock } from '../platform/clock';
import { loadConfig } from '../platform/config/config';
import { createLogger } from '../platform/logger';
import { connectOperatorPlatform } from '../platform/platform';
import type { CommandContext, ProcessContext } from './command-context';

/** The events of `operation` reach the running server processes, so changes apply at once. */
export async function runOperation(
  { environment, stdin, stdout, stderr }: ProcessContext,
  operation: (context: CommandContext) => Promise<void>,
): Promise<void> {
  const config = loadConfig(environment);
  const logger = createLogger('warn', stderr);
  const cleanupStack = new CleanupStack();
  try {
    const platform = await connectOperatorPlatform(
      { config, logger, clock: systemClock },
      cleanupStack,
    );
    const modules = createModules(platform, { parseConfig });
    await operation({
      modules,
      config,
      stdin,
      stderr,
      printLine: (line) => stdout.write(`${line}\n`),
    });
  } finally {
    await cleanupStack.runCleanups();
  }
}
