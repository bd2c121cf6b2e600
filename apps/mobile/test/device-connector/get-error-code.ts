/** Advances the fake timers by `elapsedMs`, and returns the code with which `promise` rejected. */
export async function getErrorCode(promise, elapsedMs = 0) {
  let outcome = 'pending';
  promise.then(
    () => (outcome = 'resolved'),
    (error) => (outcome = error.code ?? error),
  );
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return outcome;
}
