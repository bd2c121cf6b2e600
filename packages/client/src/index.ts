export * from './apply-report';
export * from './event-socket';
export * from './node-events';
export * from './request-sender';
export * from './structural-sharing';
export * from './websocket-event-stream';
