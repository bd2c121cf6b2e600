import {
  RULE_SECTIONS,
  type Rule,
  type RuleCheck,
  type RulePart,
  type RuleSection,
  type RuleTestResult,
} from '@sdc/contracts';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import {
  Button,
  ButtonRow,
  createThemedStyles,
  Dialog,
  getErrorMessage,
  Notice,
  radii,
  spacing,
  Text,
} from '../../../ui';
import { getRuleHref } from '../../device-links';
import { formatMoment } from '../log/run-text';
import { StepRow } from '../log/step-row';
import { QueryPlaceholder } from '../rule-placeholder';
import { describeValue } from '../sentence/device-params';
import { describePart } from '../sentence/part-phrases';
import { useRuleText, type RuleContext } from '../sentence/rule-context';
import type { RuleDraft } from './rule-draft';

interface CheckRowProps {
  section: RuleSection;
  part: RulePart;
  check: RuleCheck;
}

/** A trigger that is met has `dueAt` until its duration has passed. */
function getVerdict({ wouldRun, triggers }: RuleTestResult, rule: Rule | undefined): string {
  if (!wouldRun) return t('rules.runs.test.wouldNotRun');
  if (rule?.isEnabled === false) return t('rules.runs.test.wouldRunIfEnabled');
  const isDue = triggers.some(({ isMet, dueAt }) => isMet && dueAt === undefined);
  return t(`rules.runs.test.${isDue ? 'wouldRun' : 'wouldRunLater'}`);
}

function explainCheck({ part, check }: CheckRowProps, context: RuleContext): string {
  const { reason, value = null, dueAt, protection } = check;
  const dueKey = part.type === 'write' ? 'rules.runs.test.endsAt' : 'rules.runs.dueAt';
  return [
    part.type === 'param' &&
      value !== null &&
      t('rules.runs.test.currentValue', { value: describeValue(part, value, context) }),
    reason && reason !== 'condition_not_met' && t(`rules.runs.reasons.${reason}`),
    dueAt && t(dueKey, { time: formatMoment(dueAt) }),
    protection && t(`rules.protection.${protection}`),
  ]
    .filter(Boolean)
    .join(' ');
}

function CheckRow(props: CheckRowProps) {
  const { section, part, check } = props;
  const text = useRuleText((context) => describePart(part, context));
  const detail = useRuleText((context) => explainCheck(props, context));
  const [metKey, unmetKey, unmetStatus] =
    section === 'actions'
      ? (['ready', 'blocked', 'failed'] as const)
      : (['met', 'notMet', 'skipped'] as const);
  const heading = t(`rules.editor.sections.${section}`);
  return (
    <StepRow
      status={check.isMet ? 'succeeded' : unmetStatus}
      title={t('rules.runs.withDetail', { text: heading, detail: text })}
      detail={detail}
      trailingText={t(`rules.runs.test.${check.isMet ? metKey : unmetKey}`)}
    />
  );
}

interface TestDialogProps {
  draft: RuleDraft;
  rule: Rule | undefined;
  /** False while `draft` differs from `rule`, which a run by hand would use. */
  isSaved: boolean;
  onClose: () => void;
}

export function TestDialog({ draft, rule, isSaved, onClose }: TestDialogProps) {
  const styles = useStyles();
  const { ruleService } = useServices();
  const query = useQuery({
    queryKey: ['ruleTest', draft],
    queryFn: () => ruleService.testRule(draft),
    gcTime: 0,
  });
  const run = useMutation({
    mutationFn: (id: string) => ruleService.runRule(id),
    onSuccess(_, id) {
      onClose();
      router.push(getRuleHref(id, 'runs'));
    },
  });
  const result = query.data;
  const savedRuleId = isSaved ? rule?.id : undefined;

  return (
    <Dialog
      title={result ? getVerdict(result, rule) : t('rules.runs.test.action')}
      onClose={onClose}
      actions={
        <>
          <Notice tone="error" message={run.error && getErrorMessage(run.error)} />
          <ButtonRow>
            {savedRuleId !== undefined && (
              <Button
                variant="tonal"
                label={t('rules.runs.manualRun.action')}
                isLoading={run.isPending}
                onPress={() => run.mutate(savedRuleId)}
              />
            )}
            <Button label={t('common.done')} onPress={onClose} />
          </ButtonRow>
        </>
      }
    >
      {result ? (
        <>
          <Text variant="bodyMedium" color="onSurfaceVariant">
            {t('rules.runs.test.explanation')} {!savedRuleId && t('rules.runs.test.saveFirst')}
          </Text>
          <View role="list" tabIndex={0} style={styles.checks}>
            {RULE_SECTIONS.flatMap((section) =>
              draft[section].map((part, index) => {
                const check = result[section][index];
                return (
                  check && <CheckRow key={`${section}.${index}`} {...{ section, part, check }} />
                );
              }),
            )}
          </View>
        </>
      ) : (
        <QueryPlaceholder query={query} title={t('rules.runs.test.failed')} />
      )}
    </Dialog>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  checks: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
}));
