import type { ActivityDetail, ShareRequest } from '@sdc/contracts';
import type { NodeTransaction } from '../nodes/node-transaction';
import type { Ownership } from '../ownerships/ownerships.service';
import type { StoredShareRequest } from './share-requests.repository';

type UserChangedRequest = StoredShareRequest & {
  status: Exclude<ShareRequest['status'], 'expired'>;
};

function buildActivityDetail(request: UserChangedRequest): ActivityDetail {
  const { kind, status, fromEmail, toEmail: email, accessLevel, accessExpiresAt } = request;
  const terms = { accessLevel, accessExpiresAt };
  switch (status) {
    case 'pending':
      return kind === 'transfer'
        ? { type: 'transfer.requested', email }
        : { type: 'share.requested', email, terms };
    case 'accepted':
      return kind === 'transfer'
        ? { type: 'transfer.accepted', email: fromEmail }
        : { type: 'share.accepted', email, terms };
    default:
      return { type: `share.${status}`, email };
  }
}

/** Records the status that `actorUserId` gave to `request` in the activity of each ownership. */
export function addRequestActivity(
  nodeTransaction: NodeTransaction,
  request: UserChangedRequest,
  { actorUserId, ownerships }: { actorUserId: string; ownerships: Ownership[] },
): void {
  const detail = buildActivityDetail(request);
  nodeTransaction.addActivityEntries(
    ownerships.map(({ ownershipId }) => ({ ownershipId, actorUserId, detail })),
  );
}
