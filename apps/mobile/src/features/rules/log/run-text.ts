import type { Rule, RulePart, RuleRun, RuleStep } from '@sdc/contracts';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { t } from '../../../i18n';
import { formatDateTime, formatTime } from '../../../ui';
import { describeValue } from '../sentence/device-params';
import { describePart } from '../sentence/part-phrases';
import { capitalizeText } from '../sentence/phrase';
import type { RuleContext } from '../sentence/rule-context';
import type { Status } from '../status-line';

export const APPEARANCE_BY_STATUS: Record<RuleStep['status'], Omit<Status, 'text'>> = {
  waiting: { icon: 'clock-outline', color: 'primary' },
  running: { icon: 'play-circle', color: 'primary' },
  succeeded: { icon: 'check-circle', color: 'success' },
  skipped: { icon: 'minus-circle-outline', color: 'onSurfaceVariant' },
  failed: { icon: 'alert-circle', color: 'error' },
};

/** Returns "today, 07:12" or "2 Mar 2027, 16:40". */
export function formatMoment(timestamp: string): string {
  const time = formatTime(timestamp);
  if (isToday(timestamp)) return t('rules.runs.today', { time });
  return isYesterday(timestamp) ? t('rules.runs.yesterday', { time }) : formatDateTime(timestamp);
}

export function getRunStatus({ status, isWaiting }: RuleRun): RuleStep['status'] {
  return isWaiting ? 'waiting' : status;
}

export function needsAttention({ isEnabled, problems, lastRun }: Rule): boolean {
  return problems.length > 0 || (isEnabled && lastRun?.status === 'failed');
}

function appendDetail(text: string, detail: string | null): string {
  return detail ? t('rules.runs.withDetail', { text, detail }) : text;
}

export function getRuleStatus({ isEnabled, problems: [problem], lastRun }: Rule): Status {
  if (problem) return { ...APPEARANCE_BY_STATUS.failed, text: problem.message };
  if (lastRun === null || (!isEnabled && lastRun.status !== 'running')) {
    const text = t(`rules.runs.summaries.${isEnabled ? 'none' : 'disabled'}`);
    return { ...APPEARANCE_BY_STATUS.skipped, text };
  }
  const status = getRunStatus(lastRun);
  const summary = t(`rules.runs.summaries.${status}`, { time: formatMoment(lastRun.startedAt) });
  const reason = lastRun.reason && t(`rules.runs.reasons.${lastRun.reason}`);
  return { ...APPEARANCE_BY_STATUS[status], text: appendDetail(summary, reason) };
}

function getStepPart(step: RuleStep): RulePart | null {
  if (step.type === 'trigger') return step.trigger;
  if (step.type === 'condition') return step.condition;
  if (step.type === 'action') return step.action;
  return { ...step.action, value: step.action.revert?.value ?? null, revert: undefined };
}

export function describeStep(step: RuleStep, context: RuleContext): string {
  const part = getStepPart(step);
  if (part === null) return t('rules.runs.manualStart');
  const text = capitalizeText(describePart(part, context));
  const { value = null } = step;
  if (part.type === 'alert' && typeof value === 'string') return appendDetail(text, value);
  if (part.type !== 'param' || value === null) return text;
  return t('rules.runs.withValue', { text, value: describeValue(part, value, context) });
}

/** Returns an empty string for a step that succeeded and needs no explanation. */
export function explainStep(step: RuleStep): string {
  const { status, reason, dueAt, offlineSince } = step;
  if (reason === 'condition_not_met') return t('rules.runs.test.notMet');
  const cause = step.type === 'revert' ? step.cause : null;
  const isPending = (status === 'waiting' || status === 'running') && cause === null;
  const detail = [
    cause && t(`rules.runs.causes.${cause}`),
    offlineSince
      ? t('rules.runs.offlineSince', { time: formatMoment(offlineSince) })
      : reason && t(`rules.runs.reasons.${reason}`),
    isPending && dueAt && t('rules.runs.dueAt', { time: formatMoment(dueAt) }),
    isPending && step.type === 'revert' && step.hasNodeTimer && t('rules.runs.hasNodeTimer'),
  ]
    .filter(Boolean)
    .join(' ');
  return status === 'succeeded' ? detail : appendDetail(t(`rules.runs.statuses.${status}`), detail);
}
