import { MIN_PASSWORD_LENGTH, normalizePassword, VERIFICATION_CODE_LENGTH } from '@sdc/contracts';
import { z } from 'zod';
import { t } from '../../i18n';

export const EMAIL_FIELD = {
  name: 'email',
  type: 'email',
  autoComplete: 'username',
  label: t('auth.email'),
} as const;

export const PASSWORD_FIELD = {
  name: 'password',
  type: 'password',
  autoComplete: 'current-password',
  label: t('auth.password'),
} as const;

export const NEW_PASSWORD_FIELD = {
  name: 'password',
  type: 'password',
  autoComplete: 'new-password',
  passwordRules: `minlength: ${MIN_PASSWORD_LENGTH}; required: lower; required: digit;`,
  label: t('auth.newPassword'),
  hint: t('auth.passwordHint', { minLength: MIN_PASSWORD_LENGTH }),
} as const;

export const CONFIRMATION_FIELD = {
  name: 'confirmation',
  type: 'password',
  autoComplete: 'new-password',
  label: t('auth.passwordConfirmation'),
} as const;

// There is no maxLength, since it would truncate a pasted code that contains separators.
export const CODE_FIELD = {
  name: 'code',
  type: 'verbatim',
  icon: 'shield-key-outline',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  autoFocus: true,
  label: t('auth.code.label'),
  hint: t('auth.code.hint', { length: VERIFICATION_CODE_LENGTH }),
} as const;

/** Returns a zod check that `confirmation` repeats `password`. */
export function requirePasswordConfirmation() {
  return z.refine<{ password: string; confirmation: string }>(
    ({ password, confirmation }) => normalizePassword(password) === normalizePassword(confirmation),
    { path: ['confirmation'], error: t('auth.passwordMismatch') },
  );
}
