export const MAX_PACKET_BYTES = 128 * 1024;

const CONTINUATION_BIT = 0x80;
const MAX_LENGTH_BYTE_COUNT = 4;

/**
 * Follows the fixed headers in an MQTT byte stream. mqtt-packet has no size limit and would buffer
 * a packet of up to 256 MB.
 */
export class PacketSizeGuard {
  /** The packets whose header has been accepted. */
  packetCount = 0;
  private unreadBodyByteCount = 0;
  private headerByteCount = 0;
  private bodyLength = 0;

  /** Returns false as soon as a header announces a packet above `MAX_PACKET_BYTES`. */
  acceptChunk(chunk: Buffer): boolean {
    let index = this.unreadBodyByteCount;
    while (index < chunk.length) {
      const byte = chunk.readUInt8(index++);
      // The first byte holds the packet type; the length follows in groups of 7 bits.
      const lengthByteCount = this.headerByteCount++;
      if (lengthByteCount === 0) continue;
      this.bodyLength += (byte & ~CONTINUATION_BIT) << (7 * (lengthByteCount - 1));
      const packetLength = this.headerByteCount + this.bodyLength;
      if (packetLength > MAX_PACKET_BYTES || lengthByteCount > MAX_LENGTH_BYTE_COUNT) return false;
      if (byte & CONTINUATION_BIT) continue;
      index += this.bodyLength;
      this.packetCount++;
      this.headerByteCount = 0;
      this.bodyLength = 0;
    }
    this.unreadBodyByteCount = index - chunk.length;
    return true;
  }
}
