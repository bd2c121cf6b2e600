import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { t } from '../../../i18n';
import { useAuthState, useServices } from '../../../services';
import { Button, EmptyState, Notice } from '../../../ui';
import { connectToServer, getAuthErrorMessage } from '../../auth';

/** A link can name any server, so the user sees which one will receive the password. */
export function ServerStep({ serverUrl }: { serverUrl: string }) {
  const { authService, serverService } = useServices();
  const authState = useAuthState();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      await authService.signOut();
      await connectToServer(serverService, serverUrl);
      // The server may have redirected to another address.
      router.setParams({ server: serverService.state.getState().url });
    },
  });

  return (
    <>
      {authState.status === 'signedIn' && (
        <Notice message={t('invitations.server.signOutWarning', { server: authState.serverUrl })} />
      )}
      <Notice tone="error" message={error && getAuthErrorMessage(error)} />
      <EmptyState
        illustration="icon"
        icon="server-outline"
        title={t('invitations.server.title', { server: serverUrl.replace('https://', '') })}
        message={t('invitations.server.message')}
        action={
          <Button
            label={t('invitations.server.connect')}
            isLoading={isPending}
            onPress={() => mutate()}
          />
        }
      />
    </>
  );
}
