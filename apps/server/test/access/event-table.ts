import type { ServerEvent } from '@sdc/contracts';
import { READING_ROLES, USER_ROLES, type Role, type Scenario } from './access-scenario';
import { createScenarioRollout } from './firmware-rows';
import {
  addressRule,
  addressScene,
  addressTimedWrite,
  POWER_WRITE,
  REBOOT_WRITE,
} from './route-table';

type EventRow = [
  type: ServerEvent['type'],
  cause: string,
  recipientRoles: readonly Role[],
  causeEvent?: (scenario: Scenario, recipients) => Promise<unknown>,
];

function writeAsSecondaryUser({ users, nodeId }: Scenario) {
  return users.secondary.api.createWrite({ params: { nodeId }, body: POWER_WRITE });
}

function cancelShareRequest({ users, shareRequestId }: Scenario) {
  return users.primary.api.cancelShareRequest({ params: { id: shareRequestId } });
}

function declineShareRequest({ users, shareRequestId }: Scenario) {
  return users.invited.api.declineShareRequest({ params: { id: shareRequestId } });
}

async function readInvitation({ users: { invited } }: Scenario) {
  const { notifications } = await invited.api.listNotifications();
  await invited.api.markNotificationsRead({ body: { ids: notifications.map(({ id }) => id) } });
}

async function deleteAnnouncedScene(scenario: Scenario, recipients) {
  const address = await addressScene(scenario);
  for (const client of recipients) await client.waitForEvent('scene.updated');
  await scenario.users.primary.api.deleteScene(address);
}

/** These events also reach the API tokens of their recipients. */
export const TOKEN_EVENT_TABLE: EventRow[] = [
  ['snapshot', 'authentication', USER_ROLES],
  ['pong', 'a ping', USER_ROLES],
  [
    'params.reported',
    'a device',
    READING_ROLES,
    ({ node }) => node.reportValues({ Light: { Power: true } }),
  ],
  ['node.updated', 'a disconnection', READING_ROLES, ({ node }) => node.disconnect()],
  ['node.removed', 'a factory reset', READING_ROLES, ({ node }) => node.reportFactoryReset()],
  [
    'node.removed',
    'a removed share',
    ['viewOnly'],
    ({ users, nodeId }) =>
      users.primary.api.removeShare({ params: { nodeId, userId: users.viewOnly.id } }),
  ],
  ['write.updated', "a secondary user's write", ['secondary'], writeAsSecondaryUser],
  ['scene.updated', 'a new scene', READING_ROLES, (scenario) => addressScene(scenario)],
  ['scene.removed', 'a deleted scene', READING_ROLES, deleteAnnouncedScene],
  [
    'notification.created',
    'an alert',
    READING_ROLES,
    ({ node }) => node.publishMessage('alert', { 'esp.alert.str': 'Smoke' }),
  ],
];

export const EVENT_TABLE: EventRow[] = [
  ...TOKEN_EVENT_TABLE,
  [
    'params.reported',
    'a restricted service',
    ['primary'],
    ({ node }) => node.reportValues({ 'Local Control': { POP: 'local-secret-2' } }),
  ],
  [
    'write.updated',
    'a write to a service',
    ['primary'],
    ({ users, nodeId }) =>
      users.primary.api.createWrite({ params: { nodeId }, body: REBOOT_WRITE }),
  ],
  ['activity.updated', "a secondary user's write", ['secondary', 'primary'], writeAsSecondaryUser],
  ['activity.updated', 'a declined request', ['primary'], declineShareRequest],
  ['shareRequest.updated', 'a cancelled request', ['invited', 'primary'], cancelShareRequest],
  ['notification.created', 'a declined request', ['primary'], declineShareRequest],
  ['rule.updated', "a secondary user's rule", ['secondary'], addressRule],
  [
    'rule.removed',
    "a secondary user's rule",
    ['secondary'],
    async (scenario) => scenario.users.secondary.api.deleteRule(await addressRule(scenario)),
  ],
  ['timedWrites.changed', 'a timed write', READING_ROLES, addressTimedWrite],
  ['firmware.changed', 'an available update', ['primary'], createScenarioRollout],
  ['notifications.read', 'a read invitation', ['invited'], readInvitation],
  [
    'preferences.updated',
    'an ordered room',
    ['secondary'],
    ({ users }) =>
      users.secondary.api.updatePreferences({
        body: { operations: [{ type: 'addRooms', rooms: ['Hall'] }] },
      }),
  ],
];
