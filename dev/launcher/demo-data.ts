import { ApiError } from '@sdc/contracts';
import { secondsInMinute } from 'date-fns/constants';
import { TANK } from '../simulator/models/maker-devices';
import { BOARD_MODELS, type ModelName } from '../simulator/models/models';
import type { BoardOptions } from '../simulator/simulator';
import { provisionBoard } from '../stack/provision-board';
import type { Stack } from '../stack/start-stack';
import type { UserCredentials, UserSession } from '../stack/user-session';
import { LaunchError } from './run-launcher';
import { publishSampleHistory } from './sample-history';

export const OWNER_ACCOUNT = { email: 'owner@example.com', password: 'demo-password-1' };
export const GUEST_ACCOUNT = { email: 'guest@example.com', password: 'demo-password-1' };

interface DemoNode {
  /** Fixed, so that a board that is created again gets its earlier node id, not a second node. */
  macAddress: string;
  model: ModelName;
  name: string;
  room: string;
  isShared?: boolean;
}

const OWNER_NODES: DemoNode[] = [
  {
    macAddress: '020000D00001',
    model: 'light',
    name: 'Floor lamp',
    room: 'Living room',
    isShared: true,
  },
  { macAddress: '020000D00002', model: 'fan', name: 'Ceiling fan', room: 'Bedroom' },
  { macAddress: '020000D00003', model: 'switch', name: 'Coffee maker', room: 'Kitchen' },
  { macAddress: '020000D00004', model: 'sensor', name: 'Greenhouse', room: 'Garden' },
  { macAddress: '020000D00005', model: 'all-controls', name: 'Irrigation', room: 'Garden' },
  { macAddress: '020000D00006', model: 'lock', name: 'Front door', room: 'Hallway' },
  { macAddress: '020000D00007', model: 'thermostat', name: 'Thermostat', room: 'Living room' },
  { macAddress: '020000D00008', model: 'blinds', name: 'Kitchen blinds', room: 'Kitchen' },
  { macAddress: '020000D00009', model: 'energy-meter', name: 'Energy meter', room: 'Hallway' },
  { macAddress: '020000D0000A', model: 'tank', name: 'Water tank', room: 'Garden' },
];

const UNPROVISIONED_BOARDS: BoardOptions[] = [
  { model: 'light' },
  { model: 'switch', profile: 'arduino' },
  { model: 'fan', transport: 'softap' },
  { model: 'sensor', profile: 'arduino', transport: 'softap' },
  { model: 'multi-device' },
  { model: 'all-controls' },
];

async function openAccount(stack: Stack, credentials: UserCredentials): Promise<UserSession> {
  try {
    return await stack.signInUser(credentials);
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== 401) throw error;
  }
  return stack.createUser(credentials).catch((error: unknown) => {
    if (error instanceof ApiError) throw error;
    // The server mails no code to an address that is registered.
    throw new LaunchError(
      `The password of ${credentials.email} was changed, so the demo boards cannot be restored.`,
      `To start over, run in PostgreSQL: DROP SCHEMA ${stack.schemaName} CASCADE`,
    );
  });
}

/** The tank starts at 64% and drains, so the rule first runs after a few minutes. */
async function addTankRule({ api }: UserSession, nodeId: string, timeZone: string) {
  const { rules } = await api.listNodeRules({ params: { nodeId } });
  if (rules.length > 0) return;
  const level = { nodeId, deviceName: TANK.name, param: 'Level' };
  const stopCondition = { ...level, operator: 'gte', value: 90 } as const;
  const revert = { value: false, timeoutSeconds: 20 * secondsInMinute, stopCondition };
  await api.createRule({
    body: {
      name: 'Refill the tank',
      timeZone,
      triggers: [{ type: 'param', ...level, operator: 'lt', value: 60 }],
      actions: [
        { type: 'write', ...level, param: 'Pump', value: true, revert },
        { type: 'notify', message: 'The water tank is below 60%' },
      ],
    },
  });
}

async function addDemoNode(
  stack: Stack,
  owner: UserSession,
  guest: UserSession,
  demoNode: DemoNode,
) {
  const { macAddress, model, name, room, isShared } = demoNode;
  const board = await stack.simulator.addBoard({ model, macAddress });
  const devices = BOARD_MODELS[model].devices.map((device) => ({
    name: device.name,
    displayName: name,
  }));
  const node = await provisionBoard(owner, board, { name, room, devices });

  // As after provisioning in the app. The POSIX string remains if the firmware lacks the name.
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  board.node.applyWrite(JSON.stringify({ Time: { 'TZ-POSIX': 'UTC0' } }));
  board.node.applyWrite(JSON.stringify({ Time: { TZ: timeZone } }));
  publishSampleHistory(board);
  if (model === 'tank') await addTankRule(owner, node.id, timeZone);

  if (!isShared || node.secondaryUserIds.includes(guest.id)) return;
  const { incoming } = await guest.api.listShareRequests();
  const { id } =
    incoming.find(({ nodeIds }) => nodeIds.includes(node.id)) ??
    (await owner.api.createShareRequest({ body: { nodeIds: [node.id], toEmail: guest.email } }));
  await guest.api.acceptShareRequest({ params: { id } });
}

/** Creates the demo accounts and boards through the public API, reusing what the database has. */
export async function createDemoData(stack: Stack): Promise<void> {
  const owner = await openAccount(stack, OWNER_ACCOUNT);
  const guest = await openAccount(stack, GUEST_ACCOUNT);
  for (const options of UNPROVISIONED_BOARDS) {
    // Built without the 30-minute limit, so that they are still ready later in a working day.
    await stack.simulator.addBoard({ ...options, firmware: { provisioningTimeoutMs: null } });
  }
  await Promise.all(OWNER_NODES.map((demoNode) => addDemoNode(stack, owner, guest, demoNode)));
}
