import { AppState } from 'react-native';

/** Starts in the foreground without listeners, and returns the function that changes the state. */
export function mockAppState() {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return function changeAppState(appState) {
    AppState.currentState = appState;
    for (const listener of [...listeners]) listener(appState);
  };
}
