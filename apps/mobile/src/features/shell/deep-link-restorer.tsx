import { router, useSegments, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useAuthState } from '../../services';

/** After sign-in, opens the protected link with which the app was started. */
export function DeepLinkRestorer({ isNavigatorMounted }: { isNavigatorMounted: boolean }) {
  const isSignedIn = useAuthState().status === 'signedIn';
  const href = useUnstableGlobalHref();
  const isProtected = useSegments()[0] === '(app)';
  const launchHrefRef = useRef(isProtected ? href : null);
  const wasRedirectedRef = useRef(false);

  useEffect(() => {
    const launchHref = launchHrefRef.current;
    if (!isNavigatorMounted || launchHref === null) return;
    if (isSignedIn) {
      launchHrefRef.current = null;
      if (wasRedirectedRef.current && launchHref !== '/') router.replace(launchHref);
    } else {
      // For the initial route, Stack.Protected shows Sign in but does not update the URL.
      wasRedirectedRef.current = true;
      router.replace('/sign-in');
    }
  }, [isNavigatorMounted, isSignedIn]);

  return null;
}
