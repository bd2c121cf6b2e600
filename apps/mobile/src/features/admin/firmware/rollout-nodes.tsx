import type { Rollout, RolloutNode, UpdateStatus } from '@sdc/contracts';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { Chip, ListCard, Section, spacing } from '../../../ui';
import { PAGE_SIZE } from '../admin-queries';
import { Pager } from '../query-content';
import { RolloutNodeRow } from './rollout-node-row';
import { countStatuses, NODE_STATUSES } from './rollout-status';

/** The order within a status is the rollout's, so that rows stay in position as they progress. */
function sortByStatus(nodes: RolloutNode[]): RolloutNode[] {
  return NODE_STATUSES.flatMap((status) => nodes.filter((node) => node.status === status));
}

export function RolloutNodes({ rollout: { id, nodes } }: { rollout: Rollout }) {
  const [view, setView] = useState<{ status?: UpdateStatus; pageIndex: number }>({ pageIndex: 0 });
  const counts = countStatuses(nodes, NODE_STATUSES);
  const status = counts.find((count) => count.status === view.status)?.status;
  const matches = status ? nodes.filter((node) => node.status === status) : sortByStatus(nodes);
  const lastPageIndex = Math.max(Math.ceil(matches.length / PAGE_SIZE) - 1, 0);
  const pageIndex = Math.min(view.pageIndex, lastPageIndex);
  const showPage = (offset: number) => setView({ status, pageIndex: pageIndex + offset });
  const allLabel = t('rollouts.nodes.all', { count: nodes.length });

  return (
    <Section title={t('rollouts.nodes.title')}>
      {nodes.length > 1 && (
        <View role="radiogroup" aria-label={t('admin.fleet.columns.status')} style={styles.chips}>
          {[{ status: undefined, label: allLabel }, ...counts].map((option) => (
            <Chip
              key={option.status ?? 'all'}
              label={option.label}
              isSelected={option.status === status}
              onPress={() => setView({ status: option.status, pageIndex: 0 })}
            />
          ))}
        </View>
      )}
      <ListCard>
        {matches.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE).map((node) => (
          <RolloutNodeRow key={node.nodeId} rolloutId={id} node={node} />
        ))}
      </ListCard>
      <Pager
        pageNumber={pageIndex + 1}
        showPreviousPage={pageIndex > 0 ? () => showPage(-1) : undefined}
        showNextPage={pageIndex < lastPageIndex ? () => showPage(1) : undefined}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
