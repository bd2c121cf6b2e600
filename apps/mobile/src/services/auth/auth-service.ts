import type { ApiToken, ApiTokenRequest, CreatedApiToken, Session, User } from '@sdc/contracts';
import type { ReadonlyStore } from '../observable';

export type SignedInUser = Omit<User, 'pushToken'>;

export interface SignOutCause {
  /** True if the server ended the session, not the user. */
  isSessionExpired: boolean;
  isAccountDeleted?: boolean;
}

export type AuthState =
  /** The stored session is being read; this needs no network. */
  | { status: 'restoring'; user: null }
  | ({ status: 'signedOut'; user: null } & SignOutCause)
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
 * response; otherwise its `userMessage` is the server's reason. A command that was carried out
 * without a response succeeds when it is repeated.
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
  /** Revokes another session, unless it has ended; `signOut` ends the current one. */
  revokeSession: (sessionId: string) => Promise<void>;
  listApiTokens: () => Promise<ApiToken[]>;
  createApiToken: (request: ApiTokenRequest) => Promise<CreatedApiToken>;
  /** Also succeeds for a token that has already been revoked. */
  revokeApiToken: (tokenId: string) => Promise<void>;
}
