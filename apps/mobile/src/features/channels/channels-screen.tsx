import { CHANNELS_SCREEN_PATH, type Channel } from '@sdc/contracts';
import { router } from 'expo-router';
import { useState } from 'react';
import { t } from '../../i18n';
import { Button, ErrorState, getErrorMessage, ListRow, ListSkeleton, Screen } from '../../ui';
import { useChannelsQuery } from './channel-queries';
import { MailCard } from './mail-card';
import { NewChannelDialog } from './new-channel-dialog';
import { OtherBrowserCard, PushCard } from './push-card';
import { UrlCard } from './url-card';

function AddedChannelCard({ channel }: { channel: Channel }) {
  if (channel.type === 'email' || channel.isCurrent) return null;
  if (channel.type === 'webPush') return <OtherBrowserCard channel={channel} />;
  return <UrlCard channel={channel} type={channel.type} />;
}

function ChannelList() {
  const { data: channels, error, isPending, refetch } = useChannelsQuery();
  if (isPending) return <ListSkeleton />;
  if (channels === undefined) {
    return (
      <ErrorState
        title={t('channels.loadFailed')}
        message={getErrorMessage(error)}
        onRetry={() => void refetch()}
      />
    );
  }

  return (
    <>
      <PushCard channel={channels.find(({ isCurrent }) => isCurrent)} />
      <MailCard channel={channels.find(({ type }) => type === 'email')} />
      {channels.map((channel) => (
        <AddedChannelCard key={channel.id} channel={channel} />
      ))}
    </>
  );
}

export function ChannelsScreen() {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Screen
      title={t('channels.title')}
      subtitle={t('channels.subtitle')}
      parentHref="/settings"
      footer={
        <Button icon="plus" label={t('channels.add')} onPress={() => setIsDialogOpen(true)} />
      }
    >
      <ChannelList />
      {isDialogOpen && <NewChannelDialog onClose={() => setIsDialogOpen(false)} />}
    </Screen>
  );
}

/** A row for a `ListCard` that opens the screen. */
export function ChannelsRow() {
  return (
    <ListRow
      icon="bell-outline"
      title={t('channels.title')}
      subtitle={t('channels.description')}
      onPress={() => router.navigate(CHANNELS_SCREEN_PATH)}
    />
  );
}
