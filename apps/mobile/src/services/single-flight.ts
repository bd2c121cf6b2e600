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
