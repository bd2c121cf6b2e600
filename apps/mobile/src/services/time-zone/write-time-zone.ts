import { applyTimeZone } from '@sdc/contracts';
import type { NodeStore, WriteOutcome } from '../nodes/node-store';
import { NOT_CONFIRMED } from '../nodes/write-tracker';

/** Sets the node's clock to the IANA zone `timeZone`. */
export async function writeTimeZone(
  nodeStore: NodeStore,
  nodeId: string,
  timeZone: string,
): Promise<WriteOutcome> {
  const outcome = await applyTimeZone(timeZone, Date.now(), {
    getNode: () => nodeStore.state.getState().nodesById.get(nodeId),
    writeValue: ({ value, ...address }) => nodeStore.writeParam(address, value, { isSilent: true }),
  });
  return outcome ?? NOT_CONFIRMED;
}
