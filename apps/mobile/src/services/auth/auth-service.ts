import type { Session, User } from '@sdc/contracts';
import type { ReadonlyStore } from '../observable';

export type SignedInUser = Omit<User, 'pushToken'>;

export type AuthState =
  /** The stored session is being read; this needs no network. */
  | { status: 'restoring'; user: null }
  /** `isSessionExpired` is true if the server ended the session, not the user. */
  | { status: 'signedOut'; user: null; isSessionExpired: boolean }
  | { status: 'signedIn'; user: SignedInUser; serverUrl: string };

export interface Credentials {
  email: string;
  password: string;
}

interface CodeConfirmation extends Credentials {
  code: string;
}

/**
 * Commands reject with `ApiError`. Its `code` is `server_unreachable` if there was no valid
 * response; otherwise its `userMessage` is the server's reason.
 */
export interface AuthService {
  state: ReadonlyStore<AuthState>;
  /** Sends a verification code; a repeated call sends a new one. */
  signUp: (credentials: Credentials) => Promise<void>;
  /** Confirms the code and signs in. */
  verifySignUp: (confirmation: CodeConfirmation) => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  /** Works offline: the session is revoked once the server is reachable. */
  signOut: () => Promise<void>;
  requestPasswordReset: (request: { email: string }) => Promise<void>;
  confirmPasswordReset: (confirmation: CodeConfirmation) => Promise<void>;
  changePassword: (change: { currentPassword: string; newPassword: string }) => Promise<void>;
  /** Deletes the account and signs out. */
  deleteAccount: (confirmation: { password: string }) => Promise<void>;
  listSessions: () => Promise<Session[]>;
  /** Revokes another session; `signOut` ends the current one. */
  revokeSession: (sessionId: string) => Promise<void>;
}
