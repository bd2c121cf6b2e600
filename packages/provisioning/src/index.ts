export * from './device-connector';
export type * from './machine/dependencies';
export * from './machine/pending-association';
export * from './protocol/capabilities';
export * from './provisioning-error';
export * from './qr-payload';
export * from './security/open-secure-session';
