import type { Node } from '@sdc/contracts';
import { t } from '../../i18n';
import type { WriteFailure, WriteOutcome } from '../../services';
import {
  canWriteAutomations,
  findAutomationList,
  findEntry,
  type AutomationKind,
  type EntryKey,
} from './automation-list';

export type AutomationFailure =
  | WriteFailure
  /** The node answered with a list that does not show the change. */
  | { reason: 'not_stored' }
  | { reason: 'dates_unsupported' }
  | { reason: 'unsupported'; kind: AutomationKind }
  | { reason: 'limit_reached'; kind: AutomationKind; limit: number };

export function getOutcomeFailure(outcome: WriteOutcome): WriteFailure | null {
  if (outcome.status === 'applied') return null;
  return outcome.status === 'failed' ? outcome.failure : { reason: 'not_confirmed' };
}

/** Returns why `node` cannot store the entry `key`, whether or not the node is online. */
export function findStorageFailure(node: Node, key: EntryKey): AutomationFailure | null {
  const { kind } = key;
  const list = findAutomationList(node, kind);
  if (list === undefined) return { reason: 'unsupported', kind };
  if (!canWriteAutomations(node, kind)) return { reason: 'forbidden' };
  if (list.reachedLimit === null || findEntry(node, key)) return null;
  return { reason: 'limit_reached', kind, limit: list.reachedLimit };
}

export function describeFailure(failure: AutomationFailure): string {
  if ('isDelivered' in failure) return t('automations.failures.sent');
  switch (failure.reason) {
    case 'refused':
      return failure.userMessage;
    case 'unsupported':
      return t(`automations.failures.unsupported.${failure.kind}`);
    case 'limit_reached':
      return t(`automations.failures.limit_reached.${failure.kind}`, { count: failure.limit });
    default:
      return t(`automations.failures.${failure.reason}`);
  }
}
