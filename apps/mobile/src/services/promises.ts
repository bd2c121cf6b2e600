/** Returns a function whose concurrent calls share one run of `operation`. */
export function createSingleFlight<Result>(
  operation: () => Promise<Result>,
): () => Promise<Result> {
  let pendingResult: Promise<Result> | null = null;
  return () =>
    (pendingResult ??= operation().finally(() => {
      pendingResult = null;
    }));
}

/** Rejection handler for background work whose failure a later attempt corrects. */
export function ignoreError(): undefined {
  return undefined;
}

export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}
