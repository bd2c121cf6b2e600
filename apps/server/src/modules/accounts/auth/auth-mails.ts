import { CODE_LIFETIME_MS } from '@sdc/contracts';
import { MINUTE_MS } from '../../../platform/clock';
import type { MailContent } from '../../../platform/mail/mail.service';

const CODE_VALIDITY = `The code works once and expires in ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`;

export function buildSignUpMail(code: string): MailContent {
  return {
    subject: 'Confirm your e-mail address',
    introduction: 'Enter this code in the app to finish creating your account:',
    code,
    conclusion: `${CODE_VALIDITY} If you didn't sign up, you can ignore this e-mail.`,
  };
}

export function buildPasswordResetMail(code: string): MailContent {
  return {
    subject: 'Reset your password',
    introduction: 'Enter this code in the app to choose a new password:',
    code,
    conclusion: `${CODE_VALIDITY} If you didn't ask for it, your password stays as it is.`,
  };
}

export const EXISTING_ACCOUNT_MAIL: MailContent = {
  subject: 'You already have an account',
  introduction:
    'Someone tried to sign up with this e-mail address, which already has an account. ' +
    'Sign in instead, or choose "Forgot password" in the app.',
  conclusion: "If that wasn't you, you can ignore this e-mail. Your account hasn't changed.",
};
