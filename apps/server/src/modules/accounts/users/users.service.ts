import type { User } from '@sdc/contracts';
import { MINUTE_MS, type Clock } from '../../../platform/clock';
import { isCheckViolation } from '../../../platform/database/database-errors';
import { DomainEvent } from '../../../platform/events/domain-event';
import type { Principal } from '../../../platform/http/authentication';
import type { RateLimiter, RateLimiterFactory } from '../../../platform/rate-limiter';
import type { ApiTokenService } from '../api-tokens/api-tokens.service';
import type { UserChange } from '../sessions/sessions.repository';
import type { SessionService } from '../sessions/sessions.service';
import { hashPassword, verifyPassword } from './password-hashing';
import type { UserCredentials, UserRecord, UserRepository } from './users.repository';

export type { UserCredentials, UserRecord };

const PASSWORD_FAILURE_LIMIT = { name: 'password-failures', limit: 10, windowMs: 15 * MINUTE_MS };

interface AttemptSource {
  email: string;
  ipAddress: string;
}

function getFailureKey({ email, ipAddress }: AttemptSource): string {
  return `${email} ${ipAddress}`;
}

export function formatUser({ id, email, createdAt }: UserRecord, pushToken: string | null): User {
  return { id, email, createdAt: createdAt.toISOString(), pushToken };
}

/** Verified accounts. E-mail addresses and passwords arrive normalized by the contract's schemas. */
export class UserService {
  /** Precedes the deletion of a user, and can recur. Its handlers end what the user holds. */
  readonly deletionEvent = new DomainEvent<[userId: string]>();
  private readonly failureLimiter: RateLimiter;

  constructor(
    private readonly userRepository: UserRepository,
    private readonly sessionService: SessionService,
    private readonly apiTokenService: ApiTokenService,
    private readonly clock: Clock,
    createRateLimiter: RateLimiterFactory,
  ) {
    this.failureLimiter = createRateLimiter(PASSWORD_FAILURE_LIMIT);
  }

  /** Returns undefined if `email` is already registered. */
  async createUser(email: string, password: string): Promise<UserCredentials | undefined> {
    const passwordHash = await hashPassword(password, email);
    const createdAt = this.clock.getDate();
    return this.userRepository.insertUser({ email, passwordHash, createdAt });
  }

  findUserById(userId: string): Promise<UserRecord | undefined> {
    return this.userRepository.findUser('id', userId);
  }

  findUserByEmail(email: string): Promise<UserRecord | undefined> {
    return this.userRepository.findUser('email', email);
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

  /** Also revokes every session and API token of the user. */
  async resetPassword(userId: string, password: string): Promise<void> {
    const passwordHash = await hashPassword(password, userId);
    await this.revokeCredentials(userId, ({ transaction }) =>
      this.userRepository.updatePasswordHash(transaction, userId, passwordHash),
    );
  }

  async deleteUser(userId: string): Promise<void> {
    await this.deletionEvent.runHandlers(userId);
    try {
      await this.revokeCredentials(userId, ({ transaction }) =>
        this.userRepository.deleteUser(transaction, userId),
      );
    } catch (error) {
      if (!isCheckViolation(error)) throw error;
      // A row that requires its user was added after the handlers had run.
      await this.deleteUser(userId);
    }
  }

  private revokeCredentials(userId: string, changeUser: UserChange): Promise<void> {
    return this.sessionService.revokeUserSessions({ userId }, async (scope) => {
      await this.apiTokenService.revokeTokens(scope, { userId });
      await changeUser(scope);
    });
  }
}
