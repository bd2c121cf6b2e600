import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../i18n';
import { IconButton } from '../primitives/icon-button';
import { Text } from '../primitives/text';
import { spacing } from '../theme';

/** The actions wrap under the title rather than leave it less than this width. */
const MIN_TITLE_WIDTH = 90;
const MIN_TAB_TITLE_WIDTH = 106;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `tab` has a large title and no button; `pane` is for a pane beside another screen. */
  variant?: 'back' | 'close' | 'tab' | 'pane';
  /** Where Back or Close leads when there is no history. Defaults to Devices. */
  parentHref?: Href;
  /** Replaces the navigation of Back or Close, and of Android's Back. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  variant = 'back',
  parentHref,
  onBack = () => navigateBack(parentHref),
  actions,
}: ScreenHeaderProps) {
  const isTab = variant === 'tab';
  const { fontScale } = useWindowDimensions();
  const minTitleWidth = (isTab ? MIN_TAB_TITLE_WIDTH : MIN_TITLE_WIDTH) * fontScale;
  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {(variant === 'back' || variant === 'close') && (
        <View style={styles.backButton}>
          <IconButton
            icon={variant === 'back' ? 'arrow-left' : 'close'}
            label={t(`common.${variant}`)}
            onPress={onBack}
          />
        </View>
      )}
      <View style={[styles.titles, { flexBasis: minTitleWidth }]}>
        <Text
          headingLevel={variant === 'pane' ? 2 : 1}
          variant={isTab ? 'headlineMedium' : 'titleLarge'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="labelMedium" color="onSurfaceVariant" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 72,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  tabHeader: { columnGap: 0 },
  backButton: { marginLeft: -spacing.md },
  titles: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

/** Returns to the previous screen, or to `parentHref` after a deep link or a reload. */
export function navigateBack(parentHref: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(parentHref);
}
