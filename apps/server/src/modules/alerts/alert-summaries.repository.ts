import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import type { AlertSummary } from './alert-summary';

/** A summary changes only while its node is locked. */
export class AlertSummaryRepository {
  constructor(private readonly database: Database) {}

  async findSummary(nodeId: string): Promise<AlertSummary | undefined> {
    return (await this.selectSummaries().where('nodeId', '=', nodeId).executeTakeFirst())?.summary;
  }

  async saveSummary(nodeId: string, summary: AlertSummary): Promise<void> {
    const columns = { summary: JSON.stringify(summary) };
    await this.database
      .insertInto('alertSummaries')
      .values({ nodeId, ...columns })
      .onConflict((conflict) => conflict.column('nodeId').doUpdateSet(columns))
      .execute();
  }

  listDueSummaries(lastSentBefore: Date, nodeId?: string) {
    const query = this.selectSummaries().where(
      sql<Date>`coalesce(last_sent_at, '-infinity')`,
      '<=',
      lastSentBefore,
    );
    return (nodeId === undefined ? query : query.where('nodeId', '=', nodeId)).execute();
  }

  async markSummarySent(nodeId: string, lastSentAt: Date): Promise<void> {
    await this.database
      .updateTable('alertSummaries')
      .set({ summary: null, lastSentAt })
      .where('nodeId', '=', nodeId)
      .execute();
  }

  async deleteSummaries(nodeIds: string[]): Promise<void> {
    await this.database
      .deleteFrom('alertSummaries')
      .where('nodeId', '=', sql<string>`any(${nodeIds})`)
      .execute();
  }

  private selectSummaries() {
    return this.database
      .selectFrom('alertSummaries')
      .select(['nodeId', 'summary'])
      .where('summary', 'is not', null)
      .$narrowType<{ summary: AlertSummary }>();
  }
}
