// The HTTP interface of the simulator, shared with its web page and with the app's dev entry.

export const SIMULATOR_PATH = '/simulator';
export const SAMPLE_IMAGE_PATH = `${SIMULATOR_PATH}/firmware`;
export const MAX_NEW_BOARD_COUNT = 50;

/**
 * A board's refusal is part of a 200 response, not an HTTP error: it belongs to the simulated
 * radio, and a browser would log an error status to its console.
 */
export interface RadioResponses {
  search: { deviceNames: string[] };
  /** The client chooses `connectionId`, so that it can also disconnect while this is pending. */
  connect: { isOpen: boolean };
  /** `data` is base64, or null if the link has closed. */
  request: { data: string | null };
  /** Stays pending while the link is open. The link closes if the client goes away. */
  hold: { isOpen: false };
  disconnect: { isOpen: false };
}
