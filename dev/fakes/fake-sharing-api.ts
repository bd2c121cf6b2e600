import { newShareRequestSchema, type ShareRequest } from '@sdc/contracts';
import type { NodeApi } from '@sdc/mobile/src/services/gateway/server-gateway';
import type { FakeAccount } from './fake-account';
import { createApiError } from './fake-request';
import { buildOutgoingRequest } from './feed-builders';
import { OWNER } from './sample-users';

type SharingApi = Pick<NodeApi, Extract<keyof NodeApi, `${string}Share${string}`>>;

/** Every other address at example.com counts as a registered user. */
export function createFakeSharingApi(account: FakeAccount): SharingApi {
  const { runRequest } = account;

  function closeRequest(requestId: string, status: ShareRequest['status']) {
    return runRequest(() => {
      const request = account.requestsById.get(requestId);
      if (request === undefined) {
        throw createApiError('share_request_closed', 'This request is no longer available');
      }
      for (const node of account.offeredNodes) {
        if (status === 'accepted' && request.nodeIds.includes(node.id)) account.addNode(node);
      }
      return account.saveShareRequest({ ...request, status });
    });
  }

  return {
    createShareRequest: ({ body }) =>
      runRequest(() => {
        const fields = newShareRequestSchema.parse(body);
        if (!fields.toEmail.endsWith('@example.com') || fields.toEmail === OWNER.email) {
          throw createApiError('user_not_found', 'No user with this e-mail');
        }
        const nodes = fields.nodeIds.map((nodeId) => account.getNode(nodeId));
        return account.saveShareRequest(buildOutgoingRequest(nodes, fields));
      }),
    acceptShareRequest: ({ params }) => closeRequest(params.id, 'accepted'),
    declineShareRequest: ({ params }) => closeRequest(params.id, 'declined'),
    cancelShareRequest: ({ params }) => closeRequest(params.id, 'cancelled'),
    updateShare: ({ params: { nodeId, userId }, body }) =>
      runRequest(() => {
        const { shares } = account.getNode(nodeId);
        const share = shares.find((candidate) => candidate.userId === userId);
        if (share === undefined) throw createApiError('forbidden', 'This share no longer exists');
        const updatedShare = { ...share, ...body };
        account.updateNode(nodeId, { shares: shares.with(shares.indexOf(share), updatedShare) });
        return updatedShare;
      }),
    removeShare: ({ params: { nodeId, userId } }) =>
      runRequest(() => {
        const shares = account.getNode(nodeId).shares.filter((share) => share.userId !== userId);
        const secondaryUserIds = shares.map((share) => share.userId);
        if (userId === OWNER.id) account.removeNode(nodeId);
        else account.updateNode(nodeId, { shares, secondaryUserIds });
      }),
  };
}
