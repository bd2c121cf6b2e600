export interface KeyedDebouncer {
  /** Resolves with true after the delay, or with false once a later call for `key` replaces it. */
  waitForDelay: (key: string) => Promise<boolean>;
  /** Ends every delay now, with true. */
  flushDelays: () => void;
  /** Ends every delay now, with false. */
  cancelDelays: () => void;
}

export function createKeyedDebouncer(delayMs: number): KeyedDebouncer {
  const finishersByKey = new Map<string, (hasElapsed: boolean) => void>();
  return {
    waitForDelay: (key) =>
      new Promise((resolve) => {
        finishersByKey.get(key)?.(false);
        const timer = setTimeout(() => finishDelay(true), delayMs);
        function finishDelay(hasElapsed: boolean) {
          clearTimeout(timer);
          finishersByKey.delete(key);
          resolve(hasElapsed);
        }
        finishersByKey.set(key, finishDelay);
      }),
    flushDelays: () => finishersByKey.forEach((finishDelay) => finishDelay(true)),
    cancelDelays: () => finishersByKey.forEach((finishDelay) => finishDelay(false)),
  };
}
