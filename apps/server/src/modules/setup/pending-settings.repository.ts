import type { SetupSettings } from '@sdc/contracts';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';

export type PendingSettings = Awaited<
  ReturnType<PendingSettingsRepository['listSettings']>
>[number];

export class PendingSettingsRepository {
  constructor(private readonly database: Database) {}

  /** A node without a config may still be named before its device is known. */
  async saveSettings(nodeId: string, { name, timeZone }: SetupSettings): Promise<void> {
    await sql`
      insert into pending_settings (ownership_id, former_device_names, time_zone)
      select id, case when ${name !== undefined} or config_hash is null then device_names end,
        ${timeZone ?? null}
      from ownerships left join node_configs using (node_id)
      where node_id = ${nodeId} and retained_until is null
      on conflict (ownership_id) do update
        set former_device_names = excluded.former_device_names, time_zone = excluded.time_zone
    `.execute(this.database);
  }

  listSettings(nodeIds: string[]) {
    return this.database
      .selectFrom('pendingSettings')
      .innerJoin('ownerships', 'ownerships.id', 'pendingSettings.ownershipId')
      .select(['ownershipId', 'nodeId', 'primaryUserId as userId', 'name', 'deviceNames'])
      .select(['formerDeviceNames', 'timeZone'])
      .where('nodeId', '=', sql<string>`any(${nodeIds})`)
      .where('retainedUntil', 'is', null)
      .$narrowType<{ userId: string }>()
      .execute();
  }

  async deleteSettings(ownershipIds: number[]): Promise<void> {
    await this.database
      .deleteFrom('pendingSettings')
      .where('ownershipId', '=', sql<number>`any(${ownershipIds})`)
      .execute();
  }
}
