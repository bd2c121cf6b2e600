import type { Node } from '@sdc/contracts';
import type { PendingAssociation } from '../machine/pending-association';
import { isAssociationConfirmed, registerAssociation } from './association-steps';
import type { StepScope } from './step-scope';

export function fetchNode({ backend }: StepScope, { nodeId }: PendingAssociation): Promise<Node> {
  return backend.getNode({ params: { nodeId } });
}

/** Asks the server whether credentials took effect although the device never reported it. */
export async function fetchWifiResult(
  scope: StepScope,
  pendingAssociation: PendingAssociation,
): Promise<{ association: PendingAssociation; isWifiConnected: boolean }> {
  const association = await registerAssociation(scope, pendingAssociation);
  const isWifiConnected =
    (await isAssociationConfirmed(scope, association)) &&
    (await fetchNode(scope, association)).online;
  return { association, isWifiConnected };
}
