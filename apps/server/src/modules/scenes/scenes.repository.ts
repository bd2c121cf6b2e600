import type { Scene } from '@sdc/contracts';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';

const SCENE_COLUMNS = ['id', 'name', 'icon', 'actions', 'creatorId', 'version'] as const;

export function listNodeIds({ actions }: Pick<Scene, 'actions'>): string[] {
  return [...new Set(actions.map(({ nodeId }) => nodeId))];
}

export class SceneRepository {
  constructor(private readonly database: Database) {}

  /** Includes every scene that `userId` may see, since that requires access to its first node. */
  listCandidates(userId: string) {
    const accessibleNodeIds = sql`array(select node_id from node_accesses where user_id = ${userId})`;
    return this.database
      .selectFrom('scenes')
      .select(['id', 'version', 'nodeIds'])
      .where(sql<boolean>`creator_id = ${userId} or node_ids[1] = any(${accessibleNodeIds})`)
      .execute();
  }

  listScenes(ids: string[]): Promise<Scene[]> {
    return this.selectScenes(ids).orderBy('sequenceNumber').execute();
  }

  lockScenes(ids: string[]): Promise<Scene[]> {
    return this.selectScenes(ids).orderBy('sequenceNumber').forUpdate().execute();
  }

  lockScenesWithNodes(creatorIds: string[], nodeIds: string[]): Promise<Scene[]> {
    return this.database
      .selectFrom('scenes')
      .select(SCENE_COLUMNS)
      .where('creatorId', '=', sql<string>`any(${creatorIds})`)
      .where(sql<boolean>`node_ids && ${nodeIds}`)
      .orderBy('sequenceNumber')
      .forUpdate()
      .execute();
  }

  listNodeUsers(nodeIds: string[]) {
    return this.database
      .selectFrom('nodeAccesses')
      .select(['userId', 'nodeId'])
      .where('nodeId', '=', sql<string>`any(${nodeIds})`)
      .execute();
  }

  getUsage(creatorId: string) {
    return this.database
      .selectFrom('scenes')
      .select([
        sql<number>`count(*)::integer`.as('sceneCount'),
        sql<number>`coalesce(sum(octet_length(actions::text)), 0)::integer`.as('byteCount'),
      ])
      .where('creatorId', '=', creatorId)
      .executeTakeFirstOrThrow();
  }

  async saveScene(scene: Scene): Promise<void> {
    const row = { ...scene, actions: JSON.stringify(scene.actions), nodeIds: listNodeIds(scene) };
    await this.database
      .insertInto('scenes')
      .values(row)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute();
  }

  async deleteScene(id: string): Promise<void> {
    await this.database.deleteFrom('scenes').where('id', '=', id).execute();
  }

  private selectScenes(ids: string[]) {
    return this.database
      .selectFrom('scenes')
      .select(SCENE_COLUMNS)
      .where('id', '=', sql<string>`any(${ids})`);
  }
}
