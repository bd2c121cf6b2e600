import { describe, expect, it, vi } from 'vitest';
import { IdentityService } from '../../src/modules/identities/identities.service';
import { useNodeFixture } from '../nodes/node-fixture';
import { connectMqttClient } from '../support/mqtt-test-client';
import { LIGHT_CONFIG } from '../support/node-configs';
import { createCertificateRequest } from '../support/test-certificates';
import { waitUntil } from '../support/test-node';

const fixture = useNodeFixture();
const POWER_ON_PAYLOAD = '{"Light":{"Power":true}}';
const REFUSED_SUBSCRIPTION = 128;

describe('identity', () => {
  it("refuses another node's client id without disturbing that node", async () => {
    const [{ node }, other] = [await fixture.addNode(), await fixture.addNode()];
    const connection = connectMqttClient(fixture.server, node.identity, { clientId: other.nodeId });
    await expect(connection).rejects.toThrow('returnCode=5');
    await other.node.reportValues(POWER_ON_PAYLOAD);
    expect(await other.ownerApi.getValue('Power')).toBe(true);
  });

  it('disconnects and refuses a certificate that has been replaced', async () => {
    const { node, nodeId } = await fixture.addNode();
    const { csr } = await createCertificateRequest(nodeId);
    await fixture.owner.api.verifyClaim({ body: { csr } });
    await node.client.closed;
    await expect(node.connect()).rejects.toThrow('returnCode=5');
  });

  it('refuses a certificate that is replaced while its CONNECT is being authenticated', async () => {
    const { node, nodeId } = await fixture.addNode();
    const { csr } = await createCertificateRequest(nodeId);
    vi.spyOn(IdentityService.prototype, 'authenticateSocket').mockImplementationOnce(async () => {
      await fixture.owner.api.verifyClaim({ body: { csr } });
      return nodeId;
    });
    await expect(node.connect()).rejects.toThrow('returnCode=5');
  });

  it('disconnects a revoked node within an hour if the announcement was lost', async () => {
    const [{ node, nodeId }, other] = [await fixture.addNode(), await fixture.addNode()];
    const revocation = {
      revokedAt: new Date(),
      certificateFingerprint: null,
      certificatePem: null,
    };
    await fixture.server.database
      .updateTable('nodeIdentities')
      .set(revocation)
      .where('id', '=', nodeId)
      .execute();
    await fixture.jumpTime(3_600_000);
    await node.client.closed;
    await expect(other.node.client.exchangePing()).resolves.toBeUndefined();
  });
});

describe('topics', () => {
  it('accepts reports with a rule prefix and on a group topic', async () => {
    const { node, nodeId, ownerApi } = await fixture.addNode();
    await node.client.publishMessage(
      `$aws/rules/esp_set_params/node/${nodeId}/params/local`,
      POWER_ON_PAYLOAD,
    );
    await node.publishMessage('params/local/group-1', { Light: { Brightness: 3 } });
    expect([await ownerApi.getValue('Power'), await ownerApi.getValue('Brightness')]).toEqual([
      true,
      3,
    ]);
  });

  it('acknowledges and ignores the topics of features that the server lacks', async () => {
    const { node, ownerApi } = await fixture.addNode();
    for (const suffix of [
      'otafetch',
      'otastatus',
      'from-node',
      'diagnostics/from-node',
      'direct/params/local/g',
    ]) {
      await node.publishMessage(suffix, POWER_ON_PAYLOAD);
    }
    expect(await ownerApi.getValue('Power')).toBe(false);
  });

  it("closes the connection for a publish on another node's topic or on the write topic", async () => {
    const [{ node, nodeId }, other] = [await fixture.addNode(), await fixture.addNode()];
    for (const topic of [
      `node/${other.nodeId}/params/local`,
      `node/${other.nodeId}/params/remote`,
      `$aws/rules/esp_set_params/node/${other.nodeId}/params/local`,
      `node/${nodeId}/params/remote`,
      '$SYS/broker/new/clients',
    ]) {
      await node.connect();
      await expect(node.client.publishMessage(topic, POWER_ON_PAYLOAD)).rejects.toThrow('closed');
    }
    expect(await other.ownerApi.getValue('Power')).toBe(false);
    expect(other.node.receivedWrites).toEqual([]);
  });

  it("grants only the node's own subscriptions, with no wildcard", async () => {
    const { node, nodeId } = await fixture.addNode();
    for (const suffix of ['to-node', 'otaurl', 'params/remote/group-1']) {
      expect(await node.client.subscribeToTopic(`node/${nodeId}/${suffix}`)).toBe(1);
    }
    const ownFilters = ['#', 'params/remote/#', 'params/remote/+', 'params/local'].map(
      (suffix) => `node/${nodeId}/${suffix}`,
    );
    for (const filter of [
      '#',
      '$SYS/#',
      'node/+/params/remote',
      'node/other/params/remote',
      ...ownFilters,
    ]) {
      expect(await node.client.subscribeToTopic(filter)).toBe(REFUSED_SUBSCRIPTION);
    }
  });

  it('keeps no will and no persistent session', async () => {
    const { node, nodeId, ownerApi } = await fixture.addNode();
    const will = { topic: `node/${nodeId}/params/local`, payload: POWER_ON_PAYLOAD, retain: true };
    const client = await connectMqttClient(fixture.server, node.identity, { clean: false, will });
    await client.subscribeToTopic(`node/${nodeId}/params/remote`);
    client.socket.destroy();
    await node.waitForPresence(fixture.owner, { online: false });

    const { sessionPresent } = await connectMqttClient(fixture.server, node.identity, {
      clean: false,
    });
    expect(sessionPresent).toBe(false);
    expect(await ownerApi.getValue('Power')).toBe(false);
  });
});

