// Only interfaces, selectors and hooks are exported here, so importing them loads no native module.
export type * from './activity/activity-service';
export type * from './analytics/analytics';
export type * from './auth/auth-service';
export type * from './files/file-service';
export type * from './history/history-service';
export * from './nodes/node-selectors';
export type * from './nodes/node-store';
export type * from './notifications/notification-service';
export type * from './permissions/permission';
export { applyNodeSettings } from './provisioning/configure-node';
export * from './provisioning/provisioning-dependencies';
export type * from './provisioning/search-prefix-store';
export type * from './provisioning/wifi-credential-store';
export type * from './push/push-service';
export * from './server/server-service';
export * from './service-hooks';
export * from './services';
export type * from './sharing/sharing-service';
