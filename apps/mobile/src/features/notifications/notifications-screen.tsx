import { useMemo, useState } from 'react';
import { t } from '../../i18n';
import { useNodeStore, type DirectoryEntry } from '../../services';
import {
  Button,
  CardList,
  EmptyState,
  getErrorMessage,
  Screen,
  ScrollColumn,
  useSnackbar,
} from '../../ui';
import { SnapshotGate } from '../loading-states';
import { NotificationRow } from './notification-row';
import { useMarkReadMutation } from './read-state';
import { ReleaseDialog } from './release-dialog';

export function NotificationsScreen() {
  const notifications = useNodeStore((state) => state.notifications);
  const sections = useMemo(() => [{ items: notifications }], [notifications]);
  const showSnackbar = useSnackbar();
  const markReadMutation = useMarkReadMutation();
  const [nodeToRelease, setNodeToRelease] = useState<DirectoryEntry | null>(null);
  const unreadIds = notifications.filter(({ isRead }) => !isRead).map(({ id }) => id);
  const count = unreadIds.length;

  function markAllRead() {
    markReadMutation.mutate(unreadIds, {
      onError: (error) => showSnackbar(getErrorMessage(error)),
    });
  }

  return (
    <Screen
      title={t('notifications.title')}
      subtitle={count > 0 ? t('notifications.unreadCount', { count }) : undefined}
      isScrollable={false}
      actions={
        count > 0 && (
          <Button
            variant="text"
            size="small"
            label={t('notifications.markAllRead')}
            onPress={markAllRead}
          />
        )
      }
    >
      <SnapshotGate>
        {notifications.length > 0 ? (
          <CardList
            sections={sections}
            renderItem={(item) => (
              <NotificationRow notification={item} onRelease={setNodeToRelease} />
            )}
          />
        ) : (
          <ScrollColumn>
            <EmptyState
              illustration="icon"
              icon="bell-outline"
              title={t('notifications.empty.title')}
              message={t('notifications.empty.message')}
            />
          </ScrollColumn>
        )}
      </SnapshotGate>
      {nodeToRelease && (
        <ReleaseDialog node={nodeToRelease} onClose={() => setNodeToRelease(null)} />
      )}
    </Screen>
  );
}
