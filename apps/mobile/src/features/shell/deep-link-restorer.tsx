import { router, useSegments, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useAuthState } from '../../services';

/** After sign-in, opens the protected link that `Stack.Protected` redirected away from. */
export function DeepLinkRestorer() {
  const { status } = useAuthState();
  const href = useUnstableGlobalHref();
  const isProtected = useSegments()[0] === '(app)';
  const requestedHrefRef = useRef<string | null>(null);
  const previousStatusRef = useRef(status);
  const hasSignedInRef = useRef(false);

  useEffect(() => {
    // The screen that is open at sign-out must not reopen for the next account.
    if (hasSignedInRef.current) return;
    if (status === 'signedIn') {
      hasSignedInRef.current = true;
      const wasRedirected = previousStatusRef.current === 'signedOut';
      if (wasRedirected && requestedHrefRef.current) router.replace(requestedHrefRef.current);
    } else if (isProtected && href !== '/') {
      requestedHrefRef.current = href;
    }
    previousStatusRef.current = status;
  }, [status, href, isProtected]);

  return null;
}
