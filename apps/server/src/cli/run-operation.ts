import { Registry } from 'prom-client';
import { createLayers } from '../composition/create-layers';
import { loadConfig } from '../config/config';
import { openDatabase } from '../database/open-database';
import { CleanupStack } from '../infrastructure/cleanup-stack';
import { systemClock } from '../infrastructure/clock';
import { createLogger } from '../infrastructure/logger';
import { createRateLimiterFactory } from '../infrastructure/rate-limiter';
import { OperatorEventBus } from '../realtime/operator-event-bus';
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
    const { database, pool } = await openDatabase(config.database, logger, cleanupStack);
    const eventBus = new OperatorEventBus(database, config.database.schema);
    cleanupStack.addCleanup(() => eventBus.flushMessages());
    const layers = createLayers({
      config,
      logger,
      clock: systemClock,
      database,
      pool,
      eventBus,
      createRateLimiter: createRateLimiterFactory(null, config.database.schema),
      metrics: new Registry(),
    });
    await operation({ ...layers, config, stdin, printLine: (line) => stdout.write(`${line}\n`) });
  } finally {
    await cleanupStack.runCleanups();
  }
}
