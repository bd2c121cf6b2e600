import { EventEmitter, once } from 'node:events';
import { connect } from 'node:tls';
import { generate, parser as createParser, type Packet } from 'mqtt-packet';

export type MqttTestClient = Awaited<ReturnType<typeof connectMqttClient>>;

/**
 * Opens an MQTT connection over mutual TLS. Unlike a full client, it retransmits nothing, can stay
 * silent and can send any packet. Rejects if the server refuses the connection.
 */
export async function connectMqttClient(server, { nodeId, cert, key }, connectFields = {}) {
  const address = { host: '127.0.0.1', port: server.mqttPort };
  const socket = connect({ ...address, ca: server.caCertificatePem, cert, key }).setNoDelay();
  const parser = createParser();
  const changes = new EventEmitter().setMaxListeners(0);
  const unreadPackets = [];
  let lastMessageId = 0;
  let socketError: NodeJS.ErrnoException | undefined;

  const sendPacket = (packet) => void socket.write(generate(packet as Packet));

  async function takePacket(isMatch) {
    const signal = AbortSignal.timeout(15_000);
    for (;;) {
      const index = unreadPackets.findIndex(isMatch);
      if (index >= 0) return unreadPackets.splice(index, 1)[0];
      if (socket.closed) throw new Error(`Connection closed: nodeId=${nodeId}`);
      await once(changes, 'change', { signal });
    }
  }

  function sendRequest(packet, responseType: string) {
    const messageId = packet.messageId ?? ++lastMessageId;
    sendPacket({ ...packet, messageId });
    return takePacket(
      (response) => response.cmd === responseType && response.messageId === messageId,
    );
  }

  const client = {
    socket,
    sendPacket,
    /** Called for each message from the server. Without it, `takeMessage` returns the messages. */
    onMessage: undefined as ((message) => void) | undefined,
    /** Resolves to the code of the socket error, if there was one. */
    closed: new Promise((resolve) => socket.once('close', () => resolve(socketError?.code))),
    takeMessage: () => takePacket(({ cmd }) => cmd === 'publish'),
    acknowledgeMessage: ({ messageId }) => sendPacket({ cmd: 'puback', messageId }),
    /** Resolves when the server has sent the PUBACK. */
    publishMessage: (topic: string, payload: string | Buffer, fields = {}) =>
      sendRequest({ cmd: 'publish', qos: 1, topic, payload, ...fields }, 'puback'),
    /** Resolves to the granted QoS, or to 128 for a refusal. */
    async subscribeToTopic(topic: string, qos = 1) {
      const packet = { cmd: 'subscribe', subscriptions: [{ topic, qos }] };
      return (await sendRequest(packet, 'suback')).granted[0];
    },
    unsubscribeFromTopic: (topic: string) =>
      sendRequest({ cmd: 'unsubscribe', unsubscriptions: [topic] }, 'unsuback'),
    /** Resolves once the server has read everything that was sent before. */
    async exchangePing() {
      sendPacket({ cmd: 'pingreq' });
      await takePacket(({ cmd }) => cmd === 'pingresp');
    },
  };

  socket.on('data', (chunk: Buffer) => parser.parse(chunk));
  socket.on('error', (error) => (socketError = error));
  socket.on('close', () => changes.emit('change'));
  parser.on('packet', (packet) => {
    if (packet.cmd === 'publish' && client.onMessage) return client.onMessage(packet);
    unreadPackets.push(packet);
    changes.emit('change');
  });

  sendPacket({ cmd: 'connect', clientId: nodeId, clean: true, keepalive: 0, ...connectFields });
  const { returnCode, sessionPresent } = await takePacket(({ cmd }) => cmd === 'connack');
  if (returnCode !== 0) throw new Error(`Connection refused: returnCode=${returnCode}`);
  return Object.assign(client, { sessionPresent });
}
