import type { Database } from '../../platform/database/database';

export class PresenceRepository {
  constructor(private readonly database: Database) {}

  async listProcessIdsOfOnlineNodes(): Promise<number[]> {
    const rows = await this.selectOnlineNodes().select('processId').distinct().execute();
    return rows.flatMap(({ processId }) => processId ?? []);
  }

  async listOnlineNodeIds(processId: number): Promise<string[]> {
    const query = this.selectOnlineNodes().select('nodeId').where('processId', '=', processId);
    return (await query.execute()).map(({ nodeId }) => nodeId);
  }

  private selectOnlineNodes() {
    return this.database.selectFrom('nodeStates').where('isOnline', '=', true);
  }
}
