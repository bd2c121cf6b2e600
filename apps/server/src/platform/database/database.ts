import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { Pool } from 'pg';
import type { AccountTables } from './tables/account-tables';
import type { ChannelTables } from './tables/channel-tables';
import type { FleetTables } from './tables/fleet-tables';
import type { FirmwareTables } from './tables/firmware-tables';
import type { HistoryTables } from './tables/history-tables';
import type { IdentityTables } from './tables/identity-tables';
import type { NodeTables } from './tables/node-tables';
import type { OperationTables } from './tables/operation-tables';
import type { PlatformTables } from './tables/platform-tables';
import type { RuleTables } from './tables/rule-tables';
import type { SceneTables } from './tables/scene-tables';
import type { SharingTables } from './tables/sharing-tables';

export type Tables = PlatformTables &
  AccountTables &
  ChannelTables &
  IdentityTables &
  NodeTables &
  OperationTables &
  FleetTables &
  HistoryTables &
  FirmwareTables &
  RuleTables &
  SceneTables &
  SharingTables;

/** The database, or one of its transactions. Names are camelCase here and snake_case in SQL. */
export type Database = Kysely<Tables>;

export function createDatabase(pool: Pool): Database {
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/**
 * Formats a PostgreSQL array faster than pg, which runs two replacements on every element. JSON
 * escapes the same way, provided that no string holds a control character, as no JSON text does.
 */
export function formatArray(elements: (number | string | null)[]): string {
  return `{${JSON.stringify(elements).slice(1, -1)}}`;
}
