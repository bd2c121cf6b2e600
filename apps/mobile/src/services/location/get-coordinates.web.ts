import { LOCATION_TIMEOUT_MS, type Locator } from './locator';

export const getCoordinates: Locator = () =>
  new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(coords),
      ({ code }) => reject(new Error(`No position: code=${code}`)),
      { timeout: LOCATION_TIMEOUT_MS },
    );
  });
