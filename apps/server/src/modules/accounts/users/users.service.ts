import type { User } from '@sdc/contracts';
import { MINUTE_MS, type Clock } from '../../../platform/clock';
import type { Database } from '../../../platform/database/database';
import { isCheckViolation } from '../../../platform/database/database-errors';
import { runTransaction, type TransactionScope } from '../../../platform/database/transaction';
import { DomainEvent } from '../../../platform/events/domain-event';
import type { Principal } from '../../../platform/http/authentication';
import type { RateLimiter, RateLimiterFactory } from '../../../platform/rate-limiter';
import type { ApiTokenService } from '../api-tokens/api-tokens.service';
import type { UserChange } from '../sessions/sessions.repository';
import type { SessionService } from '../sessions/sessions.service';
import { hashPassword, verifyPassword } from './password-hashing';
import {
  UserRepository,
  type UserCredentials,
  type UserFlags,
  type UserRecord,
} from './users.repository';

export type { UserCredentials, UserRecord };

const PASSWORD_FAILURE_LIMIT = { name: 'password-failures', limit: 10, windowMs: 15 * MINUTE_MS };

interface AttemptSource {
  email: string;
  ipAddress: string;
}

function getFailureKey({ email, ipAddress }: AttemptSource): string {
  return `${email} ${ipAddress}`;
}

export function formatUser(user: UserRecord, pushToken: string | null): User {
  const { id, email, displayName, isAdmin, createdAt } = user;
  return {
    id,
    email,
    createdAt: createdAt.toISOString(),
    pushToken,
    ...(displayName !== null && { displayName }),
    ...(isAdmin && { isAdmin }),
  };
}

/** Verified accounts. E-mail addresses and passwords arrive normalized by the contract's schemas. */
export class UserService {
  /** Precedes the deletion of a user, and can recur. Its handlers end what the user holds. */
  readonly deletionEvent = new DomainEvent<[userId: string]>();
  /** Runs in the transaction that disables a user. Its handlers end what acts for the user. */
  readonly disablingEvent = new DomainEvent<[scope: TransactionScope, userId: string]>();
  /** Runs in the transaction of a reset. Its handlers end what the former password has set up. */
  readonly passwordResetEvent = new DomainEvent<[scope: TransactionScope, userId: string]>();
  private readonly userRepository: UserRepository;
  private readonly failureLimiter: RateLimiter;

  constructor(
    private readonly database: Database,
    private readonly sessionService: SessionService,
    private readonly apiTokenService: ApiTokenService,
    private readonly clock: Clock,
    createRateLimiter: RateLimiterFactory,
  ) {
    this.userRepository = new UserRepository(database);
    this.failureLimiter = createRateLimiter(PASSWORD_FAILURE_LIMIT);
  }

  /** Returns undefined if `email` is already registered. */
  async createUser(
    email: string,
    password: string,
    transaction?: Database,
  ): Promise<UserCredentials | undefined> {
    const passwordHash = await hashPassword(password, email);
    const createdAt = this.clock.getDate();
    return this.userRepository.insertUser({ email, passwordHash, createdAt }, transaction);
  }

  findUserById(userId: string): Promise<UserRecord | undefined> {
    return this.userRepository.findUser('id', userId);
  }

  findUserByEmail(email: string): Promise<UserRecord | undefined> {
    return this.userRepository.findUser('email', email);
  }

  setDisplayName(userId: string, displayName: string | null): Promise<void> {
    return this.userRepository.updateDisplayName(userId, displayName);
  }

  listUsers(): Promise<UserRecord[]> {
    return this.userRepository.listUsers();
  }

  /** Returns undefined for a wrong password and for an unknown address, and limits both. */
  async verifyCredentials(
    attempt: AttemptSource & { password: string },
  ): Promise<UserCredentials | undefined> {
    const failureKey = getFailureKey(attempt);
    const requireQuota = () => this.failureLimiter.requireQuota(failureKey);
    await requireQuota();
    const credentials = await this.userRepository.findCredentials(attempt.email);
    const client = { clientKey: attempt.ipAddress, requireQuota };
    if (!(await verifyPassword(credentials?.passwordHash, attempt.password, client))) {
      await this.failureLimiter.consumeQuota(failureKey);
      return undefined;
    }
    // A parallel guess that started before the limit and ends after it reveals nothing.
    await requireQuota();
    return credentials;
  }

  resetFailureCount(source: AttemptSource): Promise<void> {
    return this.failureLimiter.resetQuota(getFailureKey(source));
  }

  /** Also revokes the user's other sessions. API tokens stay valid. */
  async changePassword(
    { userId, sessionId, ipAddress }: Principal & { ipAddress: string },
    password: string,
  ): Promise<void> {
    // With another key than that of the preceding verification, one client would get both threads.
    const passwordHash = await hashPassword(password, ipAddress);
    await this.sessionService.revokeUserSessions(
      { userId, retainedSessionId: sessionId },
      ({ transaction }) =>
        this.userRepository.updatePasswordHash(transaction, userId, passwordHash),
    );
  }

  /** Also revokes every session and API token of the user. `recordChange` commits with it. */
  async resetPassword(userId: string, password: string, recordChange?: UserChange): Promise<void> {
    const passwordHash = await hashPassword(password, userId);
    await this.revokeCredentials(userId, async (scope) => {
      await this.userRepository.updatePasswordHash(scope.transaction, userId, passwordHash);
      await this.passwordResetEvent.runHandlers(scope, userId);
      await recordChange?.(scope);
    });
  }

  /** Disabling revokes every session and API token. Refuses to remove the last administrator. */
  async updateFlags(scope: TransactionScope, userId: string, flags: UserFlags): Promise<void> {
    await this.userRepository.updateFlags(scope.transaction, userId, flags);
    if (!flags.isDisabled) return;
    await this.sessionService.revokeLockedUserSessions(scope, { userId });
    await this.apiTokenService.revokeTokens(scope, { userId });
    await this.disablingEvent.runHandlers(scope, userId);
  }

  /** Refuses to delete the last administrator. `recordChange` commits with the deletion. */
  async deleteUser(userId: string, recordChange?: UserChange): Promise<void> {
    // The refusal has to precede the handlers, whose changes are irreversible.
    await runTransaction(this.database, (scope) =>
      this.updateFlags(scope, userId, { isAdmin: false }),
    );
    await this.deletionEvent.runHandlers(userId);
    try {
      await this.revokeCredentials(userId, async (scope) => {
        await recordChange?.(scope);
        await this.userRepository.deleteUser(scope.transaction, userId);
      });
    } catch (error) {
      if (!isCheckViolation(error)) throw error;
      // A row that requires its user was added after the handlers had run.
      await this.deleteUser(userId, recordChange);
    }
  }

  private revokeCredentials(userId: string, changeUser: UserChange): Promise<void> {
    return this.sessionService.revokeUserSessions({ userId }, async (scope) => {
      await this.apiTokenService.revokeTokens(scope, { userId });
      await changeUser(scope);
    });
  }
}
