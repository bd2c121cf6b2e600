import type { ClaimStore, PendingAssociationStore } from '@sdc/provisioning';
// This runs at the app's start, where the package's index would also build the state machine.
import { pendingAssociationSchema } from '@sdc/provisioning/machine/pending-association';
import { z } from 'zod';
import type { SessionScope } from '../session/session-scope';
import { createStoredValue, type StoredValue } from '../storage/stored-value';

const claimSchema = z.object({ deviceName: z.string(), nodeId: z.string() });

/** Stores at most one record per `nodeId` under `key`, in the storage of the signed-in account. */
function createRecordStore<NodeRecord extends { nodeId: string }>(
  sessionScope: SessionScope,
  key: string,
  recordSchema: z.ZodType<NodeRecord>,
) {
  let storedList: StoredValue<NodeRecord[]> | null = null;
  sessionScope.addEffect(({ storage }) => {
    storedList = createStoredValue(storage, key, z.array(recordSchema));
    return () => {
      storedList = null;
    };
  });

  const excludeNode = (records: NodeRecord[] | null, nodeId: string) =>
    records?.filter((record) => record.nodeId !== nodeId) ?? [];

  return {
    listRecords: async () => (await storedList?.loadValue()) ?? [],
    saveRecord: async (record: NodeRecord) =>
      storedList?.updateValue((records) => [...excludeNode(records, record.nodeId), record]),
    removeRecord: async (nodeId: string) =>
      storedList?.updateValue((records) => excludeNode(records, nodeId)),
  };
}

export function createAssociationStore(sessionScope: SessionScope): PendingAssociationStore {
  const store = createRecordStore(sessionScope, 'associations', pendingAssociationSchema);
  return {
    listAssociations: store.listRecords,
    saveAssociation: store.saveRecord,
    removeAssociation: store.removeRecord,
  };
}

export function createClaimStore(sessionScope: SessionScope): ClaimStore {
  const store = createRecordStore(sessionScope, 'claims', claimSchema);
  return {
    listClaims: store.listRecords,
    saveClaim: store.saveRecord,
    removeClaim: store.removeRecord,
  };
}
