import { t } from '../../../i18n';
import { findByName, useNodeStore } from '../../../services';
import { Screen } from '../../../ui';
import { getDeviceHref } from '../../device-links';
import { NodePlaceholderScreen } from '../../loading-states';
import { useRouteDeviceAddress } from '../use-route-device-address';
import { DetailActions } from './detail-actions';
import { DeviceDetail } from './device-detail';

export function DeviceDetailScreen() {
  const address = useRouteDeviceAddress();
  const node = useNodeStore((state) => address && state.nodesById.get(address.nodeId));
  const device = address && findByName(node?.devices, address.deviceName);
  if (!node || !device) return <NodePlaceholderScreen title={t('devices.detail.title')} />;

  return (
    <Screen
      title={device.displayName}
      subtitle={device.room ?? undefined}
      actions={<DetailActions address={address} />}
    >
      <DeviceDetail key={getDeviceHref(address)} node={node} device={device} />
    </Screen>
  );
}
