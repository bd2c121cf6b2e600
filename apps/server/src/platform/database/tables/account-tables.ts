import type { ApiTokenScope, Preferences } from '@sdc/contracts';
import type { Generated, JSONColumnType } from 'kysely';

export type CodePurpose = 'signUp' | 'passwordReset';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    passwordHash: string;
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
