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
