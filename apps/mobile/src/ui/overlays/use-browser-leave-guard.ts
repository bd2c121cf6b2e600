import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/**
 * Guards against the exits that the router cannot prevent: a reload, a closed tab and the browser's
 * Back button. For Back, `onBlock` receives the function that completes the navigation.
 */
export function useBrowserLeaveGuard(
  isActive: boolean,
  onBlock: (completeNavigation: () => void) => void,
): void {
  const blockTraversal = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    const { key } = event.destination;
    onBlock(() => window.navigation.traverseTo(key));
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isActive) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    // Older versions of Safari and Firefox lack the Navigation API.
    if ('navigation' in window) {
      window.navigation.addEventListener('navigate', (event) => blockTraversal(event), { signal });
    }
    return () => controller.abort();
  }, [isActive]);
}
