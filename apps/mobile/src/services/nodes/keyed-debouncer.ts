interface KeyedDebouncer {
  /** Resolves with true after the delay, or with false once a later call for `key` replaces it. */
  waitForDelay: (key: string) => Promise<boolean>;
  /** Ends every delay now, with true, in the order of the calls. */
  flushDelays: () => void;
  /** Ends every delay now, with false. */
  cancelDelays: () => void;
}

export function createKeyedDebouncer(delayMs: number): KeyedDebouncer {
  const resolversByKey = new Map<string, (hasElapsed: boolean) => void>();
  return {
    waitForDelay: (key) =>
      new Promise((resolve) => {
        resolversByKey.get(key)?.(false);
        const timer = setTimeout(() => finishDelay(true), delayMs);
        function finishDelay(hasElapsed: boolean) {
          clearTimeout(timer);
          resolversByKey.delete(key);
          resolve(hasElapsed);
        }
        resolversByKey.set(key, finishDelay);
      }),
    flushDelays: () => resolversByKey.forEach((finishDelay) => finishDelay(true)),
    cancelDelays: () => resolversByKey.forEach((finishDelay) => finishDelay(false)),
  };
}
