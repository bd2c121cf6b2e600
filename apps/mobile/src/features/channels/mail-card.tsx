import type { Channel } from '@sdc/contracts';
import { t } from '../../i18n';
import { useAuthState, useServerState, useServices } from '../../services';
import { SegmentedControl } from '../../ui';
import { ChannelCard, ChannelSwitch } from './channel-card';
import { useChannelCommand } from './channel-queries';
import { ChannelResult } from './channel-result';

const MAIL_MODES = ['fallback', 'always'] as const;
type MailMode = (typeof MAIL_MODES)[number];

/** A user without a `channel` gets mail as with an enabled fallback channel. */
export function MailCard({ channel }: { channel: Channel | undefined }) {
  const { channelService } = useServices();
  const email = useAuthState().user?.email ?? '';
  const canSendEmail = useServerState().info?.canSendEmail ?? true;
  const { isEnabled = true, isFallback = true } = channel ?? {};
  const title = t('channels.types.email');

  function saveChannel(changes: { isEnabled?: boolean; isFallback?: boolean }) {
    return channel
      ? channelService.updateChannel(channel.id, changes)
      : channelService.createChannel({ type: 'email', isEnabled, isFallback, ...changes });
  }

  async function sendTest() {
    await channelService.testChannel((channel ?? (await saveChannel({}))).id);
  }

  const modeCommand = useChannelCommand((mode: MailMode) =>
    saveChannel({ isFallback: mode === 'fallback' }),
  );

  return (
    <ChannelCard
      icon={canSendEmail ? 'email-outline' : 'email-off-outline'}
      title={title}
      subtitle={canSendEmail ? email : t('channels.mail.unavailable')}
      channel={channel}
      control={
        canSendEmail && (
          <ChannelSwitch
            label={title}
            isEnabled={isEnabled}
            onChange={(value) => saveChannel({ isEnabled: value })}
          />
        )
      }
    >
      {canSendEmail && isEnabled && (
        <>
          <SegmentedControl
            size="small"
            label={t('channels.mail.mode')}
            options={MAIL_MODES.map((value) => ({ value, label: t(`channels.mail.${value}`) }))}
            value={modeCommand.pendingInput ?? (isFallback ? 'fallback' : 'always')}
            onValueChange={modeCommand.runCommand}
          />
          <ChannelResult name={title} result={channel?.lastResult} onTest={sendTest} />
        </>
      )}
    </ChannelCard>
  );
}
