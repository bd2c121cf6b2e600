import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { t } from '../../../i18n';
import {
  createThemedStyles,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useWindowLayout,
} from '../../../ui';
import { getNodeHref } from '../../device-links';
import type { GroupSegment } from './grid-layout';

/** The outline lies this far outside the grid, so that its tiles align with the other columns. */
const OUTLINE_OFFSET = 6;
const BORDER_WIDTH = 1;

export function NodeGroup({ segment, children }: PropsWithChildren<{ segment: GroupSegment }>) {
  const { node, devices, isFirst, isLast, columnSpan } = segment;
  const styles = useStyles();
  const { tileGap } = useWindowLayout();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast ? styles.lastSegment : { paddingBottom: tileGap },
      ]}
    >
      {isFirst && (
        <Touchable onPress={() => router.navigate(getNodeHref(node.id))} style={styles.header}>
          <Icon name="hub-outline" size={18} />
          <Text variant="labelLarge" numberOfLines={1} style={styles.name}>
            {node.name}
          </Text>
          {columnSpan > 1 && (
            <Text variant="labelMedium" color="onSurfaceVariant">
              {t('devices.deviceCount', { count: devices.length })}
            </Text>
          )}
          <Icon name="chevron-right" size={20} />
        </Touchable>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: {
    flexGrow: 1,
    marginHorizontal: -OUTLINE_OFFSET,
    paddingHorizontal: OUTLINE_OFFSET - BORDER_WIDTH,
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.nodeGroup,
  },
  firstSegment: {
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  lastSegment: {
    paddingBottom: OUTLINE_OFFSET - BORDER_WIDTH,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    outlineOffset: -4,
  },
  name: { flex: 1, marginLeft: 6 },
}));
