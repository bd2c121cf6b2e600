import type { Rule } from '@sdc/contracts';
import { router } from 'expo-router';
import { t } from '../../../i18n';
import { CardStack, EmptyState, ListCard, ScrollColumn } from '../../../ui';
import { CreateButton } from '../../action-editor';
import { ChannelsRow } from '../../channels';
import { needsAttention } from '../log/run-text';
import { QueryPlaceholder } from '../rule-placeholder';
import { useRulesQuery } from '../rule-queries';
import { RuleCard } from './rule-card';

const TYPICAL_CARD_HEIGHT = 160;

function summarizeRules(rules: Rule[]): string {
  const enabledCount = rules.filter(({ isEnabled }) => isEnabled).length;
  const faultyCount = rules.filter(needsAttention).length;
  const summary = t('rules.enabledCount', { enabledCount, count: rules.length });
  if (faultyCount === 0) return summary;
  return `${summary} · ${t('rules.faultyCount', { count: faultyCount })}`;
}

const CREATE_BUTTON_PROPS = { kind: 'rule', onPress: () => router.push('/rules/new') } as const;

export function useRuleSummary(): string | undefined {
  const { data: rules = [] } = useRulesQuery();
  return rules.length > 0 ? summarizeRules(rules) : undefined;
}

/** An empty list has the button in its content instead. */
export function RulesHeaderAction() {
  return (
    Boolean(useRulesQuery().data?.length) && <CreateButton {...CREATE_BUTTON_PROPS} isInHeader />
  );
}

/** Lists the rules that need attention first. */
export function RuleList() {
  const query = useRulesQuery();
  const rules = query.data;
  if (rules?.length) {
    return (
      <CardStack
        items={[...rules.filter(needsAttention), ...rules.filter((rule) => !needsAttention(rule))]}
        renderCard={(rule) => <RuleCard rule={rule} />}
        typicalCardHeight={TYPICAL_CARD_HEIGHT}
        footer={
          <ListCard>
            <ChannelsRow />
          </ListCard>
        }
      />
    );
  }
  return (
    <ScrollColumn>
      {rules ? (
        <EmptyState
          icon="flash-outline"
          title={t('rules.empty.title')}
          message={t('rules.empty.message')}
          action={<CreateButton {...CREATE_BUTTON_PROPS} />}
        />
      ) : (
        <QueryPlaceholder query={query} title={t('rules.loadFailed')} />
      )}
    </ScrollColumn>
  );
}
