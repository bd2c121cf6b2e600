import { RULE_LIMITS, type RulePart, type RuleSection } from '@sdc/contracts';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { Button, Card, Icon, sizes, spacing, Text, type IconName } from '../../../ui';
import { useRulesQuery } from '../rule-queries';
import type { RuleContext } from '../sentence/rule-context';
import { listPartOffers } from './new-parts';
import { PartRow } from './part-row';
import { PhraseLine } from './phrase-line';
import { findCoordinates, type DraftProblem, type RuleDraft } from './rule-draft';

const SECTIONS: Record<RuleSection, { icon: IconName; maxCount: number }> = {
  triggers: { icon: 'flash-outline', maxCount: RULE_LIMITS.maxTriggerCount },
  conditions: { icon: 'filter-outline', maxCount: RULE_LIMITS.maxConditionCount },
  actions: { icon: 'play-outline', maxCount: RULE_LIMITS.maxActionCount },
};

interface SectionCardProps {
  section: RuleSection;
  draft: RuleDraft;
  problems: DraftProblem[];
  context: RuleContext;
  onChange: (draft: RuleDraft) => void;
}

export function SectionCard({ section, draft, problems, context, onChange }: SectionCardProps) {
  const { icon, maxCount } = SECTIONS[section];
  const title = t(`rules.editor.sections.${section}`);
  const parts: RulePart[] = draft[section];
  const { data: rules = [] } = useRulesQuery();
  const [isAdding, setIsAdding] = useState(false);
  const needsPart = parts.length === 0 && section !== 'conditions';

  function changeParts(newParts: RulePart[]) {
    setIsAdding(false);
    onChange({ ...draft, [section]: newParts });
  }

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <Icon name={icon} size={20} color="primary" />
        <Text headingLevel={2} variant="titleMedium" style={styles.title}>
          {title}
        </Text>
        {!needsPart && parts.length < maxCount && (
          <Button
            variant="text"
            size="small"
            icon={isAdding ? 'close' : 'plus'}
            label={t(isAdding ? 'common.cancel' : 'rules.editor.add')}
            aria-label={isAdding ? undefined : t(`rules.editor.addLabels.${section}`)}
            onPress={() => setIsAdding(!isAdding)}
          />
        )}
      </View>
      {(isAdding || needsPart) && (
        <View style={styles.offers}>
          <PhraseLine
            phrases={listPartOffers(section, context, findCoordinates([...rules, draft]))}
            onChange={(part) => changeParts([...parts, part])}
          />
        </View>
      )}
      {parts.length > 1 && (
        <Text variant="labelMedium" color="onSurfaceVariant">
          {t(`rules.editor.hints.${section}`)}
        </Text>
      )}
      {parts.map((part, index) => (
        <PartRow
          key={index}
          {...{ section, parts, part, index, context }}
          problem={problems.find(({ field }) => field.startsWith(`${section}.${index}.`))?.message}
          onChange={changeParts}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: -spacing.md,
  },
  title: { flex: 1 },
  offers: { paddingBottom: spacing.sm },
});
