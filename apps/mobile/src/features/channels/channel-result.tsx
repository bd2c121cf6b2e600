import type { Channel } from '@sdc/contracts';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { Button, Icon, Notice, spacing, Text, useTimeAgo } from '../../ui';
import { useChannelCommand } from './channel-queries';

function ResultLabel({ result }: { result: NonNullable<Channel['lastResult']> }) {
  const { isDelivered, isTest, attemptedAt } = result;
  const timeAgo = useTimeAgo(attemptedAt);
  const color = isDelivered ? 'success' : 'error';
  const successKey = isTest ? 'testSent' : 'sent';
  return (
    <>
      <Icon name={isDelivered ? 'check-circle' : 'alert-circle'} size={16} color={color} />
      <Text variant="labelMedium" color={color}>
        {t(`channels.result.${isDelivered ? successKey : 'failed'}`, { timeAgo })}
      </Text>
    </>
  );
}

interface ChannelResultProps {
  name: string;
  result: Channel['lastResult'] | undefined;
  onTest: () => Promise<unknown>;
}

/** The last result of a channel, and Send test. `children` are further buttons. */
export function ChannelResult(props: PropsWithChildren<ChannelResultProps>) {
  const { name, result, onTest, children } = props;
  const { isPending, runCommand } = useChannelCommand(onTest);
  return (
    <>
      <Notice tone="error" message={result?.error ?? null} />
      <View style={styles.footer}>
        <View aria-live="polite" style={styles.result}>
          {result ? (
            <ResultLabel result={result} />
          ) : (
            <Text variant="labelMedium" color="onSurfaceVariant">
              {t('channels.result.none')}
            </Text>
          )}
        </View>
        <View style={styles.buttons}>
          {children}
          <Button
            variant="tonal"
            size="small"
            label={t('channels.test.action')}
            aria-label={t('channels.test.label', { name })}
            isLoading={isPending}
            onPress={() => runCommand()}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  result: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  buttons: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
});
