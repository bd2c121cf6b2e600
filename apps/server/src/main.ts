import { join } from 'node:path';
import closeWithGrace from 'close-with-grace';
import { loadConfig } from './platform/config/config';
import { ConfigError } from './platform/config/config-error';
import { readEnvironment } from './platform/config/parse-settings';
import { prepareDatabase } from './platform/database/create-database';
import { createLogger } from './platform/logger';
import { startServer } from './start-server';

/** Shorter than the 10 s after which Docker sends SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 9000;
const DEFAULT_SETTINGS = { WEB_APP_DIRECTORY: join(import.meta.dirname, '../../mobile/dist') };

try {
  const config = loadConfig({ ...DEFAULT_SETTINGS, ...readEnvironment() });
  const logger = createLogger(config.logLevel);
  await prepareDatabase(config.database.url, logger);
  const server = await startServer(config, { logger });
  if (server.firstRunUrl !== null) {
    // The child's level keeps LOG_LEVEL from hiding the link.
    const linkLogger = logger.child({}, { level: 'info' });
    linkLogger.info(`Open ${server.firstRunUrl} to create the administrator`);
  }
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    logger[err ? 'fatal' : 'info']({ err, signal }, 'Server stopping');
    await server.stop();
  });
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(
    `${error.message}\nSettings are read from the environment and from .env; see docs/operations.md.`,
  );
  process.exitCode = 1;
}
