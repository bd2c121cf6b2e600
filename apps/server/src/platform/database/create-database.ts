import pg from 'pg';
import type { Logger } from 'pino';
import { ConfigError, createConnectionError } from '../config/config-error';
import { getErrorMessage } from '../errors';
import { quoteShellArgument } from '../shell-argument';

const CONNECTION_TIMEOUT_MS = 4000;
const UNDEFINED_DATABASE_CODE = '3D000';
const AUTHORIZATION_ERROR_CLASS = '28';

/** The database does not exist, and the role could not create it. */
export class DatabaseCreationError extends Error {}

export async function executeStatement(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export function isAuthorizationError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError)
    return error.code?.slice(0, 2) === AUTHORIZATION_ERROR_CLASS;
  // pg itself rejects a missing password, during the SASL exchange.
  return getErrorMessage(error).startsWith('SASL');
}

/** Returns true if the database was missing. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<boolean> {
  const checkConnection = () => executeStatement(databaseUrl, 'select 1');
  try {
    await checkConnection();
    return false;
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNDEFINED_DATABASE_CODE) throw error;
  }
  const { database = '' } = new pg.Client(databaseUrl);
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = '/postgres';
  try {
    await executeStatement(maintenanceUrl.href, `create database ${pg.escapeIdentifier(database)}`);
  } catch (cause) {
    // Another process may have created it first.
    await checkConnection().catch(() => {
      throw new DatabaseCreationError(getErrorMessage(cause), { cause });
    });
  }
  return true;
}

function explainFailure(databaseUrl: string, cause: unknown): Error {
  if (!(cause instanceof DatabaseCreationError || isAuthorizationError(cause))) {
    return createConnectionError('DATABASE_URL', databaseUrl, cause);
  }
  const { user = '', database = '' } = new pg.Client(databaseUrl);
  const role = quoteShellArgument(user);
  const reason = getErrorMessage(cause);
  return new ConfigError(
    cause instanceof DatabaseCreationError
      ? [
          `DATABASE_URL names a missing database that its role cannot create: reason=${reason}`,
          `Create it with: sudo -u postgres createdb --owner ${role} ${quoteShellArgument(database)}`,
        ]
      : [
          `DATABASE_URL has a role or password that PostgreSQL refuses: reason=${reason}`,
          `Create a missing role with: sudo -u postgres createuser --createdb --pwprompt ${role}`,
        ],
  );
}

/** Creates a missing database, or throws a `ConfigError` with the command that does. */
export async function prepareDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const wasMissing = await createDatabaseIfMissing(databaseUrl).catch((error: unknown) => {
    throw explainFailure(databaseUrl, error);
  });
  if (wasMissing) logger.info('Database created');
}
