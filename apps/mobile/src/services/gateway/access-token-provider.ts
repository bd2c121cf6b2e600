import type { AccessTokenProvider } from '@sdc/client';
import { ApiError } from '@sdc/contracts';
import { createSingleFlight } from '../promises';

/** Below the server's 30 minutes, so that a request rarely carries an expired token. */
export const ACCESS_TOKEN_MAX_AGE_MS = 25 * 60 * 1000;

interface AccessTokenProviderOptions {
  initialAccessToken: string | null;
  requestAccessToken: () => Promise<{ accessToken: string }>;
  onSessionRevoked: () => void;
}

/** Only the server's own refusal counts: a timeout, a 5xx or a proxy's 401 proves nothing. */
export function isSessionRevokedError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'unauthenticated';
}

export function createAccessTokenProvider({
  initialAccessToken,
  requestAccessToken,
  onSessionRevoked,
}: AccessTokenProviderOptions): AccessTokenProvider {
  let currentToken = initialAccessToken;
  let receivedAtMs = Date.now();

  const refreshAccessToken = createSingleFlight(async () => {
    try {
      currentToken = (await requestAccessToken()).accessToken;
      receivedAtMs = Date.now();
      return currentToken;
    } catch (error) {
      if (isSessionRevokedError(error)) onSessionRevoked();
      throw error;
    }
  });

  return {
    getAccessToken: () =>
      currentToken !== null && Date.now() - receivedAtMs < ACCESS_TOKEN_MAX_AGE_MS
        ? Promise.resolve(currentToken)
        : refreshAccessToken(),
    invalidateAccessToken(accessToken) {
      if (currentToken === accessToken) currentToken = null;
    },
  };
}
