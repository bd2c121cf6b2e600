import { randomBytes } from 'node:crypto';
import { expect, vi } from 'vitest';
import { connectMqttClient, type MqttTestClient } from './mqtt-test-client';
import { LIGHT_CONFIG, LIGHT_VALUES } from './node-configs';
import { claimIdentity } from './test-certificates';

export type TestNode = Awaited<ReturnType<typeof claimTestNode>>;

export function generateSecretKey() {
  return randomBytes(16).toString('hex');
}

/** Retries `assertion` until it passes, and returns its result. */
export function waitUntil<Result>(assertion: () => Result | Promise<Result>) {
  return vi.waitFor(assertion, { interval: 10, timeout: 15_000 });
}

/** Claims an identity for a node that has not connected and has no owner. */
export async function claimTestNode(server, claimant, keyAlgorithm?) {
  const identity = await claimIdentity(claimant, randomBytes(6).toString('hex'), keyAlgorithm);
  const { nodeId } = identity;

  function handleMessage(client: MqttTestClient, message) {
    const payload = message.payload.toString();
    if (payload !== '{}') {
      node.receivedWrites.push(JSON.parse(payload));
      node.onWrite?.(JSON.parse(payload));
      if (node.isEchoEnabled) node.publishMessage('params/local', payload).catch(() => undefined);
    }
    client.acknowledgeMessage(message);
  }

  const node = {
    nodeId,
    identity,
    client: undefined as unknown as MqttTestClient,
    /** The payloads of the writes, without probes. */
    receivedWrites: [] as unknown[],
    isEchoEnabled: true,
    /** Called before the node echoes and acknowledges a write. */
    onWrite: undefined as ((write) => void) | undefined,

    /** Connects and subscribes, after which the node is online and answers writes and probes. */
    async connect(targetServer = server) {
      const client = await connectMqttClient(targetServer, identity);
      client.onMessage = (message) => handleMessage(client, message);
      node.client = client;
      await client.subscribeToTopic(`node/${nodeId}/params/remote`);
    },
    async disconnect() {
      node.client.socket.destroy();
      await node.client.closed;
    },
    /** Sends a string or Buffer as it is, and resolves after the PUBACK. */
    publishMessage(topicSuffix: string, payload: unknown, packetFields = {}) {
      const isRaw = typeof payload === 'string' || Buffer.isBuffer(payload);
      const data = isRaw ? payload : JSON.stringify(payload);
      return node.client.publishMessage(`node/${nodeId}/${topicSuffix}`, data, packetFields);
    },
    reportValues: (values: unknown) => node.publishMessage('params/local', values),
    async publishBootMessages(config: object = LIGHT_CONFIG, values: object = LIGHT_VALUES) {
      await node.publishMessage('config', { node_id: nodeId, ...config });
      await node.publishMessage('params/local/init', values);
    },
    publishMapping: (fields: { user_id: string; secret_key: string; reset?: boolean }) =>
      node.publishMessage('user/mapping', { node_id: nodeId, ...fields }),
    reportFactoryReset: () =>
      node.publishMapping({ user_id: 'esp-rmaker', secret_key: 'failed', reset: true }),
    /** Runs the secret association, and returns it with its final status. */
    async associateUser(user) {
      const secretKey = generateSecretKey();
      await node.publishMapping({ user_id: user.id, secret_key: secretKey });
      return user.api.createAssociation({ body: { method: 'secret', nodeId, secretKey } });
    },
    waitForPresence: (user, { online }: { online: boolean }) =>
      waitUntil(async () => {
        const view = await user.api.getNode({ params: { nodeId } });
        expect(view.online).toBe(online);
        return view;
      }),
  };
  return node;
}

/** Creates an online node that `owner` owns. Its boot report precedes the ownership. */
export async function createTestNode(
  server,
  owner,
  { config, values }: { config?: object; values?: object } = {},
) {
  const node = await claimTestNode(server, owner);
  await node.connect();
  await node.publishBootMessages(config, values);
  await node.associateUser(owner);
  return node;
}
