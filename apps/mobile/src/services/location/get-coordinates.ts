import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { waitForDelay } from '../promises';
import { LOCATION_TIMEOUT_MS, type Locator } from './locator';

export const getCoordinates: Locator = async () => {
  const { granted, status } = await requestForegroundPermissionsAsync();
  if (!granted) throw new Error(`Location permission is missing: status=${status}`);
  // expo-location has no timeout of its own.
  const position = await Promise.race([
    getCurrentPositionAsync({ accuracy: Accuracy.Low }),
    waitForDelay(LOCATION_TIMEOUT_MS),
  ]);
  if (!position) throw new Error(`No position: timeoutMs=${LOCATION_TIMEOUT_MS}`);
  return position.coords;
};
