/** Rejection handler for background work whose failure a later attempt corrects. */
export function ignoreError(): undefined {
  return undefined;
}
