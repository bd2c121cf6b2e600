import { LRUCache } from 'lru-cache';
import type { Clock } from '../../platform/clock';
import type { Caller } from '../../platform/http/authentication';
import { getCredentialId } from './credentials';

const MAX_ENTRY_COUNT = 10_000;
/** Bounds the delay of a revocation while the link to the revoking process is down. */
const MAX_ENTRY_AGE_MS = 10_000;

export interface VerifiedToken {
  principal: Caller;
  expiresAtMs: number;
}

/** Spares most requests the signature check and the query for their session or API token. */
export class AuthenticationCache {
  private readonly entries = new LRUCache<string, VerifiedToken>({ max: MAX_ENTRY_COUNT });
  private readonly pendingVerifications = new Map<string, Promise<VerifiedToken>>();
  private invalidationCount = 0;

  constructor(private readonly clock: Clock) {}

  async getPrincipal(
    accessToken: string,
    verifyToken: () => Promise<VerifiedToken>,
  ): Promise<Caller> {
    const nowMs = this.clock.getTimeMs();
    const entry = this.entries.get(accessToken);
    if (entry !== undefined && nowMs < entry.expiresAtMs) return entry.principal;

    const { invalidationCount } = this;
    const { principal, expiresAtMs } = await this.shareVerification(accessToken, verifyToken);
    // The result may predate a revocation that arrived while the query ran.
    if (invalidationCount !== this.invalidationCount) {
      return this.getPrincipal(accessToken, verifyToken);
    }
    this.entries.set(accessToken, {
      principal,
      expiresAtMs: Math.min(expiresAtMs, nowMs + MAX_ENTRY_AGE_MS),
    });
    return principal;
  }

  /** Invalidates all entries unless `credentialIds` is given. */
  invalidateEntries(credentialIds?: ReadonlySet<string>): void {
    this.invalidationCount++;
    this.pendingVerifications.clear();
    for (const [accessToken, { principal }] of [...this.entries]) {
      if (credentialIds?.has(getCredentialId(principal)) ?? true) this.entries.delete(accessToken);
    }
  }

  /** Rate limits apply after authentication, so a burst would otherwise fill the connection pool. */
  private shareVerification(accessToken: string, verifyToken: () => Promise<VerifiedToken>) {
    const verification =
      this.pendingVerifications.get(accessToken) ??
      verifyToken().finally(() => this.pendingVerifications.delete(accessToken));
    this.pendingVerifications.set(accessToken, verification);
    return verification;
  }
}
