export { getDeviceKey, hasSettings } from './device-actions';
export { getOutcomeFailure } from './write-failure';
