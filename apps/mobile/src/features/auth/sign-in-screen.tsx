import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../i18n';
import { useServerState, useServices } from '../../services';
import { ListCard, ListRow, OrbitIllustration, Screen, spacing, Text } from '../../ui';
import { useEmailDraft } from './email-draft';
import { ServerDialog } from './server-dialog';
import { SignInForm } from './sign-in-form';

const MIN_HEIGHT_FOR_LARGE_ILLUSTRATION = 780;
const SMALL_ILLUSTRATION_SIZE = 128;

export function SignInScreen() {
  const { canSelectServer } = useServices().serverService;
  const serverUrl = useServerState().url;
  const [emailDraft] = useEmailDraft();
  const [isServerDialogOpen, setIsServerDialogOpen] = useState(false);
  const { height } = useWindowDimensions();
  const isIllustrationSmall = canSelectServer || height < MIN_HEIGHT_FOR_LARGE_ILLUSTRATION;
  const openServerDialog = () => setIsServerDialogOpen(true);

  return (
    <Screen title={t('auth.signIn.title')} width="form" isHeaderHidden>
      <View style={styles.content}>
        <OrbitIllustration size={isIllustrationSmall ? SMALL_ILLUSTRATION_SIZE : undefined} />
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
              subtitle={serverUrl ?? undefined}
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
