import { buildImage } from '@sdc/dev/simulator/update/application-image';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { insertAdmin } from '../support/admin-fixtures';
import { LIGHT_CONFIG } from '../support/node-configs';
import { insertUsers } from '../support/sharing-fixtures';
import { claimTestNode, waitUntil } from '../support/test-node';
import { startTestServer } from '../support/test-server';

export const IMAGE_FIELDS = { projectName: 'lamp', version: '2.0' };
export const ARDUINO = 'arduino-lib-builder';

/** Creates an online node in topics mode, each of whose steps the test performs. */
export async function createUpdatableNode(server, owner, info = {}) {
  const node = await claimTestNode(server, owner);
  const getOffer = () => node.receivedWrites.at(-1);
  const steps = {
    offers: node.receivedWrites,
    waitForOffer: (count = 1) => waitUntil(() => expect(node.receivedWrites).toHaveLength(count)),
    subscribeToOffers: () => node.client.subscribeToTopic(`node/${node.nodeId}/otaurl`),
    fetchOffer: () => node.publishMessage('otafetch', {}),
    reportStatus: (status, text = '') =>
      node.publishMessage('otastatus', {
        ota_job_id: getOffer().ota_job_id,
        status,
        additional_info: text,
      }),
    getDownloadPath: () => getOffer().url.replace(/^\w+:\/\/[^/]+/, ''),
    requestImage: (headers = {}) => server.sendRequest(steps.getDownloadPath(), { headers }),
    async installImage() {
      await (await steps.requestImage()).arrayBuffer();
      await steps.reportStatus('in-progress', 'Rebooting into new firmware');
    },
    async bootFirmware(version, { status, hasUpdates = true, targetServer = server } = {}) {
      await server.clock?.advanceTime(1);
      await node.connect(targetServer);
      if (status) await steps.reportStatus(...status);
      const fullInfo = { project_name: 'lamp', platform: 'esp32', fw_version: version, ...info };
      await node.publishBootMessages({ ...LIGHT_CONFIG, info: fullInfo });
      if (hasUpdates) await steps.subscribeToOffers();
    },
    async completeUpdate() {
      await steps.installImage();
      await steps.bootFirmware(IMAGE_FIELDS.version, { status: ['success'] });
    },
  };
  await steps.bootFirmware('1.0', { hasUpdates: info.hasUpdates });
  await node.associateUser(owner);
  onTestFinished(() => node.disconnect());
  return Object.assign(node, steps);
}

/** Starts one server with an administrator and an owner for the tests of a file. */
export function useFirmwareFixture(serverOptions = {}) {
  const fixture = {
    server: undefined,
    admin: undefined,
    owner: undefined,
    addNode: (info?) => createUpdatableNode(fixture.server, fixture.owner, info),
    async addNodes(count) {
      const nodes = [];
      while (nodes.length < count) nodes.push(await fixture.addNode());
      return nodes;
    },
    uploadImage: (fields = {}, query = {}) =>
      fixture.admin.api.uploadFirmwareImage({
        query,
        body: buildImage({ ...IMAGE_FIELDS, ...fields }),
      }),
    async startRollout(nodes, { image, ...settings } = {}) {
      const { api } = fixture.admin;
      const { id: imageId } = await fixture.uploadImage(image);
      const nodeIds = nodes.map(({ nodeId }) => nodeId);
      const rollout = await api.createRollout({ body: { imageId, nodeIds, ...settings } });
      const params = { id: rollout.id };
      onTestFinished(async () => void (await api.stopRollout({ params })));
      return {
        ...rollout,
        stop: () => api.stopRollout({ params }),
        retry: (body?) => api.retryRollout({ params, body }),
        /** Each of `expectedStates` is a node's reason code, or else its status. */
        expectStates: (expectedStates, expectedFields = {}) =>
          waitUntil(async () => {
            const view = await api.getRollout({ params });
            expect(view.nodes.map((node) => node.reasonCode ?? node.status)).toEqual(
              expectedStates,
            );
            expect(view).toMatchObject(expectedFields);
            return view;
          }),
      };
    },
  };
  beforeAll(async () => {
    fixture.server = await startTestServer(serverOptions);
    fixture.admin = await insertAdmin(fixture.server);
    [fixture.owner] = await insertUsers(fixture.server, 1);
  });
  afterAll(() => fixture.server.stop());
  return fixture;
}
