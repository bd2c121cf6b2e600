import { useLocalSearchParams } from 'expo-router';
import { t } from '../../../i18n';
import { useFirstLiveValue } from '../../action-editor';
import { MissingRuleScreen } from '../rule-placeholder';
import { useRulesQuery } from '../rule-queries';
import { getRuleDraft } from './rule-draft';
import { RuleForm } from './rule-form';

function StoredRuleForm({ id }: { id: string }) {
  const rule = useRulesQuery().data?.find((candidate) => candidate.id === id);
  const initialRule = useFirstLiveValue(rule);
  if (initialRule === undefined) return <MissingRuleScreen title={t('automations.edit.rule')} />;
  return <RuleForm initialDraft={getRuleDraft(initialRule)} rule={rule} isDeleted={!rule} />;
}

export function RuleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StoredRuleForm key={id} id={id} />;
}
