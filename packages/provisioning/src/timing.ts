import type { DeviceEndpoint } from './device-connector';

export const TIMEOUTS_MS = {
  connect: 20_000,
  /** Includes the user's answer to a browser's chooser or to a phone's hotspot prompt. */
  promptedConnect: 60_000,
  disconnect: 5_000,
  deviceRequest: 10_000,
  /** A blocking Wi-Fi scan, or a claim request that generates a CSR. */
  slowDeviceRequest: 30_000,
  challengePrefetch: 5_000,
  /** From leaving a device's hotspot until the phone is back on its own network. */
  networkSwitch: 20_000,
  wifiApply: 60_000,
  association: 30_000,
  onlineConfirmation: 90_000,
  nodeRemoval: 3_000,
} as const;

export const POLL_INTERVAL_MS = 1_000;
/** After an attempt has ended, for a node that may still come online. */
export const BACKGROUND_POLL_INTERVAL_MS = 5_000;

export function getRequestTimeoutMs(endpoint: DeviceEndpoint): number {
  return endpoint === 'prov-scan' || endpoint === 'rmaker_claim'
    ? TIMEOUTS_MS.slowDeviceRequest
    : TIMEOUTS_MS.deviceRequest;
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error(`Operation was aborted: reason=${String(signal.reason)}`);
}

export async function raceWithTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  createError: () => Error = () => new Error(`Operation timed out: timeoutMs=${timeoutMs}`),
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(createError()), timeoutMs);
  });
  try {
    return await Promise.race([operation, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Calls `checkCondition` at once and then every `intervalMs`. Rejects once `signal` aborts. */
export async function pollUntil(
  checkCondition: () => Promise<boolean>,
  signal: AbortSignal,
  intervalMs = POLL_INTERVAL_MS,
): Promise<void> {
  while (!(await checkCondition())) {
    await new Promise<void>((resolve) => setTimeout(resolve, intervalMs));
    throwIfAborted(signal);
  }
}
