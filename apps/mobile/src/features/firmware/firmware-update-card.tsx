import type { FirmwareUpdate, Node } from '@sdc/contracts';
import { t } from '../../i18n';
import {
  Button,
  ButtonRow,
  DetailLine,
  formatDateTime,
  Gauge,
  getErrorMessage,
  Notice,
  Spinner,
  Text,
  useTheme,
} from '../../ui';
import { UpdateCardLayout } from './update-card-layout';
import { useUpdateCommand, useUpdatesQuery } from './update-queries';
import { AvailableUpdateCard, WaitingUpdateCard } from './waiting-update-card';

interface UpdateCardProps {
  update: FirmwareUpdate;
  node: Node;
}

function RunningUpdateCard({ update: { firmwareName, downloadPercent } }: UpdateCardProps) {
  const { colors } = useTheme();
  return downloadPercent === null ? (
    <UpdateCardLayout
      icon="restart"
      tone="primary"
      title={t('firmware.update.restarting')}
      subtitle={t('firmware.update.restartingHint')}
      trailing={<Spinner isDecorative />}
    />
  ) : (
    <UpdateCardLayout
      icon="tray-arrow-down"
      tone="primary"
      title={t('firmware.update.downloading', { firmwareName })}
      subtitle={t('firmware.update.downloadingHint')}
      trailing={
        <Text variant="titleMedium">
          {t('firmware.update.percent', { percent: downloadPercent })}
        </Text>
      }
    >
      <Gauge ratio={downloadPercent / 100} color={colors.primary} />
    </UpdateCardLayout>
  );
}

function SucceededUpdateCard({ update }: UpdateCardProps) {
  const dismissal = useUpdateCommand(update, { isDismissed: true });
  return (
    <UpdateCardLayout
      icon="check-bold"
      tone="success"
      title={t('firmware.update.succeeded', { firmwareName: update.firmwareName })}
      subtitle={formatDateTime(update.changedAt)}
      trailing={<Button variant="text" size="small" label={t('common.done')} {...dismissal} />}
    />
  );
}

function FailedUpdateCard({ update, node }: UpdateCardProps) {
  const { reason, nodeMessage, canRetry } = update;
  const dismissal = useUpdateCommand(update, { isDismissed: true });
  const retry = useUpdateCommand(update, 'retry');
  return (
    <UpdateCardLayout
      icon="exclamation-thick"
      tone="error"
      isOutlined
      title={t('firmware.update.failed')}
      subtitle={
        node.online
          ? t('firmware.update.online', { version: node.fwVersion })
          : t('firmware.update.offline')
      }
    >
      <Text variant="bodyMedium">{reason}</Text>
      {nodeMessage !== null && (
        <DetailLine icon="chip" text={t('firmware.update.nodeMessage', { nodeMessage })} />
      )}
      {!canRetry && (
        <DetailLine icon="shield-account-outline" text={t('firmware.update.askAdministrator')} />
      )}
      <ButtonRow>
        <Button variant="tonal" label={t('firmware.update.dismiss')} {...dismissal} />
        {canRetry && <Button label={t('common.retry')} {...retry} />}
      </ButtonRow>
    </UpdateCardLayout>
  );
}

export function UpdateCard(props: UpdateCardProps) {
  const { status, reasonCode } = props.update;
  if (reasonCode === 'approval_required') return <AvailableUpdateCard {...props} />;
  if (status === 'waiting') return <WaitingUpdateCard {...props} />;
  if (status === 'updating') return <RunningUpdateCard {...props} />;
  if (status === 'succeeded') return <SucceededUpdateCard {...props} />;
  return <FailedUpdateCard {...props} />;
}

/** The offer, progress or result of the update of `node`, for its primary user. */
export function FirmwareUpdateCard({ node }: { node: Node }) {
  const { data: [update] = [], error } = useUpdatesQuery(node.id);
  if (!update) return null;
  return (
    <>
      <UpdateCard update={update} node={node} />
      {error && update.status === 'updating' && (
        <Notice
          tone="error"
          title={t('firmware.update.outdated')}
          message={getErrorMessage(error)}
        />
      )}
    </>
  );
}
