import { VERIFICATION_CODE_LENGTH } from '@sdc/contracts';
import { t } from '../../i18n';

// There is no maxLength, since it would truncate a pasted code that contains separators.
export const CODE_FIELD_PROPS = {
  type: 'verbatim',
  icon: 'shield-key-outline',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  autoFocus: true,
  label: t('auth.code.label'),
  hint: t('auth.code.hint', { length: VERIFICATION_CODE_LENGTH }),
} as const;
