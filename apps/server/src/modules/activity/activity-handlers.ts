import type { ActivityDetail, ShareRequest } from '@sdc/contracts';
import { listParamKeys, type NodesModule } from '../nodes';
import type { SharingModule } from '../sharing';
import type { StateModule } from '../state';
import { buildChangeDetail, type ActivityLog } from './activity-log';
import { ActivityRepository, type NewActivityEntry } from './activity.repository';
import { buildWriteChange } from './param-activity-recorder';

function buildRequestDetail(request: ShareRequest, actorUserId: string | null): ActivityDetail {
  const { kind, status, fromEmail, toEmail: email, accessLevel, accessExpiresAt } = request;
  const terms = { accessLevel, accessExpiresAt };
  if (actorUserId === null || status === 'expired') return { type: 'share.unanswered', email };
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

export function addNodeHandlers({ events }: NodesModule, activityLog: ActivityLog): void {
  events.ownershipStarted.addHandler((scope, { ownershipId, userId: actorUserId }) =>
    activityLog.addEntries(scope, [{ ownershipId, actorUserId, detail: { type: 'node.added' } }]),
  );
  events.ownershipsEnding.addHandler(({ transaction }, ownerships) =>
    new ActivityRepository(transaction).closeEntries(ownerships.map(({ nodeId }) => nodeId)),
  );
  events.configReplaced.addHandler(({ transaction }, nodeId, config) =>
    new ActivityRepository(transaction).closeEntries([nodeId], listParamKeys(config)),
  );
  events.sharesUpdated.addHandler((scope, updates, actorUserId) => {
    const entries = updates.map(({ ownershipId, email, terms }): NewActivityEntry => ({
      ownershipId,
      actorUserId,
      detail: { type: 'share.updated', email, terms },
    }));
    return activityLog.addEntries(scope, entries);
  });
  events.sharesRemoved.addHandler((scope, shares, { actorUserId, reason }) => {
    const entries = shares.map(({ ownershipId, email }): NewActivityEntry => ({
      ownershipId,
      actorUserId,
      detail: reason === 'left' ? { type: 'share.left' } : { type: `share.${reason}`, email },
    }));
    return activityLog.addEntries(scope, entries);
  });
}

export function addStateHandlers({ events }: StateModule, activityLog: ActivityLog): void {
  events.nodesConnected.addHandler(({ transaction }, nodeIds) =>
    new ActivityRepository(transaction).closeEntries(nodeIds),
  );
  events.presenceChanged.addHandler((scope, transitions) => {
    const entries = transitions.flatMap(({ ownershipId, isOnline }): NewActivityEntry[] => {
      const type = isOnline ? 'node.online' : 'node.offline';
      return ownershipId === null ? [] : [{ ownershipId, actorUserId: null, detail: { type } }];
    });
    return activityLog.addEntries(scope, entries);
  });
  events.writesAppliedOnDelivery.addHandler((scope, writes) => {
    const entries = writes.map((requestedWrite) => ({
      ownershipId: requestedWrite.ownershipId,
      actorUserId: requestedWrite.write.userId,
      detail: buildChangeDetail(buildWriteChange(requestedWrite)),
    }));
    return activityLog.addEntries(scope, entries);
  });
}

export function addSharingHandlers(sharing: SharingModule, activityLog: ActivityLog): void {
  sharing.grantEvent.addHandler((scope, ownerships, { actorUserId, user, terms }) => {
    const detail: ActivityDetail = {
      type: actorUserId === user.id ? 'share.accepted' : 'share.granted',
      email: user.email,
      terms: { accessLevel: terms.accessLevel, accessExpiresAt: terms.accessExpiresAt },
    };
    const entries = ownerships.map(({ ownershipId }) => ({ ownershipId, actorUserId, detail }));
    return activityLog.addEntries(scope, entries);
  });
  sharing.requestStatusEvent.addHandler((scope, request, { actorUserId, ownerships }) => {
    const detail = buildRequestDetail(request, actorUserId);
    const entries = ownerships.map(({ ownershipId }) => ({ ownershipId, actorUserId, detail }));
    return activityLog.addEntries(scope, entries);
  });
}
