import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../../platform/database/database';

/** Enough to recognize the duplicates of a node's latest mapping reports. */
const MAX_SECRETS_PER_NODE = 8;

export type AssociationRow = Selectable<Tables['associations']>;

interface NodeSecret {
  nodeId: string;
  secretHash: string;
}

export class AssociationRepository {
  constructor(private readonly database: Database) {}

  async insertAssociation(row: AssociationRow): Promise<void> {
    await this.database.insertInto('associations').values(row).execute();
  }

  findAssociation(id: string, userId: string) {
    return this.database
      .selectFrom('associations')
      .selectAll()
      .where((builder) => builder.and({ id, userId }))
      .executeTakeFirst();
  }

  /** Binds an unanswered challenge to `nodeId`. Returns false if it has been answered. */
  async consumeChallenge(id: string, nodeId: string): Promise<boolean> {
    const { numUpdatedRows } = await this.database
      .updateTable('associations')
      .set({ nodeId, challenge: null })
      .where('id', '=', id)
      .where('challenge', 'is not', null)
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  }

  async updateStatus(id: string, status: AssociationRow['status']): Promise<void> {
    await this.database.updateTable('associations').set({ status }).where('id', '=', id).execute();
  }

  listPendingAssociations(secret: NodeSecret, currentTime: Date) {
    return this.database
      .selectFrom('associations')
      .select(['id', 'userId', 'settings'])
      .where((builder) => builder.and({ ...secret, status: 'pending' }))
      .where('expiresAt', '>', currentTime)
      .orderBy('expiresAt')
      .execute();
  }

  async deleteAssociationsExpiredBefore(time: Date): Promise<void> {
    await this.database.deleteFrom('associations').where('expiresAt', '<', time).execute();
  }

  findReportedSecret(secret: NodeSecret) {
    return this.database
      .selectFrom('reportedSecrets')
      .select(['isUsed', 'expiresAt'])
      .where((builder) => builder.and(secret))
      .executeTakeFirst();
  }

  async insertReportedSecret(secret: NodeSecret, expiresAt: Date): Promise<void> {
    await this.database
      .insertInto('reportedSecrets')
      .values({ ...secret, expiresAt })
      .execute();
    const evictedHashes = this.database
      .selectFrom('reportedSecrets')
      .select('secretHash')
      .where('nodeId', '=', secret.nodeId)
      .orderBy('id', 'desc')
      .offset(MAX_SECRETS_PER_NODE);
    await this.database
      .deleteFrom('reportedSecrets')
      .where('nodeId', '=', secret.nodeId)
      .where('secretHash', 'in', evictedHashes)
      .execute();
  }

  async markSecretsUsed(nodeId: string): Promise<void> {
    await this.database
      .updateTable('reportedSecrets')
      .set({ isUsed: true })
      .where('nodeId', '=', nodeId)
      .execute();
  }
}
