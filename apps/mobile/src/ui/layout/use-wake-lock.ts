import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useId, useState } from 'react';
import { AppState } from 'react-native';

/** A browser releases the lock of a hidden page, so each return requests it under a new tag. */
export function useWakeLock(): void {
  const [activationCount, setActivationCount] = useState(0);
  // A browser may refuse the wake lock, and then has none to release.
  useKeepAwake(`${useId()}-${activationCount}`, { suppressDeactivateWarnings: true });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setActivationCount((count) => count + 1);
    });
    return () => subscription.remove();
  }, []);
}
