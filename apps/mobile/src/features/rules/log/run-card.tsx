import type { RuleRun, RuleStep } from '@sdc/contracts';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { useNodeStore } from '../../../services';
import { Button, Card, formatDuration, formatTime, spacing, Tag, Text } from '../../../ui';
import { getNodeHref } from '../../device-links';
import { capitalizeText } from '../sentence/phrase';
import { useRuleText } from '../sentence/rule-context';
import { describeStep, explainStep, formatMoment, getRunStatus } from './run-text';
import { StepRow } from './step-row';

const TONE_BY_STATUS = {
  waiting: 'primary',
  running: 'primary',
  succeeded: 'success',
  skipped: 'neutral',
  failed: 'error',
} as const;

function describeOutcome(run: RuleRun): string {
  const seconds = (Date.parse(run.endedAt ?? run.startedAt) - Date.parse(run.startedAt)) / 1000;
  return run.status === 'succeeded' && seconds >= 1
    ? t('rules.runs.doneIn', { duration: formatDuration(seconds) })
    : t(`rules.runs.statuses.${getRunStatus(run)}`);
}

function RunStep({ step }: { step: RuleStep }) {
  const { nodeId = '' } = step;
  const title = useRuleText((context) => describeStep(step, context));
  const nodeName = useNodeStore(({ nodesById }) => nodesById.get(nodeId)?.name);
  return (
    <StepRow
      status={step.status}
      title={title}
      detail={explainStep(step)}
      trailingText={formatTime(step.updatedAt)}
    >
      {nodeName !== undefined && step.reason === 'node_offline' && (
        <Button
          variant="text"
          size="small"
          label={t('rules.runs.openDevice', { name: nodeName })}
          onPress={() => router.push(getNodeHref(nodeId))}
          style={styles.link}
        />
      )}
    </StepRow>
  );
}

export function RunCard({ run }: { run: RuleRun }) {
  const { reason, steps } = run;
  const title = capitalizeText(formatMoment(run.startedAt));
  const hasStarted = steps.some(({ type }) => type === 'action');
  return (
    <Card role="group" aria-label={title}>
      <View style={styles.header}>
        <Text headingLevel={2} variant="titleMedium">
          {title}
        </Text>
        <Tag tone={TONE_BY_STATUS[getRunStatus(run)]} label={describeOutcome(run)} />
      </View>
      <View role="list" style={styles.steps}>
        {steps.map((step, index) => (
          <RunStep key={index} step={step} />
        ))}
      </View>
      {reason && !hasStarted && (
        <Text variant="bodyMedium" color="onSurfaceVariant">
          {t(`rules.runs.reasons.${reason}`)}{' '}
          {t(`rules.runs.${run.isWaiting ? 'stillWaiting' : 'nothingSwitched'}`)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  steps: { gap: spacing.md },
  link: { alignSelf: 'flex-start', maxWidth: '100%', marginLeft: -spacing.md },
});
