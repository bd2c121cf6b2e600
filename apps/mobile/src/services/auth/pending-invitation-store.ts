import { INVITATION_LIFETIME_MS } from '@sdc/contracts';
import { z } from 'zod';
import { ignoreError } from '../promises';
import { createStoredValue, type KeyValueStorage } from '../storage/stored-value';

const recordSchema = z.object({ token: z.string(), serverUrl: z.string(), savedAtMs: z.number() });

export type PendingInvitationStore = ReturnType<typeof createPendingInvitationStore>;

/**
 * The invitation that was opened without a session. It is stored because the system may end the
 * app, or reload its tab, during the sign-up.
 */
export function createPendingInvitationStore(
  storage: KeyValueStorage,
  getServerUrl: () => string | null,
) {
  const storedRecord = createStoredValue(storage, 'pending-invitation', recordSchema);
  return {
    saveToken(token: string | null): void {
      const serverUrl = getServerUrl();
      const record =
        token !== null && serverUrl !== null ? { token, serverUrl, savedAtMs: Date.now() } : null;
      storedRecord.saveValue(record).catch(ignoreError);
    },
    /** Never returns the token of a server other than the selected one. */
    async loadToken(): Promise<string | undefined> {
      const record = await storedRecord.loadValue();
      if (record?.serverUrl !== getServerUrl()) return undefined;
      return Date.now() - record.savedAtMs < INVITATION_LIFETIME_MS ? record.token : undefined;
    },
  };
}
