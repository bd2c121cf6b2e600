import { connect } from 'node:tls';
import fc from 'fast-check';
import { generate, parser as createParser } from 'mqtt-packet';
import { describe, expect, it } from 'vitest';
import { useNodeFixture } from '../nodes/node-fixture';
import { connectMqttClient } from '../support/mqtt-test-client';
import { waitUntil } from '../support/test-node';

const fixture = useNodeFixture();

function buildConnect({ nodeId }, fields = {}) {
  return generate({ cmd: 'connect', clientId: nodeId, clean: true, ...fields });
}

function buildReport({ nodeId }, brightness, fields = {}) {
  const topic = `node/${nodeId}/params/local`;
  const payload = JSON.stringify({ Light: { Brightness: brightness } });
  return generate({ cmd: 'publish', topic, payload, qos: 1, messageId: 1, ...fields });
}

/** Sends `buffers` in one write on a new connection, and collects the server's packets. */
function sendBytes({ identity: { cert, key } }, buffers) {
  const { mqttPort: port, caCertificatePem: ca } = fixture.server;
  const socket = connect({ host: '127.0.0.1', port, ca, cert, key });
  const replies = [];
  const parser = createParser().on('packet', (packet) => replies.push(packet));
  socket.on('data', (chunk) => parser.parse(chunk)).on('error', () => undefined);
  socket.write(Buffer.concat(buffers));
  return { socket, replies, closed: new Promise((resolve) => socket.on('close', resolve)) };
}

describe('MQTT session', () => {
  it('processes packets that arrive before the CONNACK, and acknowledges only QoS 1', async () => {
    const { node, ownerApi } = await fixture.addNode();
    const { replies } = sendBytes(node, [
      buildConnect(node),
      buildReport(node, 1, { qos: 0 }),
      buildReport(node, 2, { messageId: 40_000 }),
    ]);
    await waitUntil(() => expect(replies).toHaveLength(2));
    expect(replies).toMatchObject([
      { cmd: 'connack', returnCode: 0 },
      { cmd: 'puback', messageId: 40_000 },
    ]);
    expect(await ownerApi.getValue('Brightness')).toBe(2);
  });

  it('processes no packet without an accepted CONNECT', async () => {
    const [{ node }, other] = [await fixture.addNode(), await fixture.addNode()];
    const refused = sendBytes(node, [buildConnect(other), buildReport(other, 1)]);
    const unconnected = sendBytes(other.node, [buildReport(other, 2), buildConnect(other)]);
    await Promise.all([refused.closed, unconnected.closed]);
    expect(refused.replies).toMatchObject([{ cmd: 'connack', returnCode: 5 }]);
    expect(unconnected.replies).toEqual([]);
    await other.node.reportValues({ Light: { Power: true } });
    expect(await other.ownerApi.getValue('Brightness')).toBe(25);
  });

  it('refuses MQTT 5 with the return code for an unsupported version', async () => {
    const { node } = await fixture.addNode();
    const connection = connectMqttClient(fixture.server, node.identity, { protocolVersion: 5 });
    await expect(connection).rejects.toThrow('returnCode=1');
  });

  it.each([
    ['a second CONNECT', (node) => buildConnect(node)],
    ['a publish at QoS 2', (node) => buildReport(node, 1, { qos: 2 })],
    ['a packet that only a server sends', () => generate({ cmd: 'pingresp' })],
    ['a SUBSCRIBE without a filter', () => Buffer.from([0x82, 2, 0, 1])],
    ['a reserved packet type', () => Buffer.from([0, 0])],
  ])('closes the connection after %s', async (_description, buildPacket) => {
    const { node } = await fixture.addNode();
    node.client.socket.write(buildPacket(node));
    await node.client.closed;
    await expect(node.waitForPresence(fixture.owner, { online: false })).resolves.toBeDefined();
  });

  it('closes the connection after a PUBLISH without a message id before the CONNACK', async () => {
    const { node } = await fixture.addNode();
    const publishBytes = buildReport(node, 1, { qos: 0, payload: '' });
    const qos1Flag = 0b10;
    publishBytes[0] |= qos1Flag;
    const { replies, closed } = sendBytes(node, [buildConnect(node), publishBytes]);
    await closed;
    expect(replies.filter(({ cmd }) => cmd !== 'connack')).toEqual([]);
  });

  it('closes a connection that stays silent beyond its keepalive', async () => {
    const { node } = await fixture.addNode();
    const { replies, closed } = sendBytes(node, [buildConnect(node, { keepalive: 1 })]);
    await closed;
    expect(replies).toMatchObject([{ cmd: 'connack', returnCode: 0 }]);
  });

  it('keeps a connection that sends packets within its keepalive', async () => {
    const { node } = await fixture.addNode();
    const client = await connectMqttClient(fixture.server, node.identity, { keepalive: 1 });
    // A silent connection that opened later shows when the first timeout has passed.
    const { node: silentNode } = await fixture.addNode();
    const { socket } = sendBytes(silentNode, [buildConnect(silentNode, { keepalive: 1 })]);
    await waitUntil(async () => {
      await client.exchangePing();
      expect(socket.closed).toBe(true);
    });
    await client.exchangePing();
    expect(client.socket.closed).toBe(false);
  });

  it('matches a PUBACK to its write by the message id', async () => {
    const { node, ownerApi } = await fixture.addNode();
    node.client.onMessage = undefined;
    const firstWrite = await ownerApi.writeValue('Blink', true);
    await node.client.takeMessage();
    const secondWrite = await ownerApi.writeValue('Blink', true);
    node.client.acknowledgeMessage(await node.client.takeMessage());
    await waitUntil(async () => expect(await ownerApi.getWriteStatus(secondWrite)).toBe('applied'));
    expect(await ownerApi.getWriteStatus(firstWrite)).toBe('pending');
  });

  it('keeps serving after arbitrary packets, before and after the CONNECT', async () => {
    const [{ node }, other] = [await fixture.addNode(), await fixture.addNode()];
    const packets = fc
      .tuple(
        fc.constantFrom(0x10, 0x30, 0x32, 0x40, 0x82, 0xa2, 0xc0, 0xe0),
        fc.uint8Array({ max: 5 }),
      )
      .map(([type, body]) => Buffer.from([type, body.length, ...body]));
    await fc.assert(
      fc.asyncProperty(
        fc.subarray([buildConnect(node)]),
        fc.array(packets),
        async (start, rest) => {
          const { socket, closed } = sendBytes(node, [...start, ...rest]);
          socket.write(generate({ cmd: 'disconnect' }));
          await closed;
        },
      ),
      { numRuns: 60 },
    );
    await other.node.reportValues({ Light: { Power: true } });
    expect(await other.ownerApi.getValue('Power')).toBe(true);
  });
});
