import { parser as createParser, type Packet } from 'mqtt-packet';

/** mqtt-packet reports no error for a packet that ends before its message id. */
const MISSING_MESSAGE_ID = -1;

/** Parses the packets of all connections, which saves a parser's memory and cache misses per node. */
export class PacketParser {
  private parser = this.createParser();
  private packet?: Packet;

  /** `bytes` holds exactly one packet. Throws if it is malformed. */
  parsePacket(bytes: Buffer): Packet {
    try {
      this.parser.parse(bytes);
      if (this.packet && this.packet.messageId !== MISSING_MESSAGE_ID) return this.packet;
      throw new Error(`MQTT packet is incomplete: byteCount=${bytes.length}`);
    } finally {
      // A parser keeps the rest of a malformed packet, and the protocol version of a CONNECT.
      if (!this.packet || this.packet.cmd === 'connect') this.parser = this.createParser();
      this.packet = undefined;
    }
  }

  /** Without a listener for `error`, parse() throws. */
  private createParser() {
    return createParser().on('packet', (packet) => (this.packet = packet));
  }
}
