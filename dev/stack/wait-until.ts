import { setTimeout as waitForDelay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Polls `getValue` until it returns a value other than `false` or `undefined`. */
export async function waitUntil<Value>(
  condition: string,
  timeoutMs: number,
  getValue: () => Promise<Value | false | undefined>,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  do {
    const value = await getValue();
    if (value !== false && value !== undefined) return value;
    await waitForDelay(POLL_INTERVAL_MS);
  } while (Date.now() < deadline);
  throw new Error(`Timed out waiting until ${condition}: timeoutMs=${timeoutMs}`);
}
