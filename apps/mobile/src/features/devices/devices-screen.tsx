import { router } from 'expo-router';
import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DeviceAddress } from '../../services';
import { useWindowLayout } from '../../ui';
import { escapeDeviceName, getDeviceHref } from '../device-links';
import { DeviceList } from './list/device-list';
import { useRouteDeviceAddress } from './use-route-device-address';

function openDeviceScreen(address: DeviceAddress) {
  router.navigate(getDeviceHref(address));
}

function openDevicePane({ nodeId, deviceName }: DeviceAddress) {
  router.setParams({ nodeId, deviceName: escapeDeviceName(deviceName) });
}

function closeDevicePane() {
  router.setParams({ nodeId: undefined, deviceName: undefined });
}

interface DevicesScreenProps {
  /** The route passes it in, so that controls and charts stay out of the first load. */
  DevicePane: ComponentType<{ address: DeviceAddress; onClose: () => void }>;
}

export function DevicesScreen({ DevicePane }: DevicesScreenProps) {
  const { isExpanded } = useWindowLayout();
  const routeAddress = useRouteDeviceAddress();
  const selectedAddress = isExpanded ? routeAddress : undefined;

  return (
    <View style={styles.screen}>
      <DeviceList
        selectedAddress={selectedAddress}
        onOpenDevice={isExpanded ? openDevicePane : openDeviceScreen}
      />
      {selectedAddress && (
        <DevicePane
          key={getDeviceHref(selectedAddress)}
          address={selectedAddress}
          onClose={closeDevicePane}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, flexDirection: 'row' } });