describe('limits', () => {
  it('disconnects at the header of a packet above 128 KB, and accepts one below', async () => {
    const { node, ownerApi } = await fixture.addNode();
    await node.reportValues(POWER_ON_PAYLOAD.padEnd(127 * 1024));
    expect(await ownerApi.getValue('Power')).toBe(true);
    node.client.socket.write(Buffer.from([0x32, 0x80, 0x80, 0x08]));
    await node.client.closed;
  });

  it('delays the reports beyond 200 a second without losing one or delaying another node', async () => {
    const [{ node, ownerApi }, other] = [await fixture.addNode(), await fixture.addNode()];
    const waitForBrightness = (expectedValue) =>
      waitUntil(async () => expect(await ownerApi.getValue('Brightness')).toBe(expectedValue));
    await fixture.server.clock.advanceTime(1000);
    const acknowledgements = Array.from({ length: 350 }, (_, index) =>
      node.reportValues({ Light: { Brightness: index + 1 } }),
    );
    await acknowledgements[199];
    await other.node.reportValues(POWER_ON_PAYLOAD);
    await waitForBrightness(200);

    await fixture.server.clock.advanceTime(1000);
    await Promise.all(acknowledgements);
    await waitForBrightness(350);
  });

  it('delays the configs beyond 32 KB a second, but not the reports', async () => {
    const [{ node, ownerApi }, other] = [await fixture.addNode(), await fixture.addNode()];
    const publishConfig = (version) =>
      node.publishMessage(
        'config',
        JSON.stringify({ ...LIGHT_CONFIG, config_version: version }).padEnd(32 * 1024),
      );
    await publishConfig('first');
    await node.reportValues(POWER_ON_PAYLOAD);

    const acknowledgement = publishConfig('second');
    await node.client.exchangePing();
    await other.node.publishMessage('config', { ...LIGHT_CONFIG, config_version: 'other' });
    expect((await ownerApi.getNode()).configVersion).toBe('first');
    await fixture.server.clock.advanceTime(1000);
    await acknowledgement;
    expect((await ownerApi.getNode()).configVersion).toBe('second');
  });

  it('stops reading a connection beyond 1,000 packets a second of any type', async () => {
    const [{ node, ownerApi }, other] = [await fixture.addNode(), await fixture.addNode()];
    await fixture.server.clock.advanceTime(1000);
    for (let index = 0; index < 1000; index++) node.client.sendPacket({ cmd: 'pingreq' });
    await node.reportValues({ Light: { Brightness: 1 } });

    const acknowledgement = node.reportValues(POWER_ON_PAYLOAD);
    await other.node.reportValues(POWER_ON_PAYLOAD);
    expect(await ownerApi.getValue('Power')).toBe(false);
    await fixture.server.clock.advanceTime(1);
    await acknowledgement;
    expect(await ownerApi.getValue('Power')).toBe(true);
  });

  it('processes what a node sent just before it disconnected', async () => {
    const { node, ownerApi } = await fixture.addNode();
    const reports = [1, 2, 3].map((Brightness) => node.reportValues({ Light: { Brightness } }));
    node.client.sendPacket({ cmd: 'disconnect' });
    node.client.socket.end();
    await Promise.allSettled(reports);
    await waitUntil(async () => expect(await ownerApi.getValue('Brightness')).toBe(3));
  });
});
