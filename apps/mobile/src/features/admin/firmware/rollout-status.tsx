import type { Rollout, RolloutNode, UpdateStatus } from '@sdc/contracts';
import { t } from '../../../i18n';
import { Tag } from '../../../ui';

/** Those that need attention come first. */
export const NODE_STATUSES = ['failed', 'updating', 'waiting', 'cancelled', 'succeeded'] as const;

export const APPEARANCE_BY_STATUS = {
  failed: { tone: 'error', icon: 'alert-circle', color: 'error' },
  updating: { tone: 'primary', icon: 'update', color: 'primary' },
  waiting: { tone: 'neutral', icon: 'clock-outline', color: 'disabledFill' },
  cancelled: { tone: 'neutral', icon: 'minus-circle-outline', color: 'outline' },
  succeeded: { tone: 'success', icon: 'check-circle', color: 'success' },
} as const satisfies Record<UpdateStatus, unknown>;

/** Omits the `statuses` that no node has. */
export function countStatuses(nodes: RolloutNode[], statuses: readonly UpdateStatus[]) {
  return statuses.flatMap((status) => {
    const count = nodes.filter((node) => node.status === status).length;
    const name = t(`rollouts.nodeStatuses.${status}`);
    const label = t('rollouts.statusCount', { status: name, count });
    return count > 0 ? { status, count, label } : [];
  });
}

export function describeRolloutProgress({ nodes }: Rollout): string {
  const succeededCount = nodes.filter(({ status }) => status === 'succeeded').length;
  return t('rollouts.progress', { succeededCount, count: nodes.length });
}

export function RolloutStatusTag({ rollout: { status, nodes } }: { rollout: Rollout }) {
  const isSuccess = nodes.every((node) => node.status === 'succeeded');
  const tones = {
    running: 'primary',
    stopped: 'error',
    completed: isSuccess ? 'success' : 'neutral',
  } as const;
  return <Tag tone={tones[status]} label={t(`rollouts.statuses.${status}`)} />;
}
