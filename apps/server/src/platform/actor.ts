import type { ActorSource, ApiTokenScope } from '@sdc/contracts';

/** What an API token leaves of its user's access. A token's limits never change. */
export interface TokenLimits {
  id: string;
  scopes: ApiTokenScope[];
  /** Null for all nodes of the user. */
  nodeIds: ReadonlySet<string> | null;
  expiresAtMs: number;
}

/**
 * The user on whose behalf something happens. Pass it on whole, as in `{ ...actor, source }`:
 * `{ userId }` alone has the user's full access.
 */
export interface Actor {
  userId: string;
  /** Undefined for a session. */
  source?: ActorSource;
  apiToken?: TokenLimits;
}
