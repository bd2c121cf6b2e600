import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import type { AlertSummary } from './alert-summary';

/** The bridge reads no more unacknowledged messages of a node than this. */
const MAX_FINGERPRINT_COUNT = 32;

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

  async hasFingerprint(nodeId: string, fingerprint: number): Promise<boolean> {
    const { rows } = await sql`
      select from alert_summaries where node_id = ${nodeId} and ${fingerprint} = any(fingerprints)
    `.execute(this.database);
    return rows.length > 0;
  }

  async recordFingerprint(nodeId: string, fingerprint: number): Promise<void> {
    await sql`
      insert into alert_summaries (node_id, fingerprints) values (${nodeId}, ${[fingerprint]})
      on conflict (node_id) do update set fingerprints =
        (excluded.fingerprints || alert_summaries.fingerprints)[1:${MAX_FINGERPRINT_COUNT}]
    `.execute(this.database);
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
