// Expo's push service does not deliver to browsers.
export { createUnavailablePushService as createPushService } from './unavailable-push-service';
