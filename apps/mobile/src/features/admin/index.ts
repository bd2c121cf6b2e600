export { useAdminCommand, useAdminQuery, useIsAdmin } from './admin-queries';
export { AdminRow } from './admin-row';
export { AdminScreen } from './admin-screen';
export { FirstRunScreen } from './first-run-screen';
export { FleetNodeScreen } from './fleet/fleet-node-screen';
