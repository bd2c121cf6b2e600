import { ApiError } from '@sdc/contracts';
import type { NodeSynchronizer } from '../nodes/node-synchronizer';
import type { SharingService } from './sharing-service';

export function createSharingService(requireSynchronizer: () => NodeSynchronizer): SharingService {
  return {
    async createShareRequest(body) {
      const { api, processor } = requireSynchronizer();
      const shareRequest = await api.createShareRequest({ body });
      processor.processEvent({ type: 'shareRequest.updated', shareRequest });
      return shareRequest;
    },
    async decideShareRequest(id, decision) {
      const { api, processor } = requireSynchronizer();
      try {
        const shareRequest = await api[`${decision}ShareRequest`]({ params: { id } });
        processor.processEvent({ type: 'shareRequest.updated', shareRequest });
        return shareRequest;
      } catch (error) {
        if (error instanceof ApiError && error.code === 'share_request_closed') {
          processor.closeShareRequest(id);
        }
        throw error;
      }
    },
    async updateShare(params, body) {
      const { api, reloadNode } = requireSynchronizer();
      await api.updateShare({ params, body });
      await reloadNode(params.nodeId);
    },
    async removeShare(params) {
      const { api, reloadNode } = requireSynchronizer();
      await api.removeShare({ params });
      await reloadNode(params.nodeId);
    },
    async leaveNode(nodeId) {
      const { api, processor, userId } = requireSynchronizer();
      await api.removeShare({ params: { nodeId, userId } });
      processor.processEvent({ type: 'node.removed', nodeId });
    },
  };
}
