export { MaintenanceSection } from './maintenance-section';
export { describeNodeTimeZone } from './time-zone-options';
export { TimeZoneSection } from './time-zone-section';
