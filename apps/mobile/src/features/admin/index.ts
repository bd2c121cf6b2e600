export { useAdminCommand, useAdminQuery, useIsAdmin } from './admin-queries';
export { AdminRow } from './admin-row';
export { AdminScreen } from './admin-screen';
export { NewRolloutScreen, UpdateFirmwareRow } from './firmware/new-rollout-screen';
export { RolloutScreen } from './firmware/rollout-screen';
export { FirstRunScreen } from './first-run-screen';
export { FleetNodeScreen } from './fleet/fleet-node-screen';
