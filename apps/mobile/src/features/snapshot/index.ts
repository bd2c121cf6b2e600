export { SnapshotGate } from './snapshot-gate';
