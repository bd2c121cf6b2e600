import { router, useSegments, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useAuthState, useNodeStore } from '../../services';

/** After sign-in, opens the protected link with which the app was started. */
export function DeepLinkRestorer({ isNavigatorMounted }: { isNavigatorMounted: boolean }) {
  const isSignedIn = useAuthState().status === 'signedIn';
  const isSessionConfirmed = useNodeStore((state) => state.dataStatus === 'live');
  const href = useUnstableGlobalHref();
  const isProtected = useSegments()[0] === '(app)';
  const launchHrefRef = useRef(isProtected ? href : null);
  const wasRedirectedRef = useRef(false);

  useEffect(() => {
    const launchHref = launchHrefRef.current;
    if (!isNavigatorMounted || launchHref === null) return;
    if (isSignedIn) {
      // A stored session may have expired, and the link must then outlast the next sign-in.
      if (!wasRedirectedRef.current && !isSessionConfirmed) return;
      launchHrefRef.current = null;
      if (wasRedirectedRef.current && launchHref !== '/') router.replace(launchHref);
    } else {
      // For the initial route, Stack.Protected shows Sign in but does not update the URL.
      wasRedirectedRef.current = true;
      router.replace('/sign-in');
    }
  }, [isNavigatorMounted, isSignedIn, isSessionConfirmed]);

  return null;
}
