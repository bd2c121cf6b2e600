import type { Device } from '@sdc/contracts';
import { router } from 'expo-router';
import { t } from '../../i18n';
import { DeviceDisc, ListCard, ListRow, Section } from '../../ui';
import { getDeviceHref } from '../device-links';

function DeviceRow({ device }: { device: Device }) {
  const href = getDeviceHref({ nodeId: device.nodeId, deviceName: device.name });
  return (
    <ListRow
      leading={<DeviceDisc device={device} />}
      title={device.displayName}
      onPress={() => router.navigate(href)}
    />
  );
}

export function NodeDevices({ devices }: { devices: Device[] }) {
  return (
    <Section title={t('nodes.sections.devices')}>
      <ListCard dividerInset="disc">
        {devices.map((device) => (
          <DeviceRow key={device.name} device={device} />
        ))}
        {devices.length === 0 && (
          <ListRow title={t('nodes.noDevices.title')} subtitle={t('nodes.noDevices.message')} />
        )}
      </ListCard>
    </Section>
  );
}
