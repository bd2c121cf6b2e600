export { NodeGuard, NodePlaceholder, NodePlaceholderScreen } from './node-guard';
export { SnapshotGate, SnapshotPlaceholder } from './snapshot-gate';
