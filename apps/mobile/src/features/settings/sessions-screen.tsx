import type { Session } from '@sdc/contracts';
import { t } from '../../i18n';
import {
  Button,
  ErrorState,
  getErrorMessage,
  IconDisc,
  ListCard,
  ListRow,
  ListSkeleton,
  Screen,
  Text,
  useSnackbar,
  useTheme,
  useTimeAgo,
} from '../../ui';
import { useRevokeSessionMutation, useSessionsQuery } from './session-queries';

function SessionRow({ session }: { session: Session }) {
  const { palettes } = useTheme();
  const showSnackbar = useSnackbar();
  const revokeMutation = useRevokeSessionMutation();
  const timeAgo = useTimeAgo(session.lastUsedAt);
  const clientName = session.clientName ?? t('settings.sessions.unknownClient');

  function revokeSession() {
    revokeMutation.mutateAsync(session.id).then(
      () => showSnackbar(t('settings.sessions.revoked', { clientName })),
      (error: unknown) => showSnackbar(getErrorMessage(error)),
    );
  }

  if (session.isCurrent) {
    return (
      <ListRow
        leading={<IconDisc icon="check" backgroundColor={palettes.teal.fillColor} />}
        title={clientName}
        subtitle={t('settings.sessions.current')}
      />
    );
  }

  return (
    <ListRow
      leading={<IconDisc icon="devices" />}
      title={clientName}
      subtitle={t('settings.sessions.lastUsed', { timeAgo })}
      action={
        <Button
          variant="destructiveText"
          size="small"
          label={t('settings.sessions.revoke')}
          aria-label={t('settings.sessions.revokeLabel', { clientName })}
          isLoading={revokeMutation.isPending}
          onPress={revokeSession}
        />
      }
    />
  );
}

export function SessionsScreen() {
  const { data: sessions, error, isPending, refetch } = useSessionsQuery();
  return (
    <Screen
      title={t('settings.sessions.title')}
      subtitle={t('settings.sessions.description')}
      parentHref="/settings"
    >
      {isPending && <ListSkeleton />}
      {error && !sessions && (
        <ErrorState
          title={t('settings.sessions.loadFailed')}
          message={getErrorMessage(error)}
          onRetry={() => void refetch()}
        />
      )}
      {sessions && (
        <>
          <ListCard dividerInset="disc">
            {sessions.map((session) => (
              <SessionRow key={session.id} session={session} />
            ))}
          </ListCard>
          <Text variant="bodyMedium" color="onSurfaceVariant">
            {t('settings.sessions.introduction')}
          </Text>
        </>
      )}
    </Screen>
  );
}
