import type { Database } from '../../database/database';

export class NodeRepository {
  constructor(private readonly database: Database) {}

  /** Lists every node identity, also those that have never connected or have no owner. */
  listAllNodes() {
    return this.database
      .selectFrom('nodeIdentities')
      .leftJoin('nodeStates', 'nodeStates.nodeId', 'nodeIdentities.id')
      .leftJoin('ownerships', 'ownerships.id', 'nodeStates.ownershipId')
      .leftJoin('users', 'users.id', 'ownerships.primaryUserId')
      .select(['nodeIdentities.id as nodeId', 'users.email as primaryEmail', 'isOnline'])
      .orderBy('nodeIdentities.id')
      .execute();
  }
}
