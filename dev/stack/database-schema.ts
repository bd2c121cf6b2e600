import pg from 'pg';
import { readSetting } from './read-setting';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/smart_device_control';
const CONNECTION_TIMEOUT_MS = 5000;
const UNDEFINED_DATABASE_CODE = '3D000';

export function getDatabaseUrl(): string {
  return readSetting('DATABASE_URL') ?? DEFAULT_DATABASE_URL;
}

async function executeStatement(connectionString: string, statement: string): Promise<void> {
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

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const checkConnection = () => executeStatement(databaseUrl, 'select 1');
  try {
    await checkConnection();
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNDEFINED_DATABASE_CODE) throw error;
    const maintenanceUrl = new URL(databaseUrl);
    const databaseName = decodeURIComponent(maintenanceUrl.pathname.slice(1));
    maintenanceUrl.pathname = '/postgres';
    try {
      await executeStatement(
        maintenanceUrl.href,
        `create database ${pg.escapeIdentifier(databaseName)}`,
      );
    } catch (creationError) {
      // A parallel test worker may have created it first.
      await checkConnection().catch(() => {
        throw creationError;
      });
    }
  }
}

export function dropSchema(databaseUrl: string, schemaName: string): Promise<void> {
  return executeStatement(
    databaseUrl,
    `drop schema if exists ${pg.escapeIdentifier(schemaName)} cascade`,
  );
}

/** `databaseUrl` must name another database than `databaseName`. */
export function dropDatabase(databaseUrl: string, databaseName: string): Promise<void> {
  return executeStatement(
    databaseUrl,
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
}
