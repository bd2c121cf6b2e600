import { ApiError, type Channel, type DeliveryResult } from '@sdc/contracts';
import { Linking, Platform } from 'react-native';
import { useStore } from 'zustand';
import { t } from '../../i18n';
import { useServices } from '../../services';
import { Button, getErrorMessage, useSnackbar } from '../../ui';
import { ChannelCard, ChannelSwitch } from './channel-card';
import { usePhoneResultQuery } from './channel-queries';
import { ChannelResult } from './channel-result';

function describePushError(error: unknown): string {
  return error instanceof ApiError ? getErrorMessage(error) : t('channels.push.failed');
}

/** The server removes a subscription or token that has ended, and its result with it. */
function usePushTest(sendTest: () => Promise<DeliveryResult>) {
  const showSnackbar = useSnackbar();
  return async () => {
    const { error } = await sendTest();
    if (error !== undefined) showSnackbar(error);
  };
}

function BrowserResult({ name, channel }: { name: string; channel: Channel }) {
  const { channelService } = useServices();
  const sendTest = usePushTest(() => channelService.testChannel(channel.id));
  return <ChannelResult name={name} result={channel.lastResult} onTest={sendTest} />;
}

function PhoneResult({ name }: { name: string }) {
  const { channelService } = useServices();
  const { data: result } = usePhoneResultQuery();
  const sendTest = usePushTest(() => channelService.testPhone());
  if (result === undefined) return null;
  return <ChannelResult name={name} result={result} onTest={sendTest} />;
}

/** Push to the browser or phone at hand. Only a browser has a `channel`. */
export function PushCard({ channel }: { channel: Channel | undefined }) {
  const { pushService } = useServices();
  const { status } = useStore(pushService.state);
  const isBrowser = Platform.OS === 'web';
  const texts = t(`channels.push.${isBrowser ? 'browser' : 'phone'}`, { returnObjects: true });
  const obstacle = {
    unavailable: t('channels.push.unavailable'),
    blocked: texts.blocked,
    disabled: null,
    enabled: null,
  }[status];

  return (
    <ChannelCard
      icon={isBrowser ? 'earth' : 'bell-outline'}
      title={texts.title}
      subtitle={obstacle ?? texts.description}
      channel={channel}
      control={
        obstacle === null && (
          <ChannelSwitch
            label={texts.title}
            isEnabled={status === 'enabled' && (!isBrowser || channel?.isEnabled === true)}
            onChange={(isEnabled) =>
              isEnabled ? pushService.enablePush() : pushService.disablePush()
            }
            describeError={describePushError}
          />
        )
      }
    >
      {status === 'blocked' && !isBrowser && (
        <Button
          variant="tonal"
          label={t('channels.push.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
      {channel && <BrowserResult name={texts.title} channel={channel} />}
      {status === 'enabled' && !isBrowser && <PhoneResult name={texts.title} />}
    </ChannelCard>
  );
}

export function OtherBrowserCard({ channel }: { channel: Channel }) {
  const { channelService } = useServices();
  const name = channel.clientName ?? t('channels.types.webPush');
  return (
    <ChannelCard
      icon="devices"
      title={name}
      subtitle={t('channels.push.otherBrowser')}
      channel={channel}
      control={
        <ChannelSwitch
          label={name}
          isEnabled={channel.isEnabled}
          onChange={(isEnabled) => channelService.updateChannel(channel.id, { isEnabled })}
        />
      }
    >
      <BrowserResult name={name} channel={channel} />
    </ChannelCard>
  );
}
