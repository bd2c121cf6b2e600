import { router, usePathname, useSegments } from 'expo-router';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '../../i18n';
import {
  createThemedStyles,
  Icon,
  radii,
  spacing,
  Text,
  Touchable,
  useWindowLayout,
} from '../../ui';
import { useIsAdmin } from '../admin/eager';

const DEVICES_TAB = {
  name: 'devices',
  href: '/',
  icon: 'view-grid-outline',
  activeIcon: 'view-grid',
} as const;

const OTHER_TABS = [
  { name: 'automations', href: '/automations', icon: 'creation-outline', activeIcon: 'creation' },
  { name: 'activity', href: '/activity', icon: 'history', activeIcon: 'history' },
  { name: 'settings', href: '/settings', icon: 'cog-outline', activeIcon: 'cog' },
] as const;

/** Only in the rail. On a phone, Settings leads there. */
const ADMIN_TAB = {
  name: 'admin',
  href: '/admin',
  icon: 'shield-account-outline',
  activeIcon: 'shield-account',
} as const;

const INDICATOR_SIZE = { width: 60, height: 32 };

export function NavigationTabs({ tabStyle }: { tabStyle?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  // The editors of rules and scenes belong to Automations.
  const pathname = usePathname().replace(/^\/(rules|scenes)\b/, '/automations');
  const { isCompact } = useWindowLayout();
  const otherTabs = useIsAdmin() && !isCompact ? [...OTHER_TABS, ADMIN_TAB] : OTHER_TABS;
  const activeTab = otherTabs.find(({ href }) => pathname.startsWith(href)) ?? DEVICES_TAB;
  const segments: string[] = useSegments();

  // The rail is also visible beside screens that are stacked on the tabs.
  function openTab(href: string) {
    if (segments.includes('(tabs)')) router.navigate(href);
    else router.dismissTo(href);
  }

  return [DEVICES_TAB, ...otherTabs].map((tab) => {
    const isActive = tab === activeTab;
    return (
      <Touchable
        key={tab.name}
        role="tab"
        aria-selected={isActive}
        onPress={() => openTab(tab.href)}
        style={[styles.tab, tabStyle]}
        stateLayerStyle={styles.stateLayer}
      >
        <View style={[styles.indicator, isActive && styles.activeIndicator]}>
          <Icon
            name={isActive ? tab.activeIcon : tab.icon}
            color={isActive ? 'onPrimaryContainer' : 'onSurfaceVariant'}
          />
        </View>
        <Text
          variant="labelMedium"
          weight={isActive ? 'semibold' : 'medium'}
          color={isActive ? 'onSurface' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={1.5}
        >
          {t(`shell.tabs.${tab.name}`)}
        </Text>
      </Touchable>
    );
  });
}

const useStyles = createThemedStyles(({ colors }) => ({
  tab: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    outlineOffset: -3,
  },
  indicator: {
    ...INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
  },
  activeIndicator: { backgroundColor: colors.primaryContainer },
  stateLayer: {
    ...INDICATOR_SIZE,
    top: spacing.sm,
    left: '50%',
    marginLeft: -INDICATOR_SIZE.width / 2,
  },
}));
