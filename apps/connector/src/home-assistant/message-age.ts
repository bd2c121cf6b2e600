import type { MqttClient } from 'mqtt';

const PING_INTERVAL_MS = 1000;

/**
 * Returns a function for the maximum age, in milliseconds, of a message that arrives now. MQTT has
 * no timestamps, but a message that follows the response to a ping was forwarded after that ping.
 */
export function trackMessageAge(client: MqttClient): () => number {
  let answeredPingTimeMs = 0;
  let pendingPingTimeMs: number | undefined;
  let timer: NodeJS.Timeout | undefined;

  function sendPing() {
    pendingPingTimeMs = Date.now();
    if (!client.disconnecting) client.sendPing();
  }

  // One ping is pending at a time: after a stall, a later one could overtake the delayed messages.
  function recordResponse(requestTimeMs: number) {
    answeredPingTimeMs = requestTimeMs;
    pendingPingTimeMs = undefined;
    timer = setTimeout(sendPing, PING_INTERVAL_MS);
  }

  client.on('connect', () => recordResponse(Date.now()));
  client.on('packetreceive', ({ cmd }) => {
    if (cmd === 'pingresp' && pendingPingTimeMs !== undefined) recordResponse(pendingPingTimeMs);
  });
  client.on('close', () => clearTimeout(timer));
  // Unlike the monotonic clock, Date.now() includes a suspension of the host.
  return () => Date.now() - answeredPingTimeMs;
}
