import type { Node } from '@sdc/contracts';
import { useState } from 'react';
import { t } from '../../i18n';
import { useNodeStore, type DirectoryEntry } from '../../services';
import { ListCard, ListRow, ListSkeleton, Section, Text } from '../../ui';
import { NodeDisc } from '../device-links';

const COLLAPSED_ROW_COUNT = 20;

function describeShares({ access, primaryEmail, shares }: Node): string {
  if (access.role === 'secondary') return t('settings.deletion.sharedBy', { email: primaryEmail });
  if (shares.length === 0) return t('settings.deletion.notShared');
  return t('settings.deletion.sharedWith', { emails: shares.map(({ email }) => email).join(', ') });
}

function NodeRow({ entry }: { entry: DirectoryEntry }) {
  const subtitle = useNodeStore((state) => {
    const node = state.nodesById.get(entry.id);
    return node && describeShares(node);
  });
  return (
    <ListRow leading={<NodeDisc nodeId={entry.id} />} title={entry.name} subtitle={subtitle} />
  );
}

function NodeSection({ role }: Pick<DirectoryEntry, 'role'>) {
  const entries = useNodeStore((state) => state.directory).filter((entry) => entry.role === role);
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  const count = entries.length;
  if (count === 0) return null;

  return (
    <Section
      title={
        role === 'primary'
          ? t('settings.deletion.ownedNodes', { count })
          : t('settings.deletion.sharedNodes', { count })
      }
    >
      <ListCard dividerInset="disc">
        {entries.slice(0, rowLimit).map((entry) => (
          <NodeRow key={entry.id} entry={entry} />
        ))}
        {count > rowLimit && (
          <ListRow
            tone="primary"
            title={t('settings.deletion.showAll', { nodeCount: count })}
            onPress={() => setRowLimit(Infinity)}
          />
        )}
      </ListCard>
    </Section>
  );
}

/** Lists the nodes and shares that deleting the account releases. */
export function ReleasedNodes() {
  const isLoading = useNodeStore(
    ({ dataStatus }) => dataStatus === 'loading' || dataStatus === 'partial',
  );
  const hasNodes = useNodeStore((state) => state.directory.length > 0);
  if (isLoading) return <ListSkeleton />;
  if (!hasNodes) return <Text color="onSurfaceVariant">{t('settings.deletion.noNodes')}</Text>;

  return (
    <>
      <NodeSection role="primary" />
      <NodeSection role="secondary" />
    </>
  );
}
