import type { Channel, UrlChannelType } from '@sdc/contracts';
import { useState } from 'react';
import { t } from '../../i18n';
import { useServices } from '../../services';
import { Button, ConfirmationDialog, IconButton } from '../../ui';
import { AddressDialog } from './address-dialog';
import { ChannelCard, ChannelSwitch } from './channel-card';
import { useChannelsReload } from './channel-queries';
import { ChannelResult } from './channel-result';

const ICON_BY_TYPE = { ntfy: 'message-badge-outline', webhook: 'webhook' } as const;

/** Omits the scheme, and the parts that may hold a password or token. */
function formatAddress(url: string): string {
  return url.replace(/^\w+:\/\/([^/?#]*@)?|\/?([?#].*)?$/g, '');
}

export function UrlCard({ channel, type }: { channel: Channel; type: UrlChannelType }) {
  const { id, url = '', isEnabled, lastResult } = channel;
  const { channelService } = useServices();
  const reloadChannels = useChannelsReload();
  const [dialog, setDialog] = useState<'address' | 'removal' | null>(null);
  const name = formatAddress(url);

  return (
    <ChannelCard
      icon={ICON_BY_TYPE[type]}
      title={t(`channels.types.${type}`)}
      subtitle={name}
      channel={channel}
      control={
        <ChannelSwitch
          label={name}
          isEnabled={isEnabled}
          onChange={(value) => channelService.updateChannel(id, { isEnabled: value })}
        />
      }
    >
      <ChannelResult name={name} result={lastResult} onTest={() => channelService.testChannel(id)}>
        <IconButton
          icon="pencil-outline"
          label={t('channels.form.editLabel', { name })}
          onPress={() => setDialog('address')}
        />
      </ChannelResult>
      {dialog === 'address' && (
        <AddressDialog
          title={t('channels.form.edit')}
          type={type}
          initialUrl={url}
          onSave={async (values) => {
            await channelService.updateChannel(id, values);
            setDialog(null);
          }}
          onClose={() => setDialog(null)}
          footer={
            <Button
              variant="destructiveText"
              icon="trash-can-outline"
              label={t('channels.removal.label')}
              onPress={() => setDialog('removal')}
            />
          }
        />
      )}
      {dialog === 'removal' && (
        <ConfirmationDialog
          title={t('channels.removal.title')}
          message={t('channels.removal.message', { name })}
          confirmLabel={t('channels.removal.action')}
          isDestructive
          onConfirm={() => channelService.deleteChannel(id).finally(() => void reloadChannels())}
          onClose={() => setDialog(null)}
        />
      )}
    </ChannelCard>
  );
}
