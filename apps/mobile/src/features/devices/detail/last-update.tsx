import type { Param } from '@sdc/contracts';
import { t } from '../../../i18n';
import { Text, useTimeAgo } from '../../../ui';

function UpdateAgeText({ timeMs }: { timeMs: number }) {
  return t('devices.detail.updated', { time: useTimeAgo(timeMs) });
}

/** The age of the most recently reported of `params`. */
export function LastUpdate({ params }: { params: Param[] }) {
  const updateTimesMs = params.flatMap(({ updatedAt }) =>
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
