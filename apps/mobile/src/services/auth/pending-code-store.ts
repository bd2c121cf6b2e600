import { CODE_LIFETIME_MS } from '@sdc/contracts';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../observable';
import { ignoreError } from '../promises';
import type { SessionScope } from '../session/session-scope';
import { createStoredValue, type KeyValueStorage } from '../storage/stored-value';

const codeRequestSchema = z.object({
  flow: z.enum(['signUp', 'reset']),
  serverUrl: z.string().nullable(),
  email: z.string(),
  sentAtMs: z.number(),
});
type CodeRequest = z.infer<typeof codeRequestSchema>;

interface PendingCode extends CodeRequest {
  /** True if the code was requested before the app was last started. */
  isRestored: boolean;
}

/**
 * The e-mailed code that the user is about to enter. It is stored because the system may end the
 * app, or reload its tab, while the mail app is open. The password is never stored.
 */
export interface PendingCodeStore {
  state: ReadonlyStore<{ pendingCode: PendingCode | null }>;
  setPendingCode: (request: CodeRequest | null) => void;
}

export function createPendingCodeStore(
  storage: KeyValueStorage,
  sessionScope: SessionScope,
): PendingCodeStore {
  const storedRequest = createStoredValue(storage, 'pending-code', codeRequestSchema);
  const state = createStore<{ pendingCode: PendingCode | null }>(() => ({ pendingCode: null }));

  function setPendingCode(request: CodeRequest | null) {
    state.setState({ pendingCode: request && { ...request, isRestored: false } });
    storedRequest.saveValue(request).catch(ignoreError);
  }

  void storedRequest.loadValue().then((request) => {
    if (request === null) return;
    if (Date.now() - request.sentAtMs >= CODE_LIFETIME_MS) setPendingCode(null);
    else state.setState({ pendingCode: { ...request, isRestored: true } });
  });
  sessionScope.addEffect(() => {
    if (state.getState().pendingCode !== null) setPendingCode(null);
    return () => undefined;
  });
  return { state, setPendingCode };
}
