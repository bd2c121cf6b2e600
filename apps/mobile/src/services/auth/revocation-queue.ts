import { createServerClient } from '@sdc/client';
import { z } from 'zod';
import { isSessionRevokedError } from '../gateway/access-token-provider';
import { isRetryTrigger, type AppPlatform } from '../platform/app-platform';
import { createSingleFlight, ignoreError } from '../promises';
import { createStoredValue } from '../storage/stored-value';

export const REVOCATION_RETRY_INTERVAL_MS = 10_000;
/** Keeps the list under the 2 KB that some secure storages allow for one value. */
const MAX_REVOCATION_COUNT = 8;

export const sessionCredentialSchema = z.object({
  serverUrl: z.string(),
  /** Absent in a browser, where the cookie holds it. */
  refreshToken: z.string().optional(),
});
type SessionCredential = z.infer<typeof sessionCredentialSchema>;

/** Sessions that the user ended but whose revocation the server has not confirmed. */
interface RevocationQueue {
  /** Resolves once `credential` is stored, without waiting for the server. */
  enqueueRevocation: (credential: SessionCredential) => Promise<void>;
  processRevocations: () => Promise<void>;
  /** Runs a request that sets a new cookie, which a queued revocation must never use. */
  replaceCookie: <Result>(sendRequest: () => Promise<Result>) => Promise<Result>;
}

export function createRevocationQueue(platform: AppPlatform): RevocationQueue {
  const { fetch } = platform;
  const storedQueue = createStoredValue(
    platform.secureStorage ?? platform.storage,
    'pending-revocations',
    z.array(sessionCredentialSchema),
  );
  let isReplacingCookie = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function revokeSession({ serverUrl, refreshToken }: SessionCredential) {
    try {
      const { accessToken } = await createServerClient({ fetch, serverUrl }).refreshAccessToken({
        body: { refreshToken },
      });
      await createServerClient({ fetch, serverUrl, accessToken }).signOut();
    } catch (error) {
      if (!isSessionRevokedError(error)) throw error;
    }
    await storedQueue.updateValue((queue) => {
      const remainingEntries = queue?.filter((entry) => entry.refreshToken !== refreshToken) ?? [];
      return remainingEntries.length === 0 ? null : remainingEntries;
    });
  }

  const processRevocations = createSingleFlight(async () => {
    clearTimeout(retryTimer);
    const queue = isReplacingCookie ? null : await storedQueue.loadValue();
    await Promise.all(queue?.map((entry) => revokeSession(entry).catch(ignoreError)) ?? []);
    if ((await storedQueue.loadValue()) !== null) {
      retryTimer = setTimeout(() => void processRevocations(), REVOCATION_RETRY_INTERVAL_MS);
    }
  });

  platform.subscribeToLifecycle((event) => {
    if (isRetryTrigger(event)) void processRevocations();
  });

  return {
    processRevocations,
    async enqueueRevocation({ serverUrl, refreshToken }) {
      await storedQueue.updateValue((queue) =>
        [...(queue ?? []), { serverUrl, refreshToken }].slice(-MAX_REVOCATION_COUNT),
      );
      void processRevocations();
    },
    async replaceCookie(sendRequest) {
      await processRevocations();
      isReplacingCookie = true;
      try {
        const result = await sendRequest();
        await storedQueue.saveValue(null);
        return result;
      } finally {
        isReplacingCookie = false;
      }
    },
  };
}
