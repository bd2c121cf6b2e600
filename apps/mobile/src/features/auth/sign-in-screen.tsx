import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { useServerState, useServices } from '../../services';
import { ListCard, ListRow, OrbitIllustration, Screen, spacing, Text } from '../../ui';
import { useEmailDraft } from './email-draft';
import { ServerDialog } from './server-dialog';
import { SignInForm } from './sign-in-form';

const TITLE_AND_FORM_HEIGHT = 520;
const SERVER_ROW_HEIGHT = 92;
const MIN_ILLUSTRATION_SIZE = 96;
const MAX_ILLUSTRATION_SIZE = 224;

export function SignInScreen() {
  const { canSelectServer } = useServices().serverService;
  const serverUrl = useServerState().url;
  const [emailDraft] = useEmailDraft();
  const [isServerDialogOpen, setIsServerDialogOpen] = useState(false);
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const contentHeight = TITLE_AND_FORM_HEIGHT + (canSelectServer ? SERVER_ROW_HEIGHT : 0);
  // The illustration shrinks so that the Sign in button is visible without scrolling.
  const freeHeight = height - top - bottom - contentHeight * Math.max(1, fontScale);
  const openServerDialog = () => setIsServerDialogOpen(true);

  return (
    <Screen title={t('auth.signIn.title')} width="form" isHeaderHidden>
      <View style={styles.content}>
        {freeHeight >= MIN_ILLUSTRATION_SIZE && (
          <OrbitIllustration size={Math.min(freeHeight, MAX_ILLUSTRATION_SIZE)} />
        )}
        <View style={styles.titles}>
          <Text headingLevel={1} variant="headlineMedium" align="center">
            {t('common.appName')}
          </Text>
          <Text color="onSurfaceVariant" align="center">
            {t('auth.signIn.tagline')}
          </Text>
        </View>
        {canSelectServer && (
          <ListCard>
            <ListRow
              icon="server-outline"
              title={serverUrl === null ? t('auth.server.title') : t('auth.server.label')}
              subtitle={serverUrl?.replace('https://', '')}
              onPress={openServerDialog}
            />
          </ListCard>
        )}
        <SignInForm key={emailDraft} onServerRequired={openServerDialog} />
      </View>
      {isServerDialogOpen && <ServerDialog onClose={() => setIsServerDialogOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.xs,
  },
  titles: { gap: spacing.xs },
});
