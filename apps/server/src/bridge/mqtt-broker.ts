import { Aedes, type Client } from 'aedes';
import type { Logger } from 'pino';
import type { NodeConnection } from './node-connection';

const SERVER_UNAVAILABLE_RETURN_CODE = 3;
/** Firmware has at most four subscriptions. */
const MAX_SUBSCRIPTION_COUNT = 16;
/** No node can subscribe to this topic, and its single level makes the lookup cheap. */
const UNROUTED_TOPIC = 'unrouted';

/** Resolves to null if the client may not connect. */
type ClientAuthenticator = (client: Client) => Promise<NodeConnection | null>;

/** Creates a broker that stores and routes nothing, and passes every packet to a connection. */
export async function createMqttBroker(authenticateClient: ClientAuthenticator, logger: Logger) {
  const connections = new WeakMap<Client, NodeConnection>();

  const broker = await Aedes.createBroker({
    maxSubscriptions: MAX_SUBSCRIPTION_COUNT,

    preConnect(_client, packet, callback) {
      // A persistent session could replay writes, and a will could overwrite a newer report.
      packet.clean = true;
      packet.will = undefined;
      callback(null, true);
    },

    authenticate(client, _username, _password, callback) {
      authenticateClient(client).then(
        (connection) => {
          if (connection) connections.set(client, connection);
          callback(null, connection !== null);
        },
        (cause: unknown) => {
          logger.warn({ err: cause, clientId: client.id }, 'MQTT client was not authenticated');
          const error = new Error('Authentication is unavailable', { cause });
          callback(Object.assign(error, { returnCode: SERVER_UNAVAILABLE_RETURN_CODE }), false);
        },
      );
    },

    // aedes sends the PUBACK when `callback` is called, and closes the connection on an error.
    authorizePublish(client, packet, callback) {
      const connection = client && connections.get(client);
      if (!connection) {
        callback(new Error(`Publish without authentication: topic=${packet.topic}`));
        return;
      }
      connection.receiveMessage(packet, (error) => {
        packet.topic = UNROUTED_TOPIC;
        packet.retain = false;
        callback(error);
      });
    },

    authorizeSubscribe(client, { topic }, callback) {
      void connections
        .get(client)
        ?.acceptSubscription(topic)
        // At QoS 0 the node would acknowledge neither writes nor probes.
        .then((isAccepted) => callback(null, isAccepted ? { topic, qos: 1 } : null));
    },
  });

  broker.on('ack', (_packet, client) => connections.get(client)?.handleAcknowledgement());
  broker.on('unsubscribe', (topicFilters, client) => {
    connections.get(client)?.handleUnsubscriptions(topicFilters);
  });
  broker.on('clientError', (client, error) => {
    if (!client.closed) logger.info({ err: error, clientId: client.id }, 'MQTT connection failed');
  });
  return broker;
}
