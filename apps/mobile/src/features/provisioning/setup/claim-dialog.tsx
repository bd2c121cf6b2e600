import type { ClaimReadiness } from '@sdc/contracts';
import { t } from '../../../i18n';
import { Button, ButtonRow, Dialog, Notice, Text } from '../../../ui';

interface ClaimDialogProps {
  deviceName: string;
  readiness: ClaimReadiness;
  onConfirm: () => void;
  onDecline: () => void;
}

/** Claiming cannot be undone from the app, so a server that stock firmware cannot use asks first. */
export function ClaimDialog({ deviceName, readiness, onConfirm, onDecline }: ClaimDialogProps) {
  const { mqttHost, mqttPort, problems } = readiness;
  return (
    <Dialog
      title={t('provisioning.claim.title')}
      onClose={onDecline}
      actions={
        <ButtonRow>
          <Button variant="tonal" label={t('common.cancel')} onPress={onDecline} />
          <Button label={t('provisioning.claim.confirm')} onPress={onConfirm} />
        </ButtonRow>
      }
    >
      <Text color="onSurfaceVariant">
        {t('provisioning.claim.message', { deviceName, mqttHost })}
      </Text>
      {problems.map((problem) => (
        <Notice
          key={problem}
          icon="alert-outline"
          title={t(`provisioning.claim.problems.${problem}.title`, { mqttHost, mqttPort })}
          message={t(`provisioning.claim.problems.${problem}.message`)}
        />
      ))}
      <Text color="onSurfaceVariant">{t('provisioning.claim.advice')}</Text>
    </Dialog>
  );
}
