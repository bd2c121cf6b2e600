import type { PropsWithChildren, ReactNode } from 'react';
import {
  Keyboard,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { DoubleTapGuard, preventDoubleTap } from '../primitives/double-tap-guard';
import { IconButton } from '../primitives/icon-button';
import { GestureRootView, KeyboardAvoidingView } from '../primitives/native-views';
import { Text } from '../primitives/text';
import { createThemedStyles, radii, sizes, spacing, useWindowLayout } from '../theme';
import { useFocusRestoration } from './use-focus-restoration';

const LIST_HEIGHT = 560;

interface DialogProps {
  title: string;
  /** Called for Close, the backdrop, Escape and Android's Back. */
  onClose: () => void;
  /** Pinned under the content: a `Button` or a `ButtonRow`. */
  actions?: ReactNode;
  /** `rows` have their own side padding. A `list` is also a scroll container of fixed height. */
  contentType?: 'padded' | 'rows' | 'list';
}

/**
 * A bottom sheet in a compact window, otherwise a centred dialog. It is open while it is mounted,
 * so a form inside it starts from its default values each time.
 */
export function Dialog({
  title,
  onClose,
  actions,
  contentType = 'padded',
  children,
}: PropsWithChildren<DialogProps>) {
  const styles = useStyles();
  const { isCompact } = useWindowLayout();
  useFocusRestoration();

  // People tap outside a field to close the keyboard, which must not discard what they typed.
  function handleBackdropPress(event: GestureResponderEvent) {
    preventDoubleTap(event);
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      // react-native-web sets the dialog role and traps the focus only after an animation ends.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* A modal is a separate native window, with its own gesture root and insets. */}
      <GestureRootView>
        <SafeAreaProvider>
          <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
            <SafeAreaView
              edges={['top']}
              style={[styles.layer, isCompact ? styles.sheetLayer : styles.dialogLayer]}
            >
              <View
                testID="dialog-backdrop"
                style={StyleSheet.absoluteFill}
                onStartShouldSetResponder={() => true}
                onResponderRelease={handleBackdropPress}
              />
              <SafeAreaView
                edges={isCompact ? ['bottom'] : []}
                onAccessibilityEscape={onClose}
                style={[styles.surface, !isCompact && styles.dialogSurface]}
              >
                <View style={styles.header}>
                  <Text
                    headingLevel={2}
                    variant="titleLarge"
                    numberOfLines={3}
                    style={styles.title}
                  >
                    {title}
                  </Text>
                  <IconButton
                    icon="close"
                    label={t('common.close')}
                    color="onSurfaceVariant"
                    onPress={onClose}
                  />
                </View>
                {contentType === 'list' ? (
                  <View style={styles.list}>{children}</View>
                ) : (
                  <ScrollView
                    keyboardShouldPersistTaps="handled"
                    alwaysBounceVertical={false}
                    contentContainerStyle={contentType === 'padded' && styles.paddedContent}
                  >
                    {children}
                  </ScrollView>
                )}
                <View style={[styles.footer, Boolean(actions) && styles.actions]}>{actions}</View>
              </SafeAreaView>
            </SafeAreaView>
          </KeyboardAvoidingView>
        </SafeAreaProvider>
        <DoubleTapGuard />
      </GestureRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  layer: { flex: 1 },
  sheetLayer: { justifyContent: 'flex-end', paddingTop: spacing.xxl },
  dialogLayer: { alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  surface: {
    flexShrink: 1,
    width: '100%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dialogSurface: { maxWidth: sizes.formMaxWidth, borderRadius: radii.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingRight: spacing.sm,
    paddingLeft: spacing.xl,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  paddedContent: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  list: { height: LIST_HEIGHT, flexShrink: 1 },
  footer: { paddingBottom: spacing.xl },
  actions: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.xl },
}));
