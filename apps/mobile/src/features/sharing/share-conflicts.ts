import type { NodeStoreState } from '../../services';
import type { NamedNode } from './share-format';

/**
 * Returns the nodes that `toEmail` already has or was offered, for which the server would refuse
 * the whole request. Returns none if that would leave no node, so that the server names the cause.
 */
export function listOmittedNodes(
  { nodesById, shareRequests }: Pick<NodeStoreState, 'nodesById' | 'shareRequests'>,
  nodes: readonly NamedNode[],
  toEmail: string,
): NamedNode[] {
  const offeredNodeIds = new Set(
    shareRequests.outgoing.flatMap((request) =>
      request.toEmail === toEmail ? request.nodeIds : [],
    ),
  );
  const conflictingNodes = nodes.filter(
    ({ id }) =>
      offeredNodeIds.has(id) || nodesById.get(id)?.shares.some(({ email }) => email === toEmail),
  );
  return conflictingNodes.length < nodes.length ? conflictingNodes : [];
}
