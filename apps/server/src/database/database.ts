import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { Pool } from 'pg';
import type { AccountTables } from './tables/account-tables';
import type { HistoryTables } from './tables/history-tables';
import type { IdentityTables } from './tables/identity-tables';
import type { NodeTables } from './tables/node-tables';
import type { SharingTables } from './tables/sharing-tables';

export interface Tables
  extends AccountTables, IdentityTables, NodeTables, HistoryTables, SharingTables {
  migrations: { name: string };
}

/** The database, or one of its transactions. Names are camelCase here and snake_case in SQL. */
export type Database = Kysely<Tables>;

export function createDatabase(pool: Pool): Database {
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
