import type { FirmwareUpdate } from '@sdc/contracts';
import { View } from 'react-native';
import { t } from '../../i18n';
import { Button, ButtonRow, DetailLine, Text } from '../../ui';
import { UpdateCardLayout } from './update-card-layout';
import { useUpdateCommand } from './update-queries';

function UpdateDetails({ update: { releaseNotes, timeWindow } }: { update: FirmwareUpdate }) {
  return (
    <>
      {releaseNotes !== '' && (
        <View>
          <Text variant="labelLarge">{t('firmware.update.releaseNotes')}</Text>
          <Text variant="bodyMedium" color="onSurfaceVariant">
            {releaseNotes}
          </Text>
        </View>
      )}
      {timeWindow && (
        <DetailLine icon="weather-night" text={t('firmware.update.timeWindow', timeWindow)} />
      )}
    </>
  );
}

/** After Later, it shrinks to one line, so that the owner can still approve the update. */
export function AvailableUpdateCard({ update }: { update: FirmwareUpdate }) {
  const { isDismissed, previousVersion, firmwareName, timeWindow } = update;
  const approval = useUpdateCommand(update, { isApproved: true });
  const dismissal = useUpdateCommand(update, { isDismissed: !isDismissed });
  return (
    <UpdateCardLayout
      icon="update"
      tone="primary"
      isOutlined={!isDismissed}
      title={t('firmware.update.available')}
      subtitle={t('firmware.update.versions', { previousVersion, firmwareName })}
      trailing={
        isDismissed && (
          <Button variant="text" size="small" label={t('firmware.update.view')} {...dismissal} />
        )
      }
    >
      {!isDismissed && (
        <>
          <UpdateDetails update={update} />
          <DetailLine icon="power-plug" text={t('firmware.update.caution')} />
          <ButtonRow>
            <Button variant="tonal" label={t('firmware.update.later')} {...dismissal} />
            <Button
              label={t(timeWindow ? 'firmware.update.schedule' : 'firmware.update.updateNow')}
              {...approval}
            />
          </ButtonRow>
        </>
      )}
    </UpdateCardLayout>
  );
}

export function WaitingUpdateCard({ update }: { update: FirmwareUpdate }) {
  const { firmwareName, reason, requiresApproval } = update;
  const withdrawal = useUpdateCommand(update, { isApproved: false });
  return (
    <UpdateCardLayout
      icon="clock-outline"
      title={t('firmware.update.waiting', { firmwareName })}
      subtitle={reason}
      trailing={
        requiresApproval && (
          <Button variant="text" size="small" label={t('common.cancel')} {...withdrawal} />
        )
      }
    >
      <UpdateDetails update={update} />
    </UpdateCardLayout>
  );
}
