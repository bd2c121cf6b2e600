import {
  pendingAssociationSchema,
  type PendingAssociation,
  type PendingAssociationStore,
} from '@sdc/provisioning';
import { z } from 'zod';
import type { SessionScope } from '../session/session-scope';
import { createStoredValue, type StoredValue } from '../storage/stored-value';

function excludeNode(associations: PendingAssociation[] | null, nodeId: string) {
  return associations?.filter((association) => association.nodeId !== nodeId) ?? [];
}

export function createAssociationStore(sessionScope: SessionScope): PendingAssociationStore {
  let storedList: StoredValue<PendingAssociation[]> | null = null;

  sessionScope.addEffect(({ storage }) => {
    storedList = createStoredValue(storage, 'associations', z.array(pendingAssociationSchema));
    return () => {
      storedList = null;
    };
  });

  return {
    listAssociations: async () => (await storedList?.loadValue()) ?? [],
    saveAssociation: async (association) =>
      storedList?.updateValue((list) => [...excludeNode(list, association.nodeId), association]),
    removeAssociation: async (nodeId) =>
      storedList?.updateValue((list) => excludeNode(list, nodeId)),
  };
}
