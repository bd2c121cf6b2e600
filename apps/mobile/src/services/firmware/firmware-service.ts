import type { FirmwareUpdate, FirmwareUpdateChanges, ServerEvent } from '@sdc/contracts';
import type { NodeApi } from '../gateway/server-gateway';
import type { Subscribe } from '../observable';

type UpdateAddress = Pick<FirmwareUpdate, 'nodeId' | 'id'>;

export type FirmwareService = ReturnType<typeof createFirmwareService>;

/** The updates of the user's own nodes. Requests reject with `ApiError`. */
export function createFirmwareService(
  getApi: () => NodeApi,
  subscribeToEvents: Subscribe<ServerEvent>,
) {
  return {
    /** Lists the current update of one node or, without `nodeId`, of each. */
    async listUpdates(nodeId?: string) {
      if (nodeId === undefined) return (await getApi().listFirmwareUpdates()).updates;
      const { update } = await getApi().getNodeFirmware({ params: { nodeId } });
      return update ? [update] : [];
    },
    changeUpdate: async ({ nodeId, id }: UpdateAddress, body: FirmwareUpdateChanges) =>
      getApi().changeFirmwareUpdate({ params: { nodeId, id }, body }),
    retryUpdate: async ({ nodeId, id }: UpdateAddress) =>
      getApi().retryFirmwareUpdate({ params: { nodeId, id } }),
    /** A snapshot holds no updates, and a node's presence decides why its update waits. */
    subscribeToChanges: (nodeId: string | undefined, onChange: () => void) =>
      subscribeToEvents((event) => {
        const isWatched = (changedNodeId: string) => (nodeId ?? changedNodeId) === changedNodeId;
        if (
          event.type === 'snapshot' ||
          (event.type === 'firmware.changed' && isWatched(event.nodeId)) ||
          (event.type === 'node.updated' && isWatched(event.node.id))
        ) {
          onChange();
        }
      }),
  };
}
