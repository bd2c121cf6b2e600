import { useFocusEffect } from 'expo-router';
import {
  createContext,
  use,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { KeyboardStickyView } from '../primitives/native-views';
import { createThemedStyles, spacing } from '../theme';
import { FooterHeightContext, FormScrollView } from './form-scroll-view';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useColumnStyle, type ColumnWidth } from './use-column-style';
import { useHardwareBack } from './use-hardware-back';

/** App-wide status that every screen shows under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps extends ScreenHeaderProps {
  width?: ColumnWidth;
  /**
   * False for a screen with its own list. The children then fill the screen's whole width, and the
   * list takes its `contentContainerStyle` from `useColumnStyle`.
   */
  isScrollable?: boolean;
  isHeaderHidden?: boolean;
  isBannerHidden?: boolean;
  /** Pinned under the header, such as tabs or a progress indicator. */
  subheader?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
}

export function Screen({
  width = 'content',
  isScrollable = true,
  isHeaderHidden,
  isBannerHidden,
  subheader,
  footer,
  children,
  ...headerProps
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnStyle(width);
  const banner = use(ScreenBannerContext);
  const [footerHeight, setFooterHeight] = useState(0);
  useDocumentTitle(headerProps.title);
  useHardwareBack(headerProps.onBack);

  return (
    <View
      role="main"
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        },
      ]}
    >
      <View style={columnStyle}>
        {!isHeaderHidden && <ScreenHeader {...headerProps} />}
        {!isBannerHidden && banner}
        {subheader && <View style={styles.subheader}>{subheader}</View>}
      </View>
      <FooterHeightContext value={footer ? footerHeight : 0}>
        {isScrollable ? (
          <FormScrollView
            // Lets a keyboard scroll content that has no controls.
            tabIndex={Platform.select({ web: 0 as const })}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[columnStyle, styles.content]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={styles.staticContent}>{children}</View>
        )}
      </FooterHeightContext>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[columnStyle, styles.footer]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  subheader: { gap: spacing.sm, paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.xxl },
  staticContent: { flex: 1 },
  footer: { gap: spacing.sm, paddingVertical: spacing.md, backgroundColor: colors.background },
}));

/** Names the browser tab and its history entry while the screen is focused. */
function useDocumentTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = `${title} · ${t('common.appName')}`;
    }, [title]),
  );
}
