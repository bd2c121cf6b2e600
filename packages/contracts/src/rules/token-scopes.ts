export const API_TOKEN_SCOPES = ['read', 'control', 'firmware'] as const;
export type ApiTokenScope = (typeof API_TOKEN_SCOPES)[number];

const INCLUDED_SCOPES: Record<ApiTokenScope, ApiTokenScope[]> = {
  /** Nodes, history, scenes and their events. */
  read: ['read'],
  /** Writes to device params, and running scenes. */
  control: ['control', 'read'],
  /** Images and rollouts. */
  firmware: ['firmware'],
};

/** An undefined `requiredScope` stands for something that no API token may do. */
export function hasTokenScope(
  scopes: readonly ApiTokenScope[],
  requiredScope: ApiTokenScope | undefined,
): boolean {
  return (
    requiredScope !== undefined &&
    scopes.some((scope) => INCLUDED_SCOPES[scope].includes(requiredScope))
  );
}
