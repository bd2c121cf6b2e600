import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { t } from '../../../i18n';
import {
  createThemedStyles,
  IconDisc,
  radii,
  sizes,
  spacing,
  StatusBadge,
  Tag,
  Text,
  Touchable,
  useTheme,
  useWindowLayout,
  type DevicePalette,
  type IconName,
} from '../../../ui';
import { useToneColors, type Tone } from '../use-tone-colors';
import { OfflineNote, TileNote } from './tile-texts';
import type { NodeStatus } from './use-node-status';

const DISC_SIZE = 32;
const STATE_HEIGHT = 36;
const PADDING = 10;

export interface TileFrame {
  name: string;
  icon: IconName;
  palette: DevicePalette;
  nodeStatus: NodeStatus;
  isSelected?: boolean;
  /** Without it the tile is a preview, which has no control. */
  onPress?: () => void;
}

interface TileProps extends TileFrame {
  /** An offline tile is always neutral. */
  tone?: Tone;
  /** Small text under the state. The last-seen time replaces it. */
  note?: ReactNode;
  /** Shown in the bottom corner, outside the tile's own touch target. */
  control?: ReactNode;
  /** The width that the state leaves free for `control`. */
  controlWidth?: number;
  /** Puts `control` under the state, for a state that needs the whole width. */
  isStacked?: boolean;
}

/** A card of the grid. `children` show the device's state. */
export function Tile({
  name,
  icon,
  palette,
  nodeStatus,
  isSelected,
  onPress,
  tone: onlineTone = 'neutral',
  note,
  control,
  controlWidth = sizes.touchTarget,
  isStacked = false,
  children,
}: PropsWithChildren<TileProps>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isNarrow } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  const { isOnline, isShared, isStale } = nodeStatus;
  const tone = isOnline ? onlineTone : 'neutral';
  const { containerColor, disc } = useToneColors(tone, palette);
  const hasControl = Boolean(control) && onPress !== undefined;
  const needsOwnLine =
    isStacked || (controlWidth > sizes.touchTarget && (isNarrow || fontScale > 1));
  const controlInset = needsOwnLine
    ? { marginBottom: STATE_HEIGHT }
    : { marginRight: controlWidth };
  const surfaceStyle = [
    styles.tile,
    !isOnline && styles.offlineTile,
    containerColor !== undefined && { backgroundColor: containerColor },
  ];

  const content = (
    <>
      <View style={styles.header}>
        <IconDisc
          icon={icon}
          size={isNarrow ? sizes.icon : DISC_SIZE}
          style={styles.disc}
          {...disc}
        />
        <View style={styles.titles}>
          <Text variant="labelLarge" numberOfLines={2}>
            {name}
          </Text>
          <View style={styles.status}>
            <StatusBadge isOnline={isOnline} isStale={isStale} />
            {isShared && (
              <Tag
                isCompact
                label={t('devices.tile.shared')}
                tone={containerColor === undefined ? 'primary' : 'surface'}
              />
            )}
          </View>
        </View>
      </View>
      <View style={[styles.state, hasControl && controlInset]}>
        {children}
        {isOnline ? Boolean(note) && <TileNote>{note}</TileNote> : <OfflineNote {...nodeStatus} />}
      </View>
    </>
  );

  return (
    <View role="group" aria-label={name} style={styles.container}>
      {onPress ? (
        <Touchable onPress={onPress} style={surfaceStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={surfaceStyle}>{content}</View>
      )}
      {hasControl && <View style={styles.control}>{control}</View>}
      {(tone === 'alert' || isSelected) && (
        <View
          style={[styles.outline, { borderColor: isSelected ? palette.accentColor : colors.error }]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    minHeight: sizes.tileHeight,
    padding: PADDING - 1,
    paddingLeft: spacing.md - 1,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    outlineOffset: -2,
  },
  offlineTile: { borderColor: colors.outlineVariant, backgroundColor: colors.background },
  header: { flexDirection: 'row', gap: spacing.sm },
  disc: { marginTop: 2 },
  titles: { flex: 1 },
  status: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5 },
  state: { minHeight: STATE_HEIGHT, justifyContent: 'center', marginTop: spacing.xs },
  control: { position: 'absolute', right: PADDING, bottom: spacing.xs, flexDirection: 'row' },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
}));
