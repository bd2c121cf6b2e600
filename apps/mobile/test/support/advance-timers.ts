import { act } from '@testing-library/react-native';

/** Advances the fake timers and flushes the promises and renders that result. */
export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
