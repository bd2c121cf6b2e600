import { createContext, use } from 'react';

type EmailDraft = [email: string, setEmail: (email: string) => void];

export const EmailDraftContext = createContext<EmailDraft | null>(null);

/** Carries the typed e-mail address between the auth screens without putting it in a URL. */
export function useEmailDraft(): EmailDraft {
  const emailDraft = use(EmailDraftContext);
  if (emailDraft === null) throw new Error('useEmailDraft requires an AuthLayout ancestor');
  return emailDraft;
}
