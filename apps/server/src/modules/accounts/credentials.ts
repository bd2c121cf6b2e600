import { defineChannel } from '../../platform/events/event-bus';
import type { Caller } from '../../platform/http/authentication';

/** A credential is a session or an API token. */
export const credentialRevocationChannel = defineChannel<{ credentialIds: string[] }>(
  'credential-revocation',
);

const LAST_USE_PRECISION_MS = 30_000;

export function getCredentialId(caller: Caller): string {
  return caller.apiToken ? caller.apiToken.id : caller.sessionId;
}

/** Limits how often a busy credential's row is written. */
export function isLastUseOutdated(lastUsedAt: Date | null, currentTimeMs: number): boolean {
  return lastUsedAt === null || currentTimeMs - lastUsedAt.getTime() >= LAST_USE_PRECISION_MS;
}
