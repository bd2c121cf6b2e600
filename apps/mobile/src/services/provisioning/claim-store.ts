import type { ClaimStore } from '@sdc/provisioning';
import { z } from 'zod';
import type { SessionScope } from '../session/session-scope';
import { createStoredValue, type StoredValue } from '../storage/stored-value';

const claimsSchema = z.array(z.object({ deviceName: z.string(), nodeId: z.string() }));

export function createClaimStore(sessionScope: SessionScope): ClaimStore {
  let storedList: StoredValue<z.infer<typeof claimsSchema>> | null = null;

  sessionScope.addEffect(({ storage }) => {
    storedList = createStoredValue(storage, 'claims', claimsSchema);
    return () => {
      storedList = null;
    };
  });

  return {
    listClaims: async () => (await storedList?.loadValue()) ?? [],
    saveClaim: async (claim) => storedList?.updateValue((claims) => [...(claims ?? []), claim]),
    removeClaim: async (nodeId) =>
      storedList?.updateValue(
        (claims) => claims?.filter((claim) => claim.nodeId !== nodeId) ?? null,
      ),
  };
}
