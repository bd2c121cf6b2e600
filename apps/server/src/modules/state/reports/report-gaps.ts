import { sql } from 'kysely';
import type { Platform } from '../../../platform/platform';
import type { NodeTransaction } from '../../nodes';

/** The firmware discards a report that it could not deliver within this time. */
const REPORT_LIFETIME_MS = 30_000;
const SAVE_INTERVAL_MS = 5000;

/**
 * Finds the nodes that were disconnected for long enough to lose a report. The gap begins with the
 * node's last traffic: its last stored report, or a later packet that is recorded here.
 */
export class ReportGapDetector {
  /** A crash loses these times, which can only lengthen a gap. */
  private readonly unsavedTimesMs = new Map<string, number>();

  constructor(private readonly dependencies: Pick<Platform, 'clock' | 'database'>) {}

  /** Every earlier report of the node must be committed. */
  recordTraffic(nodeId: string): void {
    this.unsavedTimesMs.set(nodeId, this.dependencies.clock.getTimeMs());
  }

  async saveTraffic(): Promise<void> {
    const timesMs = new Map(this.unsavedTimesMs);
    if (timesMs.size === 0) return;
    await sql`
      insert into node_traffic (node_id, received_at_ms)
      select node_states.node_id, time_ms
      from unnest(${[...timesMs.keys()]}::text[], ${[...timesMs.values()]}::bigint[])
        as traffic (node_id, time_ms)
      join node_states using (node_id)
      order by 1
      on conflict (node_id) do update
        set received_at_ms = greatest(node_traffic.received_at_ms, excluded.received_at_ms)
    `.execute(this.dependencies.database);
    for (const [nodeId, timeMs] of timesMs) {
      if (this.unsavedTimesMs.get(nodeId) === timeMs) this.unsavedTimesMs.delete(nodeId);
    }
  }

  /** For locked nodes that have just connected. A boot report then confirms every value again. */
  async markValuesAfterGap(nodeTransaction: NodeTransaction, nodeIds: string[]): Promise<void> {
    const earliestTimeMs = this.dependencies.clock.getTimeMs() - REPORT_LIFETIME_MS;
    const silentNodeIds = nodeIds.filter(
      (id) => (this.unsavedTimesMs.get(id) ?? 0) < earliestTimeMs,
    );
    const { rows } = await sql<{ nodeId: string }>`
      update param_values set is_unconfirmed = true
      where not is_unconfirmed and node_id = any(array(
        select id from unnest(${silentNodeIds}::text[]) as id
        where ${earliestTimeMs} > greatest(
          (select max(updated_at_ms) from param_values where node_id = id),
          (select received_at_ms from node_traffic where node_id = id)
        )
      ))
      returning node_id
    `.execute(nodeTransaction.transaction);
    nodeTransaction.markNodesChanged(rows.map(({ nodeId }) => nodeId));
  }
}

export function createReportGapDetector(
  platform: Pick<Platform, 'clock' | 'database' | 'lifecycle' | 'logger'>,
): ReportGapDetector {
  const { lifecycle, logger } = platform;
  const detector = new ReportGapDetector(platform);
  const runTask = () =>
    detector.saveTraffic().catch((error: unknown) => {
      logger.warn({ err: error }, 'Node traffic was not saved');
    });
  lifecycle.addComponent({ stop: runTask });
  lifecycle.addPeriodicTask({ name: 'node traffic', intervalMs: SAVE_INTERVAL_MS, runTask });
  return detector;
}
