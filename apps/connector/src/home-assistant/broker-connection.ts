import mqtt, { type MqttClient } from 'mqtt';
import { Socket } from 'node:net';
import { unescape as decodePercentEscapes } from 'node:querystring';
import { describeError } from '../errors';
import { omitRepeatedLines, type Logger } from '../logger';
import { trackMessageAge } from './message-age';
import { getConnectorStatusTopic } from './topics';

const KEEPALIVE_SECONDS = 10;
export const MAX_MESSAGE_AGE_MS = 3000;
/** The CONNACK codes for a bad user name or password, and for a missing authorization. */
const CREDENTIAL_ERROR_CODES: unknown[] = [4, 5];
const DEFAULT_PORTS = { mqtt: 1883, mqtts: 8883 };

export interface BrokerConnection {
  client: MqttClient;
  connectorId: string;
  /** Throws if a stall of the broker, the network or this process may have delayed the message. */
  assertMessageIsRecent: () => void;
  stop: () => Promise<void>;
}

function describeFailure({ host }: URL, error: Error | undefined): string {
  return error && 'code' in error && CREDENTIAL_ERROR_CODES.includes(error.code)
    ? `The MQTT broker at ${host} refused the user name or password in HOME_ASSISTANT_MQTT_URL`
    : `Cannot reach the broker of HOME_ASSISTANT_MQTT_URL at ${host}: ${describeError(error ?? 'connection closed')}`;
}

/** Connects and reconnects with a clean session, so that neither side stores a message for later. */
export function connectToBroker(url: URL, connectorId: string, logger: Logger): BrokerConnection {
  const statusLogger = omitRepeatedLines(logger);
  const statusTopic = getConnectorStatusTopic(connectorId);
  const protocol = url.protocol === 'mqtts:' ? 'mqtts' : 'mqtt';
  const client = mqtt.connect({
    protocol,
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || DEFAULT_PORTS[protocol],
    // The library's own URL parser splits a password at its last colon.
    username: decodePercentEscapes(url.username) || undefined,
    password: decodePercentEscapes(url.password) || undefined,
    // Constant, so that a new connection ends a broken one before it publishes its status.
    clientId: `sdc_${connectorId}`,
    keepalive: KEEPALIVE_SECONDS,
    clean: true,
    resubscribe: false,
    queueQoSZero: false,
    // The cache is one buffer for each of the 65,536 packet ids.
    writeCache: false,
    // Home Assistant's own broker refuses valid users while Home Assistant starts.
    reconnectOnConnackError: true,
    will: { topic: statusTopic, payload: 'offline', retain: true },
  });

  const getMessageAgeMs = trackMessageAge(client);
  const publishOfflineStatus = () => client.publish(statusTopic, 'offline', { retain: true });
  let connectionError: Error | undefined;
  client.on('connect', () => {
    if (client.stream instanceof Socket) client.stream.setNoDelay();
    statusLogger.info(`Connected to the MQTT broker at ${url.host}`);
    // After a power failure, the broker restores `online` from its storage and sends no will.
    publishOfflineStatus();
  });
  client.on('error', (error) => (connectionError ??= error));
  client.on('close', () => {
    if (!client.disconnecting) {
      statusLogger.error(`${describeFailure(url, connectionError)}. Retrying.`);
    }
    connectionError = undefined;
  });

  return {
    client,
    connectorId,
    assertMessageIsRecent() {
      const ageMs = getMessageAgeMs();
      if (ageMs > MAX_MESSAGE_AGE_MS) {
        throw new Error(`The connection to the broker had stalled: maxAgeMs=${ageMs}`);
      }
    },
    async stop() {
      // The broker sends no will after a clean disconnect.
      if (client.connected) publishOfflineStatus();
      await client.endAsync(!client.connected);
    },
  };
}
