export const LOCATION_TIMEOUT_MS = 20_000;

/** Asks for the permission if needed. Rejects if it is denied or there is no position in time. */
export type Locator = () => Promise<{ latitude: number; longitude: number }>;
