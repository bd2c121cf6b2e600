import type { ShareTerms } from '@sdc/contracts';
import type { TransactionScope } from '../../platform/database/transaction';
import type { NodesModule } from '../nodes';
import { describeNodes, type NotificationService } from '../notifications';
import type { NodeViewService } from '../state';

const END_TEXTS = {
  removed: { type: 'access.removed', title: 'Access removed', predicate: 'was removed' },
  expired: { type: 'access.expired', title: 'Access ended', predicate: 'has reached its end time' },
} as const;

interface ShareAddress {
  userId: string;
  nodeId: string;
}

function getEndTimeMs({ accessExpiresAt }: ShareTerms): number {
  return accessExpiresAt === null ? Infinity : Date.parse(accessExpiresAt);
}

/** Returns one sentence for each way in which `terms` allow less than `previousTerms`. */
function describeReductions(name: string, previousTerms: ShareTerms, terms: ShareTerms): string[] {
  const sentences = [];
  if (previousTerms.accessLevel === 'control' && terms.accessLevel === 'view') {
    sentences.push(`You can still view ${name}, but no longer control it.`);
  }
  if (getEndTimeMs(terms) < getEndTimeMs(previousTerms)) {
    // The server does not know the user's time zone.
    const format = { dateStyle: 'long', timeStyle: 'short', timeZone: 'UTC' } as const;
    const time = new Date(getEndTimeMs(terms)).toLocaleString('en-GB', format);
    sentences.push(`Your access to ${name} now ends on ${time} UTC.`);
  }
  return sentences;
}

/** Tells secondary users when their access is removed, reduced or over. */
export function addAccessNotifications(
  { events, shareService }: NodesModule,
  nodeViewService: NodeViewService,
  notificationService: NotificationService,
): void {
  async function loadNodes({ transaction }: TransactionScope, shares: ShareAddress[]) {
    const nodeIds = shares.map(({ nodeId }) => nodeId);
    const labels = await nodeViewService.loadNodeLabels(nodeIds, transaction);
    return Array.from(labels, ([id, { name }]) => ({ id, name }));
  }

  async function notifyOfEnd(
    scope: TransactionScope,
    shares: ShareAddress[],
    reason: keyof typeof END_TEXTS,
  ) {
    const { type, title, predicate } = END_TEXTS[reason];
    for (const userId of new Set(shares.map((share) => share.userId))) {
      const userShares = shares.filter((share) => share.userId === userId);
      const { nameList } = describeNodes(await loadNodes(scope, userShares));
      const body = `Your access to ${nameList} ${predicate}.`;
      const content = { type, title, body, nodeId: null, shareRequestId: null };
      await notificationService.notifyUsers(scope, [userId], content);
    }
  }

  events.sharesRemoved.addHandler(async (scope, shares, { reason }) => {
    if (reason !== 'left') await notifyOfEnd(scope, shares, reason);
  });
  events.ownershipsEnding.addHandler(async (scope, ownerships, _reason, nextUserId) => {
    const nodeIds = ownerships.map(({ nodeId }) => nodeId);
    const shares = await shareService.listNodeShares(scope.transaction, nodeIds);
    const endingShares = shares.filter(({ userId }) => userId !== nextUserId);
    await notifyOfEnd(scope, endingShares, 'removed');
  });
  events.shareUpdated.addHandler(async (scope, share, { previousTerms, terms }) => {
    const { nodeId, nameList } = describeNodes(await loadNodes(scope, [share]));
    const sentences = describeReductions(nameList, previousTerms, terms);
    if (sentences.length === 0) return;
    await notificationService.notifyUsers(scope, [share.userId], {
      type: 'access.reduced',
      title: 'Access changed',
      body: sentences.join(' '),
      nodeId,
      shareRequestId: null,
    });
  });
}
