import type { Node, NodeRule } from '@sdc/contracts';
import { router, useIsFocused } from 'expo-router';
import { t } from '../../i18n';
import { findByName, useAuthState } from '../../services';
import { getErrorMessage, ListCard, ListRow, Section } from '../../ui';
import { getRuleHref } from '../device-links';
import { useNodeRulesQuery } from './rule-queries';

function NodeRuleRow({ node, rule }: { node: Node; rule: NodeRule }) {
  const isOwnRule = useAuthState().user?.id === rule.creatorId;
  const deviceNames = rule.deviceNames
    .map((name) => findByName(node.devices, name)?.displayName ?? name)
    .join(', ');
  const creator = !isOwnRule && t('rules.node.creator', { email: rule.creatorEmail });
  return (
    <ListRow
      icon="flash-outline"
      title={rule.name}
      subtitle={[deviceNames, creator].filter(Boolean).join(' · ')}
      value={t(rule.isEnabled ? 'controls.on' : 'controls.off')}
      onPress={isOwnRule ? () => router.push(getRuleHref(rule.id)) : undefined}
    />
  );
}

/** The rules of all users that write to `node`. Only its primary user may list them. */
export function NodeRulesSection({ node }: { node: Node }) {
  const isFocused = useIsFocused();
  const { data: rules = [], error, refetch } = useNodeRulesQuery(node.id, { isFocused });
  if (rules.length === 0 && error === null) return null;

  return (
    <Section title={t('rules.node.title')}>
      <ListCard dividerInset="icon">
        {rules.map((rule) => (
          <NodeRuleRow key={rule.id} node={node} rule={rule} />
        ))}
        {error && (
          <ListRow
            icon="refresh"
            title={t('rules.node.loadFailed')}
            subtitle={getErrorMessage(error)}
            onPress={() => void refetch()}
          />
        )}
      </ListCard>
    </Section>
  );
}
