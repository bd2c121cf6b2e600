import { ApiError, findInvitationToken, INVITATION_PATH } from '@sdc/contracts';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { t } from '../../../i18n';
import {
  createQueryClient,
  parseServerAddress,
  useAuthState,
  useServerState,
  useServices,
} from '../../../services';
import { Button, EmptyState, Screen, useWindowLayout } from '../../../ui';
import { PeoplePlaceholder } from '../people/people-placeholder';
import { AcceptanceStep } from './acceptance-step';
import { AccountStep } from './account-step';
import { InvitationSummary } from './invitation-summary';
import { ServerStep } from './server-step';

/** The `scheme` of app.json. A phone cannot associate the app with every server's own domain. */
const APP_LINK_PREFIX = `smartdevicecontrol:/${INVITATION_PATH}`;

function useHomeHref() {
  return useAuthState().user ? '/' : '/sign-in';
}

function UnusableLink({ reason }: { reason: 'closed' | 'incomplete' }) {
  const homeHref = useHomeHref();
  return (
    <EmptyState
      illustration="icon"
      icon="link-variant-off"
      title={t(`invitations.received.${reason}.title`)}
      message={t(`invitations.received.${reason}.message`)}
      action={<Button label={t('common.continue')} onPress={() => router.dismissTo(homeHref)} />}
    />
  );
}

function InvitationContent({ token, serverUrl }: { token: string; serverUrl: string }) {
  const { peopleService, pendingInvitationStore, serverService } = useServices();
  const { user } = useAuthState();
  const isPhoneBrowser = useWindowLayout().isCompact && !serverService.canSelectServer;
  const query = useQuery({
    queryKey: ['invitation', token],
    queryFn: () => peopleService.previewInvitation(token),
    refetchOnWindowFocus: false,
  });
  const isClosed = query.error instanceof ApiError && query.error.code === 'forbidden';
  const pendingToken = user === null && !isClosed ? token : null;
  useEffect(() => {
    pendingInvitationStore.saveToken(pendingToken);
  }, [pendingInvitationStore, pendingToken]);

  if (isClosed) return <UnusableLink reason="closed" />;
  const preview = query.data;
  if (!preview)
    return <PeoplePlaceholder query={query} errorTitle={t('invitations.received.loadFailed')} />;
  const appUrl = `${APP_LINK_PREFIX}?server=${encodeURIComponent(serverUrl)}#${token}`;
  return (
    <>
      <InvitationSummary preview={preview} />
      {user ? (
        <AcceptanceStep token={token} preview={preview} userEmail={user.email} />
      ) : (
        <AccountStep token={token} preview={preview} />
      )}
      {isPhoneBrowser && (
        <Button
          variant="text"
          label={t('invitations.received.openApp')}
          onPress={() => void Linking.openURL(appUrl)}
        />
      )}
    </>
  );
}

function LinkedInvitation() {
  const { '#': fragment = '', server } = useLocalSearchParams<{ '#'?: string; server?: string }>();
  const { canSelectServer } = useServices().serverService;
  const selectedUrl = useServerState().url;
  const [queryClient] = useState(createQueryClient);
  const token = findInvitationToken(fragment);
  const serverUrl =
    canSelectServer && server !== undefined ? parseServerAddress(server) : selectedUrl;

  if (token === null || serverUrl === null) return <UnusableLink reason="incomplete" />;
  return (
    <QueryClientProvider client={queryClient}>
      {serverUrl === selectedUrl ? (
        <InvitationContent token={token} serverUrl={serverUrl} />
      ) : (
        <ServerStep serverUrl={serverUrl} />
      )}
    </QueryClientProvider>
  );
}

/** Opens with or without a session, and accepts nothing until the user confirms. */
export function InvitationScreen() {
  return (
    <Screen title={t('invitations.received.title')} width="form" parentHref={useHomeHref()}>
      <LinkedInvitation />
    </Screen>
  );
}
