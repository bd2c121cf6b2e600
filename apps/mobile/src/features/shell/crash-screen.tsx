import type { ErrorBoundaryProps } from 'expo-router';
import { ScrollView } from 'react-native';
import { t } from '../../i18n';
import { createThemedStyles, ErrorState, ThemeProvider } from '../../ui';

function CrashMessage({ onRetry }: { onRetry: () => void }) {
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.screen} contentContainerStyle={styles.content}>
      <ErrorState
        title={t('shell.crash.title')}
        message={t('shell.crash.message')}
        onRetry={onRetry}
      />
    </ScrollView>
  );
}

/** Replaces the root layout after a render error, so it cannot rely on that layout's providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <ThemeProvider>
      <CrashMessage onRetry={() => void retry()} />
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
