import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../../i18n';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  StatusBadge,
  Tag,
  Text,
  Touchable,
  useTimeAgo,
  useWindowLayout,
} from '../../../ui';
import type { NodeStatus } from './use-node-status';

interface TileProps {
  name: string;
  description?: ReactNode;
  nodeStatus: NodeStatus;
  tintColor?: string;
  selectionColor?: string;
  /** Shown in the top corner, outside the tile's own touch target. */
  control?: ReactNode;
  onPress: () => void;
}

function OfflineText({
  timestamp,
  isSetupUnfinished,
}: {
  timestamp: string;
  isSetupUnfinished: boolean;
}) {
  const time = useTimeAgo(timestamp);
  return isSetupUnfinished
    ? t('nodes.setupUnfinished.title')
    : t('devices.tile.lastSeen', { time });
}

function SharedTag({ isOnTint, isStale }: { isOnTint: boolean; isStale: boolean }) {
  const { isNarrow } = useWindowLayout();
  return (
    <Tag
      // With the icon, the tag would wrap under the longer status of a stale node.
      icon={isNarrow || isStale ? undefined : 'account-multiple'}
      label={t('devices.tile.shared')}
      tone={isOnTint ? 'surface' : 'primary'}
    />
  );
}

/** A card of the grid. `children` form its top line. */
export function Tile({
  name,
  description,
  nodeStatus: { offlineSince, isSetupUnfinished, isShared, isStale },
  tintColor,
  selectionColor,
  control,
  onPress,
  children,
}: PropsWithChildren<TileProps>) {
  const styles = useStyles();
  const isOnline = offlineSince === undefined;
  return (
    <View role="group" aria-label={name} style={styles.container}>
      <Touchable
        onPress={onPress}
        style={[
          styles.tile,
          !isOnline && styles.offlineTile,
          tintColor !== undefined && { backgroundColor: tintColor },
        ]}
      >
        <View style={styles.topLine}>{children}</View>
        <Text
          variant="titleMedium"
          color={isOnline ? 'onSurface' : 'onSurfaceVariant'}
          numberOfLines={2}
        >
          {name}
        </Text>
        <Text
          variant="bodyMedium"
          color="onSurfaceVariant"
          numberOfLines={isOnline && typeof description === 'string' ? 1 : 2}
        >
          {isOnline ? (
            description
          ) : (
            <OfflineText timestamp={offlineSince} isSetupUnfinished={isSetupUnfinished} />
          )}
        </Text>
        <View style={styles.bottomLine}>
          <StatusBadge isOnline={isOnline} isStale={isStale} />
          {isShared && <SharedTag isOnTint={tintColor !== undefined} isStale={isStale} />}
        </View>
      </Touchable>
      {control && <View style={styles.control}>{control}</View>}
      {selectionColor !== undefined && (
        <View style={[styles.selection, { borderColor: selectionColor }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    minHeight: sizes.tileHeight,
    paddingTop: 11,
    paddingBottom: 9,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    outlineOffset: -2,
  },
  offlineTile: { borderColor: colors.outlineVariant, backgroundColor: colors.background },
  topLine: {
    minHeight: sizes.iconDisc,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginLeft: -2,
    marginBottom: spacing.md,
  },
  bottomLine: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    marginTop: 'auto',
    marginRight: -2,
    paddingTop: spacing.xs,
  },
  control: { position: 'absolute', top: spacing.sm, right: spacing.md },
  selection: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
}));
