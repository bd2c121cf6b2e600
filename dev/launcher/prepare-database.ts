import {
  createDatabaseIfMissing,
  DatabaseCreationError,
  isAuthorizationError,
} from '@sdc/server/platform/database/create-database';
import pg from 'pg';
import { LaunchError } from './run-launcher';

const URL_REMEDY = 'DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/DATABASE in .env';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

function explainFailure(error: Error, { host, username, pathname }: URL): LaunchError {
  const code = error instanceof pg.DatabaseError ? error.code : undefined;
  if (isAuthorizationError(error)) {
    return new LaunchError(
      `PostgreSQL at ${host} refused the user "${username}" or its password.`,
      `Set ${URL_REMEDY}.`,
    );
  }
  if (error instanceof DatabaseCreationError || code === INSUFFICIENT_PRIVILEGE_CODE) {
    return new LaunchError(
      `The user "${username}" may not create or use the database "${pathname.slice(1)}".`,
      `As an administrator, run: createdb --owner ${username} ${pathname.slice(1)}`,
    );
  }
  return code === undefined
    ? new LaunchError(`Cannot reach PostgreSQL at ${host}.`, `Start it, or set ${URL_REMEDY}.`)
    : new LaunchError(
        `PostgreSQL at ${host} reports: ${error.message}.`,
        `Fix that, or set ${URL_REMEDY}.`,
      );
}

export async function prepareDatabase(databaseUrl: string): Promise<void> {
  if (!URL.canParse(databaseUrl) || !databaseUrl.startsWith('postgres')) {
    throw new LaunchError('DATABASE_URL is not a PostgreSQL URL.', `Set ${URL_REMEDY}.`);
  }
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    throw error instanceof Error ? explainFailure(error, new URL(databaseUrl)) : error;
  }
}
