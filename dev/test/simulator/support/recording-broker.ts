import { generate, parser } from 'mqtt-packet';
import { Duplex } from 'node:stream';
import { setImmediate as waitForEventLoop } from 'node:timers/promises';

function createReply({ cmd, messageId }) {
  if (cmd === 'connect') return { cmd: 'connack', returnCode: 0 };
  if (cmd === 'subscribe') return { cmd: 'suback', messageId, granted: [1] };
  return cmd === 'publish' ? { cmd: 'puback', messageId } : undefined;
}

/** An in-memory MQTT peer for one board that records every packet. */
export class RecordingBroker {
  packets = [];
  socket;
  isAcknowledging = true;

  openSocket = () => {
    const packetParser = parser().on('packet', (packet) => {
      this.packets.push(packet);
      const reply = this.isAcknowledging && createReply(packet);
      if (reply) queueMicrotask(() => socket.push(generate(reply)));
    });
    const socket = new Duplex({
      read: () => undefined,
      write(chunk, _encoding, callback) {
        packetParser.parse(chunk);
        callback();
      },
    });
    this.socket = socket;
    return socket;
  };

  async sendMessage(topic, payload) {
    this.socket.push(generate({ cmd: 'publish', topic, payload, qos: 1, messageId: 1 }));
    await waitForEventLoop();
  }

  /** Returns the board's messages since the previous call. */
  takeMessages() {
    return this.packets
      .splice(0)
      .filter(({ cmd }) => cmd === 'publish')
      .map(({ topic, payload }) => ({ topic, payload: payload.toString() }));
  }
}
