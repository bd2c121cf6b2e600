import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../feedback/use-announcement';
import { useKeyboardHeight } from '../primitives/native-views';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { createThemedStyles, radii, sizes, spacing, useWindowLayout } from '../theme';

const MIN_WIDTH = 360;
const DURATION_MS = 5000;
const DURATION_WITH_ACTION_MS = 10_000;

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

type ShowSnackbar = (message: string, action?: SnackbarAction) => void;

interface SnackbarState {
  id: number;
  message: string;
  action?: SnackbarAction;
}

const SnackbarContext = createContext<ShowSnackbar | null>(null);

/** Returns a stable function that shows a message in place of the current one. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (showSnackbar === null) throw new Error('useSnackbar requires a SnackbarProvider ancestor');
  return showSnackbar;
}

/** Replaces Paper's Snackbar, whose fixed `useNativeDriver` logs a warning in every browser. */
function Snackbar({ message, action, onDismiss }: SnackbarState & { onDismiss: () => void }) {
  const styles = useStyles();
  const { isCompact } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  // The offset clears the tab bar, or the keyboard and a footer that is pinned above it.
  const bottom = insets.bottom + keyboardHeight + sizes.tabBarHeight;
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onDismiss, action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [action, onDismiss]);

  function runAction() {
    onDismiss();
    action?.onPress();
  }

  return (
    <View style={[styles.wrapper, isCompact ? styles.fullWidth : styles.textWidth, { bottom }]}>
      <View role="alert" aria-live="polite" style={styles.snackbar}>
        <Text variant="bodyMedium" color="inverseOnSurface" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={runAction} stateLayerColor="inversePrimary" style={styles.action}>
            <Text variant="labelLarge" color="inversePrimary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

export function SnackbarProvider({ children }: PropsWithChildren) {
  const [snackbar, setSnackbar] = useState<SnackbarState | null>(null);
  const dismissSnackbar = useCallback(() => setSnackbar(null), []);
  const showSnackbar = useCallback<ShowSnackbar>((message, action) => {
    setSnackbar((previous) => ({ id: (previous?.id ?? 0) + 1, message, action }));
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbar && <Snackbar key={snackbar.id} {...snackbar} onDismiss={dismissSnackbar} />}
    </SnackbarContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  wrapper: {
    position: 'absolute',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  fullWidth: { width: '100%' },
  textWidth: { minWidth: MIN_WIDTH },
  snackbar: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.inverseSurface,
  },
  message: { flexGrow: 1, flexShrink: 1, marginVertical: spacing.md, marginHorizontal: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    outlineColor: colors.inversePrimary,
  },
}));
