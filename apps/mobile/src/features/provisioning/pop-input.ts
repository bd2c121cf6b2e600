import type { ProvisioningErrorCode } from '@sdc/provisioning';
import { t } from '../../i18n';

export const POP_FIELD_PROPS = {
  label: t('provisioning.pop.label'),
  type: 'verbatim',
  icon: 'key-outline',
  autoComplete: 'off',
  enterKeyHint: 'go',
} as const;

/** Removes the spaces that pasting adds; null if nothing was entered. */
export function parsePopInput(text: string): string | null {
  return text.trim() || null;
}

/** Whether a different proof of possession could resolve the error. */
export function isPopError(code: ProvisioningErrorCode): boolean {
  return code === 'handshake_failed' || code === 'pop_required';
}
