import type { RuleInput } from '../core/evaluation';
import type { RuleSnapshot } from './snapshots.repository';

/** Beyond these limits, the engine's queue and its larger batches are more efficient. */
const MAX_RULE_COUNT = 20;
const MAX_CONCURRENT_GROUP_COUNT = 4;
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
  private readonly evaluations = new Set<Promise<void>>();

  constructor(private readonly dependencies: PrefetcherDependencies) {}

  /** Returns the function that has the rules evaluated, for the inputs of a successful commit. */
  prefetchRules(ruleIds: string[]): (inputs: ReportInput[]) => void {
    const { listSnapshots, requestEvaluation } = this.dependencies;
    const isBusy = this.evaluations.size >= MAX_CONCURRENT_GROUP_COUNT;
    if (ruleIds.length === 0 || ruleIds.length > MAX_RULE_COUNT || isBusy) {
      return (inputs) => requestEvaluation(inputs.map(([ruleId]) => ruleId));
    }
    const expiresAtMs = performance.now() + MAX_SNAPSHOT_AGE_MS;
    // After a failure, the queue reads again and logs its own.
    const snapshots = listSnapshots([...new Set(ruleIds)]).catch(() => []);
    return (inputs) => {
      const evaluation = snapshots
        .then((result) => this.evaluateRules(performance.now() < expiresAtMs ? result : [], inputs))
        .finally(() => this.evaluations.delete(evaluation));
      this.evaluations.add(evaluation);
    };
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.evaluations);
  }

  private evaluateRules(prefetchedSnapshots: RuleSnapshot[], inputs: ReportInput[]) {
    const { evaluateSnapshots, requestEvaluation } = this.dependencies;
    const snapshots = prefetchedSnapshots.flatMap((item) => applyReportInputs(item, inputs) ?? []);
    const ruleIds = inputs.map(([ruleId]) => ruleId);
    requestEvaluation(ruleIds.filter((ruleId) => !snapshots.some(({ id }) => id === ruleId)));
    return evaluateSnapshots(snapshots);
  }
}
