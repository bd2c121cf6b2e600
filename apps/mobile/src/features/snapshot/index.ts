export { SnapshotGate } from './snapshot-gate';
export { SnapshotPlaceholder } from './snapshot-placeholder';
