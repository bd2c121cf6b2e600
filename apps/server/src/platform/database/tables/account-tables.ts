import type { AdminAction, ApiTokenScope, Preferences, SignupPolicy } from '@sdc/contracts';
import type { Generated, JSONColumnType } from 'kysely';

export type CodePurpose = 'signUp' | 'passwordReset';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    displayName: string | null;
    passwordHash: string;
    isAdmin: Generated<boolean>;
    isDisabled: Generated<boolean>;
    createdAt: Date;
  };
  /** Holds exactly one row. */
  serverSettings: {
    /** Makes the first-run link differ between databases that have the same APP_SECRET. */
    firstRunNonce: string;
    /** Null until an administrator saves a choice. */
    signupPolicy: SignupPolicy | null;
  };
  adminActions: {
    id: Generated<number>;
    type: AdminAction['type'];
    /** Null for the CLI. */
    adminEmail: string | null;
    target: string;
    createdAt: Date;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    refreshTokenHash: Buffer;
    clientName: string | null;
    pushToken: string | null;
    createdAt: Date;
    lastUsedAt: Date;
  };
  apiTokens: {
    id: Generated<string>;
    userId: string;
    tokenHash: Buffer;
    name: string;
    scopes: ApiTokenScope[];
    /** Null for all nodes of the user. */
    nodeIds: string[] | null;
    expiresAt: Date | null;
    createdAt: Date;
    lastUsedAt: Date | null;
  };
  userPreferences: {
    userId: string;
    content: JSONColumnType<Preferences>;
    /** The nodes that `content` refers to. */
    nodeIds: string[];
  };
  verificationCodes: {
    id: Generated<number>;
    email: string;
    purpose: CodePurpose;
    /** Null once used. The row remains, because it counts towards the hourly and daily limits. */
    codeHash: Buffer | null;
    attemptCount: Generated<number>;
    createdAt: Date;
  };
}
