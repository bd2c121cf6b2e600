import { busInterruptionChannel } from '../../platform/events/event-bus';
import type { Caller } from '../../platform/http/authentication';
import type { Platform } from '../../platform/platform';
import { API_TOKEN_PREFIX } from './api-tokens/api-token-secrets';
import type { ApiTokenService } from './api-tokens/api-tokens.service';
import { AuthenticationCache, type VerifiedToken } from './authentication-cache';
import { credentialRevocationChannel } from './credentials';
import type { SessionService } from './sessions/sessions.service';

interface AuthenticatorDependencies extends Pick<Platform, 'clock' | 'eventBus'> {
  apiTokenService: ApiTokenService;
  sessionService: SessionService;
}

/** Identifies the caller of a request or a WebSocket by an access token or an API token. */
export class Authenticator {
  private readonly cache: AuthenticationCache;

  constructor(private readonly dependencies: AuthenticatorDependencies) {
    const { clock, eventBus } = dependencies;
    this.cache = new AuthenticationCache(clock);
    eventBus.addListener(credentialRevocationChannel, ({ credentialIds }) =>
      this.cache.invalidateEntries(new Set(credentialIds)),
    );
    eventBus.addListener(busInterruptionChannel, () => this.cache.invalidateEntries());
  }

  authenticateAccessToken(token: string): Promise<Caller> {
    return this.cache.getPrincipal(token, () => this.verifyToken(token));
  }

  /** For a connection that stays open. Throws `unauthenticated` if its credential has ended. */
  async recordCredentialUse(caller: Caller): Promise<void> {
    const { apiTokenService, sessionService } = this.dependencies;
    await (caller.apiToken
      ? apiTokenService.recordTokenUse({ userId: caller.userId, id: caller.apiToken.id })
      : sessionService.recordSessionUse(caller.sessionId));
  }

  private async verifyToken(token: string): Promise<VerifiedToken> {
    const { apiTokenService, sessionService } = this.dependencies;
    if (!token.startsWith(API_TOKEN_PREFIX)) return sessionService.verifyAccessToken(token);
    const principal = await apiTokenService.verifySecret(token);
    return { principal, expiresAtMs: principal.apiToken.expiresAtMs };
  }
}
