// What a browser loads after the first screen. It is one chunk, because Metro would move every module
// that two chunks share into the first load. A module is evaluated at its first use.
export { openSecureSession, resumePendingAssociations } from '@sdc/provisioning';
export * as activity from '../features/activity';
export * as admin from '../features/admin';
export * as apiTokens from '../features/api-tokens';
export * as automations from '../features/automations';
export * as batch from '../features/batch';
export * as channels from '../features/channels';
export * as connector from '../features/connector';
export * as devices from '../features/devices';
export * as firmware from '../features/firmware';
export * as nodes from '../features/nodes';
export * as notifications from '../features/notifications';
export * as provisioning from '../features/provisioning';
export * as rules from '../features/rules';
export * as scenes from '../features/scenes';
export * as schedules from '../features/schedules';
export * as settings from '../features/settings';
export * as sharing from '../features/sharing';
