import { hash, randomBytes } from 'node:crypto';
import type { Session } from '@sdc/contracts';
import { DAY_MS } from '../../../platform/clock';
import type { ClockGuard } from '../../../platform/clock-guard';
import type { TransactionScope } from '../../../platform/database/transaction';
import { ServiceError } from '../../../platform/errors';
import type { EventBus } from '../../../platform/events/event-bus';
import type { Principal } from '../../../platform/http/authentication';
import type { VerifiedToken } from '../authentication-cache';
import { credentialRevocationChannel, isLastUseOutdated } from '../credentials';
import type { AccessTokenCodec } from './access-tokens';
import type { SessionRepository, UserChange, UserSessionFilter } from './sessions.repository';

/** Counted from the last use of the session. */
export const SESSION_LIFETIME_MS = 90 * DAY_MS;

function hashRefreshToken(refreshToken: string): Buffer {
  return hash('sha256', refreshToken, 'buffer');
}

export class SessionService {
  constructor(
    private readonly sessionRepository: SessionRepository,
    private readonly accessTokenCodec: AccessTokenCodec,
    private readonly eventBus: EventBus,
    private readonly clockGuard: ClockGuard,
  ) {}

  /** Refuses if `user.passwordHash` has been replaced since the caller verified the password. */
  async createSession(user: { id: string; passwordHash: string }, clientName: string | null) {
    const refreshToken = randomBytes(32).toString('base64url');
    const refreshTokenHash = hashRefreshToken(refreshToken);
    const now = this.clockGuard.getLatestDate();
    const principal = await this.sessionRepository.insertSession(
      { userId: user.id, refreshTokenHash, clientName, createdAt: now, lastUsedAt: now },
      user.passwordHash,
    );
    if (principal === undefined) {
      throw new ServiceError(
        'invalid_credentials',
        `Account changed during the sign-in: userId=${user.id}`,
      );
    }
    return { accessToken: await this.accessTokenCodec.signToken(principal), refreshToken };
  }

  /** The refresh token is not rotated, so a lost or concurrent response ends no session. */
  async refreshAccessToken(refreshToken: string): Promise<string> {
    const principal = await this.sessionRepository.renewSession(
      hashRefreshToken(refreshToken),
      this.clockGuard.getLatestDate(),
      this.getCutoffTime(),
    );
    if (principal === undefined) {
      throw new ServiceError('unauthenticated', 'refreshToken is missing, expired or revoked');
    }
    return this.accessTokenCodec.signToken(principal);
  }

  async verifyAccessToken(accessToken: string): Promise<VerifiedToken> {
    const verifiedToken = await this.accessTokenCodec.verifyToken(accessToken);
    await this.recordSessionUse(verifiedToken.principal.sessionId);
    return verifiedToken;
  }

  /** Throws `unauthenticated` if the session is revoked. */
  async recordSessionUse(sessionId: string): Promise<void> {
    const session = await this.sessionRepository.findSession(sessionId);
    if (session === undefined) {
      throw new ServiceError('unauthenticated', `Session is revoked: sessionId=${sessionId}`);
    }
    const currentTime = this.clockGuard.getLatestDate();
    if (isLastUseOutdated(session.lastUsedAt, currentTime.getTime())) {
      await this.sessionRepository.updateLastUse(sessionId, currentTime);
    }
  }

  async hasRefreshToken(sessionId: string, refreshToken: string): Promise<boolean> {
    const session = await this.sessionRepository.findSession(sessionId);
    return session?.refreshTokenHash.equals(hashRefreshToken(refreshToken)) ?? false;
  }

  async listSessions({ userId, sessionId }: Principal): Promise<Session[]> {
    const sessions = await this.sessionRepository.listSessions(userId, this.getCutoffTime());
    return sessions.map((session) => ({
      ...session,
      createdAt: session.createdAt.toISOString(),
      lastUsedAt: session.lastUsedAt.toISOString(),
      isCurrent: session.id === sessionId,
    }));
  }

  async revokeSession({ userId, sessionId }: Principal): Promise<void> {
    if (!(await this.sessionRepository.deleteSession({ userId, sessionId }))) {
      throw new ServiceError('forbidden', `Session is not the caller's: sessionId=${sessionId}`);
    }
    this.eventBus.publishMessage(credentialRevocationChannel, { credentialIds: [sessionId] });
  }

  async revokeRefreshToken(refreshToken: string): Promise<void> {
    const sessionId = await this.sessionRepository.deleteSessionByToken(
      hashRefreshToken(refreshToken),
    );
    if (sessionId === undefined) return;
    this.eventBus.publishMessage(credentialRevocationChannel, { credentialIds: [sessionId] });
  }

  /** Commits the revocation atomically with `changeUser`, the change that requires it. */
  async revokeUserSessions(filter: UserSessionFilter, changeUser: UserChange): Promise<void> {
    await this.sessionRepository.changeLockedUser(filter.userId, async (scope) => {
      await this.revokeLockedUserSessions(scope, filter);
      await changeUser(scope);
    });
  }

  /** `scope` must have locked or updated the user's row. */
  async revokeLockedUserSessions(scope: TransactionScope, filter: UserSessionFilter) {
    const credentialIds = await this.sessionRepository.deleteUserSessions(
      scope.transaction,
      filter,
    );
    scope.addCommitCallback(() => {
      this.eventBus.publishMessage(credentialRevocationChannel, { credentialIds });
    });
  }

  deleteExpiredSessions(): Promise<void> {
    return this.sessionRepository.deleteUnusedSessions(this.getCutoffTime());
  }

  async getPushToken(sessionId: string): Promise<string | null> {
    return (await this.sessionRepository.findSession(sessionId))?.pushToken ?? null;
  }

  /** A token belongs to one session, so a phone gets no push for an account that it has left. */
  setPushToken(sessionId: string, pushToken: string | null): Promise<void> {
    return this.sessionRepository.setPushToken(sessionId, pushToken);
  }

  removePushTokens(pushTokens: readonly string[]): Promise<void> {
    return this.sessionRepository.clearPushTokens(pushTokens);
  }

  private getCutoffTime(): Date {
    return new Date(this.clockGuard.getEarliestDate().getTime() - SESSION_LIFETIME_MS);
  }
}
