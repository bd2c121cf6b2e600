import { BatchQueue } from '../../../platform/tasks/batch-queue';
import type { RuleInput } from '../core/evaluation';
import type { RuleSnapshot } from './snapshots.repository';

const MAX_RULE_COUNT = 20;
/** Bounds the time for which an evaluation can overlook a change of access or presence. */
const MAX_SNAPSHOT_AGE_MS = 100;

export type ReportInput = [
  ruleId: string,
  id: number,
  input: Extract<RuleInput, { type: 'value' }>,
];

interface PrefetcherDependencies {
  listSnapshots: (ruleIds: string[]) => Promise<RuleSnapshot[]>;
  /** Must not reject. */
  evaluateSnapshots: (snapshots: RuleSnapshot[]) => Promise<void>;
  /** Evaluates the rules from new snapshots. */
  requestEvaluation: (ruleIds: string[]) => void;
}

/**
 * Returns `snapshot` as of the commit of `reportInputs`. Returns undefined if it may have been read
 * after that commit and lacks them, since another evaluation could have consumed them.
 */
export function applyReportInputs(snapshot: RuleSnapshot, reportInputs: ReportInput[]) {
  const inputs = reportInputs.filter(([ruleId]) => ruleId === snapshot.id);
  const storedIds = new Set(snapshot.inputs.map(([id]) => id));
  if (inputs.every(([, id]) => storedIds.has(id))) return snapshot;
  const isOlder = inputs.every(([, , { nodeId, paramKey, timeMs }]) => {
    const node = snapshot.nodes.find((entry) => entry.nodeId === nodeId);
    return (node?.readingsByKey[paramKey]?.updatedAtMs ?? Infinity) < timeMs;
  });
  if (!isOlder) return undefined;

  const nodes = snapshot.nodes.map((node) => {
    const readingsByKey = { ...node.readingsByKey };
    for (const [, , { nodeId, paramKey, value, timeMs }] of inputs) {
      if (nodeId === node.nodeId) readingsByKey[paramKey] = { value, updatedAtMs: timeMs };
    }
    return { ...node, readingsByKey };
  });
  const addedInputs = inputs.map(([, ...entry]) => entry);
  return { ...snapshot, nodes, inputs: [...snapshot.inputs, ...addedInputs] };
}

/** Reads the rules of a group of reports during its commit, which saves their writes a round trip. */
export class SnapshotPrefetcher {
  private isReading = false;
  private readonly queuedIds = new Set<string>();
  private readonly queue = new BatchQueue<{ snapshot: RuleSnapshot; expiresAtMs: number }>(
    MAX_RULE_COUNT,
    (items) => {
      if (items.some(({ expiresAtMs }) => expiresAtMs < performance.now())) {
        this.dependencies.requestEvaluation(items.map(({ snapshot }) => snapshot.id));
        return Promise.resolve();
      }
      return this.dependencies.evaluateSnapshots(items.map(({ snapshot }) => snapshot));
    },
  );

  constructor(private readonly dependencies: PrefetcherDependencies) {}

  /** Returns the function that has the rules evaluated, for the inputs of a successful commit. */
  prefetchRules(ruleIds: string[]): (inputs: ReportInput[]) => void {
    const canPrefetch = ruleIds.length > 0 && ruleIds.length <= MAX_RULE_COUNT && !this.isReading;
    if (!canPrefetch) return (inputs) => this.requestRemainingRules(inputs, []);
    const expiresAtMs = performance.now() + MAX_SNAPSHOT_AGE_MS;
    this.isReading = true;
    const snapshots = this.dependencies
      .listSnapshots([...new Set(ruleIds)])
      // The ordinary evaluation reads again, and logs a failure.
      .catch(() => [])
      .finally(() => (this.isReading = false));
    return (inputs) =>
      void snapshots.then((result) => this.enqueueSnapshots(result, inputs, expiresAtMs));
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.waitUntilIdle();
  }

  private enqueueSnapshots(snapshots: RuleSnapshot[], inputs: ReportInput[], expiresAtMs: number) {
    const usableSnapshots = snapshots
      .filter(({ id }) => !this.queuedIds.has(id) && this.queuedIds.size < MAX_RULE_COUNT)
      .flatMap((snapshot) => applyReportInputs(snapshot, inputs) ?? []);
    for (const snapshot of usableSnapshots) {
      this.queuedIds.add(snapshot.id);
      this.queue.addItem({ snapshot, expiresAtMs }, () => this.queuedIds.delete(snapshot.id));
    }
    this.requestRemainingRules(inputs, usableSnapshots);
  }

  private requestRemainingRules(inputs: ReportInput[], queuedSnapshots: RuleSnapshot[]): void {
    const ruleIds = inputs.map(([ruleId]) => ruleId);
    this.dependencies.requestEvaluation(
      ruleIds.filter((ruleId) => !queuedSnapshots.some(({ id }) => id === ruleId)),
    );
  }
}
