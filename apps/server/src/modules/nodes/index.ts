import type { Platform } from '../../platform/platform';
import type { AccountsModule } from '../accounts';
import type { IdentitiesModule } from '../identities';
import { NodeAccessService } from './access/node-access.service';
import { AssociationService } from './associations/associations.service';
import { NodeConfigService, type ConfigParser } from './configs/node-configs.service';
import { createNodeEvents } from './node-events';
import { NodeTransactionRunner } from './node-transaction';
import { registerAssociationRoutes, registerNodeRoutes } from './nodes.routes';
import { defineOwnershipCleanup } from './ownerships/ownership-cleanup';
import { OwnershipService } from './ownerships/ownerships.service';
import { ShareService } from './shares/shares.service';

export type { AccessColumns } from './access/node-access.repository';
export { createAccessError, type NodeGrant, type NodeRequest } from './access/node-access.service';
export * from './access/readable-values';
export type { SecretReport } from './associations/associations.service';
export {
  IS_SETUP_UNFINISHED_SQL,
  SetupProgressRepository,
} from './associations/setup-progress.repository';
export * from './configs/node-config';
export type { ConfigParser, ParsedConfig } from './configs/node-configs.service';
export {
  nodesChangedChannel,
  type AssociationConflict,
  type NodeChangeScope,
  type ShareUpdate,
  type StartedOwnership,
} from './node-events';
export {
  ADVANCE_STATE_VERSIONS_SQL,
  type PresenceTransition,
  type PresenceUpdate,
} from './node-states.repository';
export type { NodeTransaction } from './node-transaction';
export type { Ownership } from './ownerships/ownerships.repository';
export { normalizeShareTerms } from './shares/shares.service';
export type {
  AssociationService,
  NodeAccessService,
  NodeConfigService,
  NodeTransactionRunner,
  OwnershipService,
  ShareService,
};

const SHARE_EXPIRY_INTERVAL_MS = 10_000;

interface NodesModuleDependencies {
  accounts: AccountsModule;
  identities: IdentitiesModule;
  /** Configs are stored in the firmware's format, which only the bridge knows. */
  parseConfig: ConfigParser;
}

export type NodesModule = ReturnType<typeof createNodesModule>;

/** Ownership, association, config, shares and access. */
export function createNodesModule(
  { clock, clockGuard, database, eventBus, lifecycle, pool }: Platform,
  { accounts, identities: { identityService }, parseConfig }: NodesModuleDependencies,
) {
  const events = createNodeEvents();
  const nodeAccessService = new NodeAccessService({ clock, database, pool });
  const nodeTransactionRunner = new NodeTransactionRunner({ database, eventBus, events });
  const nodeConfigService = new NodeConfigService({
    database,
    events,
    nodeTransactionRunner,
    parseConfig,
  });
  const ownershipService = new OwnershipService({
    clock,
    clockGuard,
    events,
    identityService,
    nodeAccessService,
    nodeTransactionRunner,
    ownershipCleanup: lifecycle.addPeriodicTask(
      defineOwnershipCleanup({ clockGuard, database, events }),
    ),
  });
  const associationService = new AssociationService({
    clock,
    database,
    events,
    identityService,
    nodeTransactionRunner,
    ownershipService,
  });
  const shareService = new ShareService({
    clock,
    database,
    events,
    nodeAccessService,
    nodeTransactionRunner,
  });

  accounts.userService.deletionEvent.addHandler(async (userId) => {
    await shareService.removeUserShares(userId);
    await ownershipService.removeUserOwnerships(userId);
  });
  accounts.apiTokenService.nodeSelectionEvent.addHandler(async (userId, nodeIds) => {
    await nodeAccessService.requireGrants({ userId }, nodeIds, 'read');
  });
  lifecycle.addRoutes((app) => {
    registerAssociationRoutes(app, associationService);
    registerNodeRoutes(app, ownershipService, shareService);
  });
  lifecycle.addPeriodicTask({
    name: 'share expiry',
    intervalMs: SHARE_EXPIRY_INTERVAL_MS,
    runTask: () => shareService.removeExpiredShares(clockGuard.getEarliestDate()),
  });
  lifecycle.addRetentionTask('associations', (time) =>
    associationService.deleteExpiredAssociations(time),
  );
  return {
    events,
    associationService,
    nodeAccessService,
    nodeConfigService,
    nodeTransactionRunner,
    ownershipService,
    shareService,
  };
}
