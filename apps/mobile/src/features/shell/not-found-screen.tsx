import { router } from 'expo-router';
import { t } from '../../i18n';
import { useAuthState } from '../../services';
import { Button, EmptyState, Screen } from '../../ui';

export function NotFoundScreen() {
  const isSignedIn = useAuthState().status === 'signedIn';
  return (
    <Screen title={t('shell.notFound.title')} isHeaderHidden>
      <EmptyState
        icon="home-search"
        title={t('shell.notFound.title')}
        message={t('shell.notFound.message')}
        action={
          <Button
            label={isSignedIn ? t('shell.notFound.action') : t('auth.signIn.title')}
            onPress={() => router.replace(isSignedIn ? '/' : '/sign-in')}
          />
        }
      />
    </Screen>
  );
}
