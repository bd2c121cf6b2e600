import { randomUUID } from 'node:crypto';
import { endpoints } from '@sdc/contracts';
import { buildImage } from '@sdc/dev/simulator/update/application-image';
import { ALL_ROLES, USER_ROLES } from './access-scenario';

const buildUniqueImage = () =>
  buildImage({ projectName: 'lamp', version: randomUUID(), size: 1024 });

/** Runs `createInput` once per scenario, although every role sends the request. */
function memoizeInput(createInput) {
  const inputs = new WeakMap();
  return (scenario) => {
    if (!inputs.has(scenario)) inputs.set(scenario, createInput(scenario));
    return inputs.get(scenario);
  };
}

const uploadImage = memoizeInput(async ({ users, node, nodeId }) => {
  await node.client.subscribeToTopic(`node/${nodeId}/otaurl`);
  return users.admin.api.uploadFirmwareImage({ query: {}, body: buildUniqueImage() });
});

async function describeRollout(scenario) {
  const { id: imageId } = await uploadImage(scenario);
  return { body: { imageId, nodeIds: [scenario.nodeId], requiresApproval: true } };
}

export const createScenarioRollout = memoizeInput(async (scenario) =>
  scenario.users.admin.api.createRollout(await describeRollout(scenario)),
);

const addressImage = async (scenario) => ({ params: { id: (await uploadImage(scenario)).id } });
const addressRollout = async (scenario) => ({
  params: { id: (await createScenarioRollout(scenario)).id },
});

const addressUpdate = memoizeInput(async (scenario) => {
  const { users, nodeId } = scenario;
  await createScenarioRollout(scenario);
  const { update } = await users.primary.api.getNodeFirmware({ params: { nodeId } });
  return { params: { id: update.id }, body: { isDismissed: true } };
});

const defineAdminRow = (route, input?) => ({ route, roles: ['admin'], input });

export const FIRMWARE_ROUTE_ROWS = [
  defineAdminRow(endpoints.listFirmwareImages),
  defineAdminRow(endpoints.uploadFirmwareImage, { body: buildUniqueImage() }),
  defineAdminRow(endpoints.getFirmwareImage, addressImage),
  defineAdminRow(endpoints.renameFirmwareImage, async (scenario) => ({
    ...(await addressImage(scenario)),
    body: { label: 'Lamp' },
  })),
  defineAdminRow(endpoints.deleteFirmwareImage, addressImage),
  defineAdminRow(endpoints.checkFirmwareCompatibility, async (scenario) => ({
    ...(await addressImage(scenario)),
    body: { nodeIds: [scenario.nodeId] },
  })),
  defineAdminRow(endpoints.listRollouts),
  defineAdminRow(endpoints.createRollout, describeRollout),
  defineAdminRow(endpoints.getRollout, addressRollout),
  defineAdminRow(endpoints.stopRollout, addressRollout),
  defineAdminRow(endpoints.retryRollout, addressRollout),
  { route: endpoints.listFirmwareUpdates, roles: USER_ROLES },
  { route: endpoints.getNodeFirmware, roles: ['primary'] },
  { route: endpoints.changeFirmwareUpdate, roles: ['primary'], input: addressUpdate },
  { route: endpoints.retryFirmwareUpdate, roles: ['primary'], input: addressUpdate },
  {
    route: { method: 'GET', path: '/api/firmware-download', successStatus: 403 },
    variant: "without a job's token, for which no session is a substitute,",
    roles: ALL_ROLES,
  },
];
