export { MaintenanceSection } from './maintenance-section';
export { TimeZoneDialog } from './time-zone-dialog';
export { describeNodeTimeZone, formatZoneName } from './time-zone-options';
export { TimeZoneSection } from './time-zone-section';
