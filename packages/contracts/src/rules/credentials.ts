import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const VERIFICATION_CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 15 * 60_000;
export const CODE_RESEND_COOLDOWN_MS = 60_000;
const MAX_EMAIL_LENGTH = 254;
/** NFKC composes at most 4 code points, of 2 UTF-16 code units each, into one. */
const MAX_RAW_PASSWORD_LENGTH = 8 * MAX_PASSWORD_LENGTH;
/** Checked before NFKC, which takes quadratic time for a run of combining marks. */
const MAX_RAW_CODE_LENGTH = 256;
const LONG_PASSWORD_MESSAGE = `Use at most ${MAX_PASSWORD_LENGTH} characters`;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Applies NFKC so that different keyboards produce the same password. Spaces are significant. */
export function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Returns the user-facing reason why `password` is refused, or null if it is acceptable. */
export function validatePassword(password: string): string | null {
  const normalizedPassword = normalizePassword(password);
  const codePointCount = Array.from(normalizedPassword).length;
  if (codePointCount < MIN_PASSWORD_LENGTH) return `Use at least ${MIN_PASSWORD_LENGTH} characters`;
  if (codePointCount > MAX_PASSWORD_LENGTH) return LONG_PASSWORD_MESSAGE;
  if (!/\p{L}/u.test(normalizedPassword)) return 'Include at least one letter';
  if (!/\p{Nd}/u.test(normalizedPassword)) return 'Include at least one digit';
  return null;
}

/** Removes the separators of a pasted code such as "004 217". Leading zeros are significant. */
function normalizeVerificationCode(code: string): string {
  return code.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, '');
}

const INVALID_EMAIL_MESSAGE = 'Enter a valid e-mail address';

export const emailSchema = z
  .string(INVALID_EMAIL_MESSAGE)
  .overwrite(normalizeEmail)
  .max(MAX_EMAIL_LENGTH, { error: INVALID_EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.html5Email, { error: INVALID_EMAIL_MESSAGE, abort: true })
  .regex(/@.+\./, INVALID_EMAIL_MESSAGE);

/** Limits the length first, because NFKC expands one character to as many as 18. */
function createPasswordSchema(missingMessage: string) {
  return z
    .string(missingMessage)
    .max(MAX_RAW_PASSWORD_LENGTH, { error: LONG_PASSWORD_MESSAGE, abort: true })
    .overwrite(normalizePassword);
}

/** A password that is compared with a stored hash; the strength rules do not apply. */
export const currentPasswordSchema = createPasswordSchema('Enter your password').min(
  1,
  'Enter your password',
);

export const newPasswordSchema = createPasswordSchema('Enter a password').superRefine(
  (password, context) => {
    const message = validatePassword(password);
    if (message !== null) context.addIssue({ code: 'custom', message });
  },
);

const INVALID_CODE_MESSAGE = `Enter the ${VERIFICATION_CODE_LENGTH}-digit code`;

export const verificationCodeSchema = z
  .string(INVALID_CODE_MESSAGE)
  .max(MAX_RAW_CODE_LENGTH, { error: INVALID_CODE_MESSAGE, abort: true })
  .overwrite(normalizeVerificationCode)
  .regex(new RegExp(`^\\d{${VERIFICATION_CODE_LENGTH}}$`), INVALID_CODE_MESSAGE);
