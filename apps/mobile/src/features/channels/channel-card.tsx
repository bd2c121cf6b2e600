import type { Channel } from '@sdc/contracts';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import {
  Card,
  createThemedStyles,
  IconDisc,
  spacing,
  Switch,
  Text,
  useTheme,
  type IconName,
} from '../../ui';
import { useChannelCommand } from './channel-queries';

interface ChannelSwitchProps {
  label: string;
  isEnabled: boolean;
  onChange: (isEnabled: boolean) => Promise<unknown>;
  describeError?: (error: unknown) => string;
}

export function ChannelSwitch({ label, isEnabled, onChange, describeError }: ChannelSwitchProps) {
  const { isPending, pendingInput, runCommand } = useChannelCommand(onChange, describeError);
  return (
    <Switch
      label={label}
      value={pendingInput ?? isEnabled}
      isBusy={isPending}
      onValueChange={runCommand}
    />
  );
}

interface ChannelCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  channel: Channel | undefined;
  control: ReactNode;
}

export function ChannelCard(props: PropsWithChildren<ChannelCardProps>) {
  const { icon, title, subtitle, channel, control, children } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const hasFailed = channel?.isEnabled && channel.lastResult?.isDelivered === false;
  return (
    <Card role="group" aria-label={title} style={[styles.card, hasFailed && styles.failedCard]}>
      <View style={styles.header}>
        <IconDisc
          icon={icon}
          backgroundColor={colors.primaryContainer}
          iconColor={colors.onPrimaryContainer}
        />
        <View accessible style={styles.titles}>
          <Text variant="titleMedium">{title}</Text>
          <Text variant="bodyMedium" color="onSurfaceVariant">
            {subtitle}
          </Text>
        </View>
        {control}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm, borderWidth: 2, borderColor: colors.surface },
  failedCard: { borderColor: colors.error },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
}));
