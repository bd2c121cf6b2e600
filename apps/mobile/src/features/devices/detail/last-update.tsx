import type { Device } from '@sdc/contracts';
import { t } from '../../../i18n';
import { Text, useTimeAgo } from '../../../ui';

function UpdateAgeText({ timeMs }: { timeMs: number }) {
  return t('devices.detail.updated', { time: useTimeAgo(timeMs) });
}

/** The age of the device's most recently reported value. */
export function LastUpdate({ device }: { device: Device }) {
  const updateTimesMs = device.params.flatMap(({ updatedAt }) =>
    updatedAt === null ? [] : Date.parse(updatedAt),
  );
  return (
    <Text variant="bodyMedium" color="onSurfaceVariant">
      {updateTimesMs.length === 0 ? (
        t('devices.detail.neverUpdated')
      ) : (
        <UpdateAgeText timeMs={Math.max(...updateTimesMs)} />
      )}
    </Text>
  );
}
