import type { FirmwareUpdate } from '@sdc/contracts';
import { t } from '../../i18n';
import { useNode } from '../../services';
import {
  EmptyState,
  ErrorState,
  getErrorMessage,
  ListSkeleton,
  Screen,
  Section,
  useColumnStyle,
  VirtualList,
} from '../../ui';
import { UpdateCard } from './firmware-update-card';
import { useUpdatesQuery } from './update-queries';

const TYPICAL_ROW_HEIGHT = 200;

function NodeUpdate({ update }: { update: FirmwareUpdate }) {
  const node = useNode(update.nodeId);
  if (node === undefined) return null;
  return (
    <Section title={node.name}>
      <UpdateCard update={update} node={node} />
    </Section>
  );
}

function UpdatesPlaceholder({ query }: { query: ReturnType<typeof useUpdatesQuery> }) {
  if (query.isPending) return <ListSkeleton />;
  return query.error ? (
    <ErrorState
      title={t('firmware.list.loadFailed')}
      message={getErrorMessage(query.error)}
      isRetrying={query.isFetching}
      onRetry={() => void query.refetch()}
    />
  ) : (
    <EmptyState
      illustration="icon"
      icon="update"
      title={t('firmware.list.emptyTitle')}
      message={t('firmware.list.emptyMessage')}
    />
  );
}

/** The updates of all nodes that the user owns. */
export function UpdatesScreen() {
  const query = useUpdatesQuery();
  const columnStyle = useColumnStyle('content');
  const updates = query.isSuccess ? query.data : [];
  return (
    <Screen
      title={t('firmware.list.title')}
      parentHref="/settings"
      isScrollable={updates.length === 0}
    >
      {updates.length === 0 ? (
        <UpdatesPlaceholder query={query} />
      ) : (
        <VirtualList
          data={updates}
          keyExtractor={({ nodeId }) => nodeId}
          typicalRowHeight={TYPICAL_ROW_HEIGHT}
          contentContainerStyle={columnStyle}
          renderItem={({ item }) => <NodeUpdate update={item} />}
        />
      )}
    </Screen>
  );
}
