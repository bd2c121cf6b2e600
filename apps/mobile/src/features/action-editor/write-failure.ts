import { t } from '../../i18n';
import type { WriteFailure, WriteOutcome } from '../../services';

export function getOutcomeFailure(outcome: WriteOutcome): WriteFailure | null {
  if (outcome.status === 'applied') return null;
  return outcome.status === 'failed' ? outcome.failure : { reason: 'not_confirmed' };
}

export function describeFailure(failure: WriteFailure): string {
  if ('isDelivered' in failure) return t('automations.failures.sent');
  return failure.reason === 'refused'
    ? failure.userMessage
    : t(`automations.failures.${failure.reason}`);
}
