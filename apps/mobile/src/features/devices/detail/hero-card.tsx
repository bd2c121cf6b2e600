import type { Device } from '@sdc/contracts';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../../i18n';
import { useIsDataStale, useIsNodeOnline } from '../../../services';
import {
  Card,
  createThemedStyles,
  IconDisc,
  radii,
  sizes,
  spacing,
  StatusBadge,
  Text,
  useDeviceAppearance,
  useWindowLayout,
  type IconName,
} from '../../../ui';
import { useToneColors, type Tone } from '../use-tone-colors';

const DISC_SIZE = 100;
const RING_OFFSETS = [20, 42, 64];
const MAX_DISPLAY_TEXT_LENGTH = 8;

export function HeroState({ text, isAlert }: { text: string; isAlert?: boolean }) {
  const { isNarrow } = useWindowLayout();
  const shortTextVariant = isNarrow ? 'headlineMedium' : 'displaySmall';
  return (
    <Text
      aria-live="polite"
      variant={text.length > MAX_DISPLAY_TEXT_LENGTH ? 'titleLarge' : shortTextVariant}
      color={isAlert ? 'error' : 'onSurface'}
    >
      {text}
    </Text>
  );
}

interface HeroCardProps {
  device: Device;
  /** An offline card is always neutral. */
  tone: Tone;
  /** Replaces the device's icon. */
  icon?: IconName;
  /** Replaces the icon's disc. */
  control?: ReactNode;
  /** Takes the card's full width, under the rest. */
  actions?: ReactNode;
}

/** The first card of Device detail: the node's status, and the device's state in `children`. */
export function HeroCard({
  device,
  tone: onlineTone,
  icon,
  control,
  actions,
  children,
}: PropsWithChildren<HeroCardProps>) {
  const styles = useStyles();
  const appearance = useDeviceAppearance(device);
  const { isNarrow, isLargeText } = useWindowLayout();
  const isOnline = useIsNodeOnline(device.nodeId);
  const isStale = useIsDataStale();
  const tone = isOnline ? onlineTone : 'neutral';
  const { containerColor, disc } = useToneColors(tone, appearance);
  const isTinted = containerColor !== undefined;

  return (
    <Card
      style={[
        styles.card,
        isTinted && { backgroundColor: containerColor },
        !isOnline && styles.offlineCard,
      ]}
    >
      <View style={[styles.summary, !isLargeText && styles.horizontalSummary]}>
        <View style={styles.texts}>
          <View style={styles.status}>
            <StatusBadge
              variant={isOnline && !isTinted ? 'plain' : 'pill'}
              isOnline={isOnline}
              isStale={isStale}
            />
          </View>
          {!isOnline && <Text variant="titleMedium">{t('devices.detail.offlineAdvice')}</Text>}
          {children}
        </View>
        <View style={styles.disc}>
          {tone === 'active' &&
            RING_OFFSETS.map((offset) => (
              <View
                key={offset}
                style={[styles.ring, { inset: -offset, backgroundColor: appearance.fillColor }]}
              />
            ))}
          {control ?? (
            <IconDisc
              {...disc}
              icon={icon ?? appearance.icon}
              size={isNarrow ? sizes.field : DISC_SIZE}
            />
          )}
        </View>
      </View>
      {actions}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md, padding: spacing.xl },
  offlineCard: { backgroundColor: colors.surfaceVariant },
  summary: { minHeight: 124, gap: spacing.xs },
  horizontalSummary: { flexDirection: 'row' },
  texts: { flexGrow: 1, flexShrink: 1, zIndex: 1 },
  status: { minHeight: 26, justifyContent: 'center', marginBottom: 'auto' },
  disc: { alignSelf: 'center' },
  ring: { position: 'absolute', borderRadius: radii.full, opacity: 0.16, pointerEvents: 'none' },
}));
