import { sql, type Insertable } from 'kysely';
import type { Database, Tables } from '../../platform/database/database';

export type SceneImport = Insertable<Tables['sceneImports']>;

const IS_OBJECT_LIST_SQL = sql<boolean>`starts_with(value::text, '[') and value::text like '%{%'`;

export class SceneImportRepository {
  constructor(private readonly database: Database) {}

  async listNodeIdsWithLists(): Promise<string[]> {
    const rows = await this.database
      .selectFrom('paramValues')
      .select('nodeId')
      .distinct()
      .where(IS_OBJECT_LIST_SQL)
      .execute();
    return rows.map(({ nodeId }) => nodeId);
  }

  /** Returns the values of owned nodes that may be lists of scenes, oldest ownership first. */
  listReportedLists(nodeIds: string[]) {
    const importedKeys = sql<string[]>`
      array(select entry_key from scene_imports where node_id = ownerships.node_id)`;
    return this.database
      .selectFrom('ownerships')
      .innerJoin('paramValues', 'paramValues.nodeId', 'ownerships.nodeId')
      .innerJoin('nodeConfigs', 'nodeConfigs.nodeId', 'ownerships.nodeId')
      .select(['ownerships.nodeId', 'ownerships.id as ownershipId', 'primaryUserId as userId'])
      .select(['configHash', 'paramKey', 'value', importedKeys.as('importedKeys')])
      .where('ownerships.nodeId', '=', sql<string>`any(${nodeIds})`)
      .where('retainedUntil', 'is', null)
      .where(IS_OBJECT_LIST_SQL)
      .orderBy('ownerships.id')
      .$narrowType<{ userId: string }>()
      .execute();
  }

  async listImportedNodeIds(nodeIds: string[], entryKey: string): Promise<string[]> {
    const rows = await this.database
      .selectFrom('sceneImports')
      .select('nodeId')
      .where('nodeId', '=', sql<string>`any(${nodeIds})`)
      .where('entryKey', '=', entryKey)
      .execute();
    return rows.map(({ nodeId }) => nodeId);
  }

  /** Returns the users other than `userId` who have recently written an action to the entry. */
  listSecondaryAuthors(ownershipIds: number[], userId: string, entryKey: string) {
    return this.database
      .selectFrom('paramWrites')
      .select(['nodeId', 'userId'])
      .distinct()
      .where('ownershipId', '=', sql<number>`any(${ownershipIds})`)
      .where('userId', '<>', userId)
      .where(sql<boolean>`strpos(value::text, ${`"id":${entryKey}`}) > 0`)
      .where(sql<boolean>`strpos(value::text, '"action":') > 0`)
      .execute();
  }

  listUserImports(userId: string, entryKey: string) {
    return this.database
      .selectFrom('sceneImports')
      .select('sceneId')
      .where('userId', '=', userId)
      .where('entryKey', '=', entryKey)
      .execute();
  }

  async insertImports(imports: SceneImport[]): Promise<void> {
    if (imports.length === 0) return;
    await sql`
      insert into scene_imports (node_id, entry_key, user_id, scene_id)
      select * from json_to_recordset(${JSON.stringify(imports)})
        as imports ("nodeId" text, "entryKey" text, "userId" text, "sceneId" text)
      on conflict do nothing
    `.execute(this.database);
  }
}
