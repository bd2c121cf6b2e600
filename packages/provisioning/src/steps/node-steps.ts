import type { Node } from '@sdc/contracts';
import type { PendingAssociation } from '../machine/pending-association';
import { requireValue } from '../require-value';
import { BACKGROUND_POLL_INTERVAL_MS, pollUntil, throwIfAborted } from '../timing';
import { isAssociationConfirmed, registerAssociation } from './association-steps';
import { isServerUnreachable } from './server-access';
import type { StepScope } from './step-scope';

/** The connection from before a reset keeps a node online until the server notices its silence. */
export async function fetchNode(
  { backend }: StepScope,
  { nodeId, associationId }: PendingAssociation,
): Promise<Node> {
  const node = await backend.getNode({ params: { nodeId } });
  if (!node.online) return node;
  const id = requireValue(associationId, 'associationId');
  const { hasNodeConnected = true } = await backend.getAssociation({ params: { id } });
  return { ...node, online: hasNodeConnected };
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

/** Outlasts server outages. Rejects if the association is refused or the node is removed. */
export async function waitForOnlineNode(scope: StepScope, pendingAssociation: PendingAssociation) {
  let association = pendingAssociation;
  async function isNodeOnline() {
    try {
      const result = await fetchWifiResult(scope, association);
      association = result.association;
      return result.isWifiConnected;
    } catch (error) {
      if (isServerUnreachable(error)) return false;
      throw error;
    }
  }
  await pollUntil(isNodeOnline, scope.signal, BACKGROUND_POLL_INTERVAL_MS);
  return { association, node: await fetchNode(scope, association) };
}

/**
 * A signature adds the node before it joins Wi-Fi, so it would remain after a cancellation. A node
 * that has reported its config or has been shared is kept, because removal deletes its data.
 */
export async function removeUnusedNode(scope: StepScope, association: PendingAssociation) {
  const { backend, connector, target, signal } = scope;
  if (association.method !== 'challenge' || connector.blocksServerAccess(target.transport)) return;
  const { id, devices, services, secondaryUserIds } = await fetchNode(scope, association);
  throwIfAborted(signal);
  if (devices.length + services.length + secondaryUserIds.length > 0) return;
  await backend.removeNode({ params: { nodeId: id } });
}
