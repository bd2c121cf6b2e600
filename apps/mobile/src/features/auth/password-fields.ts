import { MIN_PASSWORD_LENGTH, normalizePassword } from '@sdc/contracts';
import { z } from 'zod';
import { t } from '../../i18n';

export const NEW_PASSWORD_FIELD_PROPS = {
  type: 'password',
  autoComplete: 'new-password',
  passwordRules: `minlength: ${MIN_PASSWORD_LENGTH}; required: lower; required: digit;`,
  hint: t('auth.passwordHint', { minLength: MIN_PASSWORD_LENGTH }),
} as const;

/** Returns a zod check that `confirmation` repeats `password`. */
export function requirePasswordConfirmation() {
  return z.refine<{ password: string; confirmation: string }>(
    ({ password, confirmation }) => normalizePassword(password) === normalizePassword(confirmation),
    { path: ['confirmation'], error: t('auth.passwordMismatch') },
  );
}
