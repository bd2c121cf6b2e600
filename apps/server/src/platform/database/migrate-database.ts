import { sql, type Migration } from 'kysely';
import { ConfigError } from '../config/config-error';
import type { Database } from './database';
import * as accounts from './migrations/001-accounts';
import * as identities from './migrations/002-identities';
import * as nodes from './migrations/003-nodes';
import * as sharing from './migrations/004-sharing';
import * as history from './migrations/005-history';
import * as alertSummaries from './migrations/006-alert-summaries';
import * as nodeGrants from './migrations/007-node-grants';
import * as jobs from './migrations/008-jobs';
import * as openActivityEntries from './migrations/009-open-activity-entries';
import * as clockCheckpoint from './migrations/010-clock-checkpoint';
import * as historyGaps from './migrations/011-history-gaps';
import * as apiTokens from './migrations/012-api-tokens';
import * as unconfirmedValues from './migrations/013-unconfirmed-values';
import * as setupProgress from './migrations/014-setup-progress';
import * as scenes from './migrations/015-scenes';
import * as preferences from './migrations/016-preferences';
import * as deviceOverrides from './migrations/017-device-overrides';
import * as activityFilters from './migrations/018-activity-filters';
import * as formerOwners from './migrations/019-former-owners';
import * as alertFingerprints from './migrations/020-alert-fingerprints';
import * as rules from './migrations/021-rules';
import * as administrators from './migrations/022-administrators';
import * as maintenance from './migrations/023-maintenance';
import * as notificationChannels from './migrations/024-notification-channels';
import * as fleet from './migrations/025-fleet';
import * as firmware from './migrations/026-firmware';
import * as members from './migrations/027-members';
import * as packedHistory from './migrations/028-packed-history';
import * as pendingErasures from './migrations/029-pending-erasures';
import { acquireAdvisoryLock } from './transaction';

const MIGRATIONS = new Map<string, Migration>([
  ['001-accounts', accounts],
  ['002-identities', identities],
  ['003-nodes', nodes],
  ['004-sharing', sharing],
  ['005-history', history],
  ['006-alert-summaries', alertSummaries],
  ['007-node-grants', nodeGrants],
  ['008-jobs', jobs],
  ['009-open-activity-entries', openActivityEntries],
  ['010-clock-checkpoint', clockCheckpoint],
  ['011-history-gaps', historyGaps],
  ['012-api-tokens', apiTokens],
  ['013-unconfirmed-values', unconfirmedValues],
  ['014-setup-progress', setupProgress],
  ['015-scenes', scenes],
  ['016-preferences', preferences],
  ['017-device-overrides', deviceOverrides],
  ['018-activity-filters', activityFilters],
  ['019-former-owners', formerOwners],
  ['020-alert-fingerprints', alertFingerprints],
  ['021-rules', rules],
  ['022-administrators', administrators],
  ['023-maintenance', maintenance],
  ['024-notification-channels', notificationChannels],
  ['025-fleet', fleet],
  ['026-firmware', firmware],
  ['027-members', members],
  ['028-packed-history', packedHistory],
  ['029-pending-erasures', pendingErasures],
]);

async function createMigrationTable(transaction: Database, schema: string): Promise<void> {
  // CREATE SCHEMA IF NOT EXISTS requires the CREATE privilege even if the schema exists.
  const { rows } = await sql`SELECT FROM pg_namespace WHERE nspname = ${schema}`.execute(
    transaction,
  );
  if (rows.length === 0) await transaction.schema.createSchema(schema).execute();
  await sql`CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)`.execute(transaction);
}

/**
 * Creates `schema` and applies the pending migrations in one transaction.
 *
 * Kysely's Migrator is unsuitable: it inspects the tables of every schema in the database, and
 * fails if one of those schemas is dropped meanwhile.
 */
export async function migrateDatabase(database: Database, schema: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await sql`SET LOCAL statement_timeout = 0`.execute(transaction);
    await acquireAdvisoryLock(transaction, `migrations:${schema}`);
    await createMigrationTable(transaction, schema);

    const rows = await transaction.selectFrom('migrations').select('name').execute();
    const appliedNames = rows.map(({ name }) => name);
    const unknownName = appliedNames.find((name) => !MIGRATIONS.has(name));
    if (unknownName !== undefined) {
      throw new ConfigError([
        `DATABASE_URL names a database of a newer server version: migration=${unknownName}`,
      ]);
    }
    for (const [name, migration] of MIGRATIONS) {
      if (appliedNames.includes(name)) continue;
      await migration.up(transaction);
      await transaction.insertInto('migrations').values({ name }).execute();
    }
  });
}
