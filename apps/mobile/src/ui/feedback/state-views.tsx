import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { Button } from '../primitives/button';
import { IconDisc } from '../primitives/icon-disc';
import type { IconName } from '../primitives/icons';
import { Text } from '../primitives/text';
import { spacing, useTheme, useWindowLayout } from '../theme';
import { OrbitIllustration, Rings } from './orbit-illustration';

/** An icon on a disc inside `Rings`. */
function IconIllustration({
  icon,
  color = 'primary',
}: {
  icon: IconName;
  color?: 'primary' | 'error';
}) {
  const { colors } = useTheme();
  return (
    <Rings size={144} color={colors[color]}>
      <IconDisc icon={icon} size={80} backgroundColor={colors.surface} iconColor={colors[color]} />
    </Rings>
  );
}

interface StateLayoutProps {
  title: string;
  message?: string;
  /** One `Button`. */
  action?: ReactNode;
}

function StateLayout({ title, message, action, children }: PropsWithChildren<StateLayoutProps>) {
  const { isLargeText } = useWindowLayout();
  return (
    <View style={styles.layout}>
      {/* With large text, the illustration would push the action off the screen. */}
      {!isLargeText && children}
      <View aria-live="polite" style={styles.texts}>
        <Text headingLevel={2} variant="titleLarge" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="onSurfaceVariant" align="center">
            {message}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

interface EmptyStateProps extends StateLayoutProps {
  icon: IconName;
  /** `orbit` invites a first use; `icon` is smaller, for a list that is often empty. */
  illustration?: 'orbit' | 'icon';
}

export function EmptyState({ icon, illustration = 'orbit', ...layoutProps }: EmptyStateProps) {
  return (
    <StateLayout {...layoutProps}>
      {illustration === 'orbit' ? (
        <OrbitIllustration icon={icon} />
      ) : (
        <IconIllustration icon={icon} />
      )}
    </StateLayout>
  );
}

interface ErrorStateProps {
  /** What failed. */
  title: string;
  /** What to check. */
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ title, message, onRetry, isRetrying }: ErrorStateProps) {
  return (
    <StateLayout
      title={title}
      message={message}
      action={
        <Button icon="refresh" label={t('common.retry')} isLoading={isRetrying} onPress={onRetry} />
      }
    >
      <IconIllustration icon="alert-circle-outline" color="error" />
    </StateLayout>
  );
}

const styles = StyleSheet.create({
  layout: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  texts: { width: '100%', maxWidth: 320, gap: spacing.sm },
});
