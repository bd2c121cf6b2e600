import { router } from 'expo-router';
import { t } from '../../../i18n';
import { useNodeStore } from '../../../services';
import { useDeviceAppearance } from '../../../ui';
import { getNodeHref } from '../../device-links';
import { Tile } from './tile';
import { useNodeStatus } from './use-node-status';

/** Keeps a node without devices reachable, so that it can be inspected or removed. */
export function EmptyNodeTile({ nodeId }: { nodeId: string }) {
  const name = useNodeStore((state) => state.nodesById.get(nodeId)?.name);
  const nodeStatus = useNodeStatus(nodeId);
  const { icon, ...palette } = useDeviceAppearance();
  if (name === undefined) return null;
  return (
    <Tile
      name={name}
      icon={icon}
      palette={palette}
      note={t('devices.tile.noDevices')}
      nodeStatus={nodeStatus}
      onPress={() => router.navigate(getNodeHref(nodeId))}
    />
  );
}
