import mqtt, { type MqttClient } from 'mqtt';
import { Socket } from 'node:net';
import { unescape as decodePercentEscapes } from 'node:querystring';
import { describeError } from '../errors';
import { omitRepeatedLines, type Logger } from '../logger';

const KEEPALIVE_SECONDS = 10;
/** A working connection carries a ping response in each keepalive interval. */
export const MAX_SILENCE_MS = KEEPALIVE_SECONDS * 1500;
/** The CONNACK codes for a bad user name or password, and for a missing authorization. */
const CREDENTIAL_ERROR_CODES: unknown[] = [4, 5];
const DEFAULT_PORTS = { mqtt: 1883, mqtts: 8883 };

interface BrokerListener {
  onConnect: () => void;
  /** `isRetained` means that the message was published before this connection subscribed. */
  onMessage: (message: { topic: string; payload: string; isRetained: boolean }) => void;
}

interface BrokerOptions extends BrokerListener {
  url: URL;
  clientId: string;
  /** The broker publishes `offline` there when the connection breaks. */
  statusTopic: string;
  logger: Logger;
}

/** Connects and reconnects with a clean session, so that neither side stores a message for later. */
export function connectToBroker(options: BrokerOptions): MqttClient {
  const { url, clientId, statusTopic, onConnect, onMessage } = options;
  const logger = omitRepeatedLines(options.logger);
  const protocol = url.protocol === 'mqtts:' ? 'mqtts' : 'mqtt';
  const client = mqtt.connect({
    protocol,
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || DEFAULT_PORTS[protocol],
    // The library's own URL parser splits a password at its last colon.
    username: decodePercentEscapes(url.username) || undefined,
    password: decodePercentEscapes(url.password) || undefined,
    clientId,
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

  let lastPacketTimeMs = 0;
  let hasStalled = false;
  client.on('packetreceive', ({ cmd }) => {
    // After a suspension of this process or its host, the socket holds commands of unknown age.
    hasStalled =
      cmd !== 'connack' && (hasStalled || Date.now() - lastPacketTimeMs > MAX_SILENCE_MS);
    lastPacketTimeMs = Date.now();
    if (hasStalled) client.stream.destroy();
  });
  client.on('message', (topic, payload, { retain }) => {
    if (!hasStalled) onMessage({ topic, payload: payload.toString(), isRetained: retain });
  });
  client.on('connect', () => {
    if (client.stream instanceof Socket) client.stream.setNoDelay();
    logger.info(`Connected to the MQTT broker at ${url.host}`);
    onConnect();
  });
  client.on('error', (error) => {
    logger.error(
      'code' in error && CREDENTIAL_ERROR_CODES.includes(error.code)
        ? `The MQTT broker at ${url.host} refused the user name or password in HOME_ASSISTANT_MQTT_URL. Retrying.`
        : `Cannot reach the broker of HOME_ASSISTANT_MQTT_URL at ${url.host}: ${describeError(error)}. Retrying.`,
    );
  });
  return client;
}
