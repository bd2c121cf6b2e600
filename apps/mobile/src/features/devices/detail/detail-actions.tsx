import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { useDevice, type DeviceAddress } from '../../../services';
import { IconButton, spacing } from '../../../ui';
import { getNodeHref } from '../../device-links';
import { FavoriteButton } from '../../preferences';
import { CustomiseButton } from '../customise/customise-sheet';

/** The device's icon buttons and any further ones, with the last icon at the content's edge. */
export function DetailActions({
  address,
  children,
}: PropsWithChildren<{ address: DeviceAddress }>) {
  const device = useDevice(address);
  return (
    <View style={styles.actions}>
      <FavoriteButton address={address} />
      {device && <CustomiseButton device={device} />}
      <IconButton
        icon="information-outline"
        label={t('nodes.title')}
        onPress={() => router.navigate(getNodeHref(address.nodeId))}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', marginRight: -spacing.md } });
