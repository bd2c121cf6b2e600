import { useShallow } from 'zustand/react/shallow';
import { useNodeStore } from '../../services';
import { DeviceDisc } from '../../ui';

/** The disc of a node's first device. A report does not re-render it. */
export function NodeDisc({ nodeId = '' }: { nodeId: string | undefined }) {
  const appearanceSource = useNodeStore(
    useShallow(({ nodesById }) => {
      const device = nodesById.get(nodeId)?.devices[0];
      return device && { kind: device.kind, icon: device.icon };
    }),
  );
  return <DeviceDisc device={appearanceSource} />;
}
