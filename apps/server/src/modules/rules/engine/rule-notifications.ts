import { findTargetParam, type RuleReason, type Target } from '@sdc/contracts';
import type { NotificationContent } from '../../notifications';
import type { RuleNotice } from '../core/evaluation';
import type { RuleSnapshot } from './snapshots.repository';
import type { NodeViews } from './context-builder';

const EXPLANATION_BY_REASON: Partial<Record<RuleReason, string>> = {
  node_offline: 'It was offline.',
  node_unavailable: 'It was removed, or is no longer shared with you.',
  control_denied: 'You may only view it.',
  sensor_unavailable: 'The sensor that stops it was offline or had no reading.',
  stop_condition_met: 'The value at which it stops had already been reached.',
  publish_budget: 'It had been switched too often.',
  too_many_writes: 'The rule makes too many changes at once.',
  not_acknowledged: "It didn't answer, so check it.",
  too_late: "The server wasn't running at the time.",
};

function describeTarget(views: NodeViews, target: Target) {
  const node = views.get(target.nodeId);
  const name = findTargetParam(node, target).device?.displayName ?? target.deviceName;
  return { name, nodeId: node?.id ?? null };
}

function describeNotice(notice: RuleNotice, views: NodeViews, failureCount: number) {
  if (notice.type === 'message') return { body: notice.message, nodeId: notice.nodeId };
  if (notice.type === 'problem') return { body: `${notice.problem.message}.`, nodeId: null };
  const { name, nodeId } = describeTarget(views, notice.target);
  if (notice.type === 'overdueRevert') {
    const body = `${name} should have switched back a minute ago, but doesn't answer. The server keeps trying. Check the device.`;
    return { body, nodeId };
  }
  const explanation = EXPLANATION_BY_REASON[notice.reason] ?? 'Its settings have changed.';
  const others = failureCount > 1 ? ` ${failureCount - 1} more couldn't be switched either.` : '';
  return { body: `Couldn't switch ${name}. ${explanation}${others}`, nodeId };
}

/** The writes that fail together, as those of a scene, give one notification. */
export function buildNotifications(
  { id, name, isTimedWrite, isDeleted }: RuleSnapshot,
  notices: RuleNotice[],
  views: NodeViews,
): NotificationContent[] {
  const failures = notices.filter(({ type }) => type === 'writeFailure');
  return notices
    .filter((notice) => notice.type !== 'writeFailure' || notice === failures[0])
    .map((notice) => ({
      type: notice.type === 'message' ? 'rule.message' : 'rule.problem',
      title: name,
      ...describeNotice(notice, views, failures.length),
      shareRequestId: null,
      ruleId: isTimedWrite || isDeleted ? undefined : id,
    }));
}
