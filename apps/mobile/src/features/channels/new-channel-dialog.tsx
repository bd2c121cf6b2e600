import type { UrlChannelType } from '@sdc/contracts';
import { setStringAsync as copyText } from 'expo-clipboard';
import { useState } from 'react';
import { t } from '../../i18n';
import { useIdempotencyKey, useServices } from '../../services';
import { Button, ButtonRow, Dialog, Notice, SegmentedControl, Text } from '../../ui';
import { AddressDialog } from './address-dialog';

const URL_CHANNEL_TYPES: UrlChannelType[] = ['ntfy', 'webhook'];

/** The only time that the secret of a webhook is shown. */
function SecretDialog({ secret, onClose }: { secret: string; onClose: () => void }) {
  const [isCopied, setIsCopied] = useState<boolean>();
  return (
    <Dialog
      title={t('channels.secret.title')}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button variant="tonal" label={t('common.done')} onPress={onClose} />
          <Button
            label={t('channels.secret.copy')}
            onPress={() => void copyText(secret).then(setIsCopied, () => setIsCopied(false))}
          />
        </ButtonRow>
      }
    >
      <Text color="onSurfaceVariant">{t('channels.secret.message')}</Text>
      <Text selectable weight="medium">
        {secret}
      </Text>
      {isCopied !== undefined && (
        <Notice
          tone={isCopied ? 'success' : 'error'}
          message={isCopied ? t('channels.secret.copied') : t('channels.secret.copyFailed')}
        />
      )}
    </Dialog>
  );
}

export function NewChannelDialog({ onClose }: { onClose: () => void }) {
  const { channelService } = useServices();
  const idempotencyKey = useIdempotencyKey();
  const [type, setType] = useState<UrlChannelType>('ntfy');
  const [secret, setSecret] = useState<string>();
  if (secret !== undefined) return <SecretDialog secret={secret} onClose={onClose} />;

  return (
    <AddressDialog
      title={t('channels.add')}
      confirmLabel={t('channels.form.add')}
      type={type}
      initialUrl=""
      header={
        <SegmentedControl
          label={t('channels.form.type')}
          options={URL_CHANNEL_TYPES.map((value) => ({
            value,
            label: t(`channels.types.${value}`),
          }))}
          value={type}
          onValueChange={setType}
        />
      }
      onSave={async ({ url }) => {
        const channel = await channelService.createChannel({ type, url, idempotencyKey });
        if (channel.secret === undefined) onClose();
        else setSecret(channel.secret);
      }}
      onClose={onClose}
    />
  );
}
