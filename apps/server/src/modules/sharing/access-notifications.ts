import type { ShareTerms } from '@sdc/contracts';
import type { TransactionScope } from '../../platform/database/transaction';
import type { NodesModule, ShareUpdate } from '../nodes';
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

export function getEndTimeMs({ accessExpiresAt }: ShareTerms): number {
  return accessExpiresAt === null ? Infinity : Date.parse(accessExpiresAt);
}

function losesControl({ previousTerms, terms }: ShareUpdate): boolean {
  return previousTerms.accessLevel === 'control' && terms.accessLevel === 'view';
}

function endsEarlier({ previousTerms, terms }: ShareUpdate): boolean {
  return getEndTimeMs(terms) < getEndTimeMs(previousTerms);
}

/** The server does not know the user's time zone. */
function formatEndTime(terms: ShareTerms): string {
  const format = { dateStyle: 'long', timeStyle: 'short', timeZone: 'UTC' } as const;
  return `${new Date(getEndTimeMs(terms)).toLocaleString('en-GB', format)} UTC`;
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
  events.sharesUpdated.addHandler(async (scope, updates) => {
    const reductions = updates.filter((update) => losesControl(update) || endsEarlier(update));
    if (reductions[0] === undefined) return;
    const nodes = await loadNodes(scope, reductions);
    function listNames(isMatch: (update: ShareUpdate) => boolean) {
      const nodeIds = new Set(reductions.filter(isMatch).map((update) => update.nodeId));
      return describeNodes(nodes.filter(({ id }) => nodeIds.has(id))).nameList;
    }

    const sentences = [];
    const viewOnlyCount = reductions.filter(losesControl).length;
    if (viewOnlyCount > 0) {
      const pronoun = viewOnlyCount === 1 ? 'it' : 'them';
      sentences.push(
        `You can still view ${listNames(losesControl)}, but no longer control ${pronoun}.`,
      );
    }
    const shortenedShare = reductions.find(endsEarlier);
    if (shortenedShare) {
      const endTime = formatEndTime(shortenedShare.terms);
      sentences.push(`Your access to ${listNames(endsEarlier)} now ends on ${endTime}.`);
    }
    const { nodeId } = describeNodes(nodes);
    await notificationService.notifyUsers(scope, [reductions[0].userId], {
      type: 'access.reduced',
      title: 'Access changed',
      body: sentences.join(' '),
      nodeId,
      shareRequestId: null,
    });
  });
}
