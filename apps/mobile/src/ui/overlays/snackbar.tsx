import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '../feedback/use-announcement';
import { radii, sizes, spacing } from '../theme';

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

export function SnackbarProvider({ children }: PropsWithChildren) {
  const [snackbar, setSnackbar] = useState<SnackbarState | null>(null);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  useAnnouncement(snackbar?.message);

  const showSnackbar = useCallback<ShowSnackbar>((message, action) => {
    setSnackbar((previous) => ({ id: (previous?.id ?? 0) + 1, message, action }));
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbar && (
        <Snackbar
          key={snackbar.id}
          visible
          role="alert"
          elevation={0}
          duration={snackbar.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
          action={snackbar.action && { ...snackbar.action, contentStyle: styles.action }}
          onDismiss={() => setSnackbar((current) => (current === snackbar ? null : current))}
          // The offset clears the tab bar, or the keyboard and a footer that is pinned above it.
          wrapperStyle={[styles.wrapper, { bottom: keyboardHeight + sizes.tabBarHeight }]}
          style={styles.snackbar}
        >
          {snackbar.message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    maxWidth: sizes.formMaxWidth + 2 * spacing.lg,
    alignSelf: 'center',
  },
  snackbar: {
    minHeight: sizes.row,
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    borderRadius: radii.field,
  },
  action: { minHeight: sizes.touchTarget },
});
