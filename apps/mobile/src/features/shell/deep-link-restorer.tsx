import { router, useSegments, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import { useAuthState, useNodeStore } from '../../services';

const URL_SCHEME_PATTERN = /^[^:]+:\/*/;

/** After sign-in, opens the latest link: the one that started the app, or one received since. */
export function DeepLinkRestorer({ isNavigatorMounted }: { isNavigatorMounted: boolean }) {
  const isSignedIn = useAuthState().status === 'signedIn';
  const isSessionConfirmed = useNodeStore((state) => state.dataStatus === 'live');
  const href = useUnstableGlobalHref();
  const [rootSegment] = useSegments();
  const pendingHrefRef = useRef(rootSegment === '(app)' ? href : null);
  const wasBlockedRef = useRef(false);

  useEffect(() => {
    if (isSignedIn) return;
    // Fires only on a phone. The listener of expo-linking would also fire on a page's messages.
    const subscription = Linking.addEventListener('url', ({ url }) => {
      pendingHrefRef.current = url.replace(URL_SCHEME_PATTERN, '/');
      wasBlockedRef.current = true;
    });
    return () => subscription.remove();
  }, [isSignedIn]);

  // Page not found needs no session, so an unknown link has already opened.
  useEffect(() => {
    if (rootSegment === '+not-found') pendingHrefRef.current = null;
  }, [rootSegment, href]);

  useEffect(() => {
    const pendingHref = pendingHrefRef.current;
    if (!isNavigatorMounted || pendingHref === null) return;
    if (isSignedIn) {
      // A stored session may have expired, and the link must then outlast the next sign-in.
      if (!wasBlockedRef.current && !isSessionConfirmed) return;
      pendingHrefRef.current = null;
      if (wasBlockedRef.current && pendingHref !== '/') router.replace(pendingHref);
    } else {
      // For the initial route, Stack.Protected shows Sign in but does not update the URL.
      wasBlockedRef.current = true;
      router.replace('/sign-in');
    }
  }, [isNavigatorMounted, isSignedIn, isSessionConfirmed]);

  return null;
}
