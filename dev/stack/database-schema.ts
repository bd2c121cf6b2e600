import { executeStatement } from '@sdc/server/platform/database/create-database';
import pg from 'pg';
import { readSetting } from './read-setting';

export { createDatabaseIfMissing } from '@sdc/server/platform/database/create-database';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/smart_device_control';

export function getDatabaseUrl(): string {
  return readSetting('DATABASE_URL') ?? DEFAULT_DATABASE_URL;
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

export function grantAdminRole(databaseUrl: string, schemaName: string, userId: string) {
  const table = `${pg.escapeIdentifier(schemaName)}.users`;
  const statement = `update ${table} set is_admin = true where id = ${pg.escapeLiteral(userId)}`;
  return executeStatement(databaseUrl, statement);
}
