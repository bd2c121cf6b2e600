import { DEFAULT_PREFERENCES, type Preferences } from '@sdc/contracts';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';

export class PreferenceRepository {
  constructor(private readonly database: Database) {}

  async getPreferences(userId: string): Promise<Preferences> {
    const row = await this.database
      .selectFrom('userPreferences')
      .select('content')
      .where('userId', '=', userId)
      .executeTakeFirst();
    return row?.content ?? DEFAULT_PREFERENCES;
  }

  async savePreferences(userId: string, preferences: Preferences): Promise<void> {
    const { favorites, hiddenDevices, deviceOrder } = preferences;
    const nodeIds = [...favorites, ...hiddenDevices, ...deviceOrder].map(({ nodeId }) => nodeId);
    const columns = { content: JSON.stringify(preferences), nodeIds: [...new Set(nodeIds)] };
    await this.database
      .insertInto('userPreferences')
      .values({ userId, ...columns })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
      .execute();
  }

  listReferringUsers(nodeIds: string[]): Promise<{ userId: string }[]> {
    return this.database
      .selectFrom('userPreferences')
      .select('userId')
      .where(sql<boolean>`node_ids && ${nodeIds}`)
      .execute();
  }

  async listInaccessibleNodeIds(userId: string): Promise<string[]> {
    const { rows } = await sql<{ nodeId: string }>`
      select unnest(node_ids) as node_id from user_preferences where user_id = ${userId}
      except select node_id from node_accesses where user_id = ${userId}
    `.execute(this.database);
    return rows.map(({ nodeId }) => nodeId);
  }
}
