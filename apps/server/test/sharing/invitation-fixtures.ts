import { insertNodes, insertUsers } from '../support/sharing-fixtures';

export const ALL_NODES = { includesAllNodes: true };

export async function createHousehold(server, nodeCount = 2) {
  const [owner, guest, otherUser] = await insertUsers(server, 3);
  const nodeIds = await insertNodes(server, owner, nodeCount);
  return { owner, guest, otherUser, nodeIds, params: { id: guest.id } };
}

export function createInvitation(owner, body: object = ALL_NODES) {
  return owner.api.createInvitation({ body });
}

export function acceptInvitation(user, { token }) {
  return user.api.acceptInvitation({ body: { token } });
}

export async function addMember(owner, user, body?: object) {
  return acceptInvitation(user, await createInvitation(owner, body));
}

/** Returns the texts of the user's notifications, oldest first. */
export async function listNotificationBodies(user) {
  const { notifications } = await user.api.listNotifications();
  return notifications.map(({ body }) => body).toReversed();
}
