import type { Rule } from '@sdc/contracts';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { useIsServerReachable, useServices } from '../../../services';
import {
  Button,
  CardStack,
  Chip,
  ConfirmationDialog,
  EmptyState,
  Screen,
  ScrollColumn,
  spacing,
} from '../../../ui';
import { getAutomationsHref } from '../../device-links';
import { MissingRuleScreen, QueryPlaceholder } from '../rule-placeholder';
import { useRuleCache, useRulesQuery, useRunsQuery } from '../rule-queries';
import { RunCard } from './run-card';

const FILTERS = ['all', 'succeeded', 'skipped', 'failed'] as const;
const TYPICAL_CARD_HEIGHT = 200;

type RunFilter = (typeof FILTERS)[number];

function RunList({ ruleId, filter }: { ruleId: string; filter: RunFilter }) {
  const query = useRunsQuery(ruleId);
  const runs = query.data?.filter(({ status }) => filter === 'all' || status === filter);
  if (runs?.length) {
    return (
      <CardStack
        key={filter}
        items={runs}
        renderCard={(run) => <RunCard run={run} />}
        typicalCardHeight={TYPICAL_CARD_HEIGHT}
      />
    );
  }
  return (
    <ScrollColumn>
      {runs ? (
        <EmptyState
          illustration="icon"
          icon="history"
          title={t(`rules.runs.empty.${filter === 'all' ? 'title' : 'filtered'}`)}
          message={t('rules.runs.empty.message')}
        />
      ) : (
        <QueryPlaceholder query={query} title={t('rules.runs.loadFailed')} />
      )}
    </ScrollColumn>
  );
}

function RunButton({ rule }: { rule: Rule }) {
  const { ruleService } = useServices();
  const { reloadRuns } = useRuleCache();
  const isServerReachable = useIsServerReachable();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="tonal"
        icon="play"
        label={t('rules.runs.manualRun.action')}
        disabled={!isServerReachable}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={t('rules.runs.manualRun.title', { name: rule.name })}
          message={t('rules.runs.manualRun.message')}
          confirmLabel={t('rules.runs.manualRun.confirm')}
          onConfirm={() => ruleService.runRule(rule.id).finally(() => void reloadRuns(rule.id))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function RunLogScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const rule = useRulesQuery().data?.find((candidate) => candidate.id === id);
  const [filter, setFilter] = useState<RunFilter>('all');
  if (rule === undefined) return <MissingRuleScreen title={t('rules.runs.title')} />;

  return (
    <Screen
      isScrollable={false}
      title={t('rules.runs.title')}
      subtitle={rule.name}
      parentHref={getAutomationsHref('rules')}
      subheader={
        <View role="radiogroup" aria-label={t('rules.runs.filterLabel')} style={styles.filters}>
          {FILTERS.map((value) => (
            <Chip
              key={value}
              label={value === 'all' ? t('rules.runs.all') : t(`rules.runs.statuses.${value}`)}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </View>
      }
      footer={<RunButton rule={rule} />}
    >
      <RunList ruleId={id} filter={filter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
