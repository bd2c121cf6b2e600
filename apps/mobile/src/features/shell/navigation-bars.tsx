import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppMark, createThemedStyles, sizes, spacing } from '../../ui';
import { NavigationTabs } from './navigation-tabs';

export function BottomBar() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bottomBar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.bottomTabs}>
        <NavigationTabs tabStyle={styles.bottomTab} />
      </View>
    </View>
  );
}

export function NavigationRail() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={[styles.rail, { paddingTop: insets.top + spacing.lg, paddingLeft: insets.left }]}
    >
      <AppMark size={44} />
      <View role="tablist" aria-orientation="vertical" style={styles.railTabs}>
        <NavigationTabs />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bottomBar: {
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  bottomTabs: {
    minHeight: sizes.tabBarHeight,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
  },
  bottomTab: { flex: 1 },
  rail: { alignItems: 'center', gap: spacing.xxl, backgroundColor: colors.surface },
  railTabs: { width: sizes.railWidth, gap: spacing.xs },
}));
