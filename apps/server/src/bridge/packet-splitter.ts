export const MAX_PACKET_BYTES = 128 * 1024;

const CONTINUATION_BIT = 0x80;
const MAX_LENGTH_BYTE_COUNT = 4;

/** Returns the size of the first packet in `bytes`, or a lower bound while its header is cut off. */
function readPacketSize(bytes: Buffer): number {
  let bodySize = 0;
  // The first byte holds the packet type; the size of the body follows in groups of 7 bits.
  for (let index = 1; index <= MAX_LENGTH_BYTE_COUNT; index++) {
    const byte = bytes[index];
    if (byte === undefined) return index + 1;
    bodySize += (byte & ~CONTINUATION_BIT) << (7 * (index - 1));
    const packetSize = index + 1 + bodySize;
    if (packetSize > MAX_PACKET_BYTES) break;
    if (byte < CONTINUATION_BIT) return packetSize;
  }
  throw new Error(`MQTT packet exceeds the limit: maxBytes=${MAX_PACKET_BYTES}`);
}

/**
 * Splits an MQTT byte stream into packets. mqtt-packet has no size limit and would buffer a packet
 * of up to 256 MB.
 */
export class PacketSplitter {
  private readonly partialChunks: Buffer[] = [];
  private missingByteCount = 0;

  /** Returns the packets that `chunk` completes. Throws if a header exceeds `MAX_PACKET_BYTES`. */
  splitChunk(chunk: Buffer): Buffer[] {
    let bytes = chunk;
    if (this.missingByteCount > 0) {
      this.partialChunks.push(chunk);
      this.missingByteCount -= chunk.length;
      if (this.missingByteCount > 0) return [];
      bytes = Buffer.concat(this.partialChunks.splice(0));
    }
    if (readPacketSize(bytes) === bytes.length) return [bytes];
    const packets: Buffer[] = [];
    while (bytes.length > 0) {
      const packetSize = readPacketSize(bytes);
      if (packetSize > bytes.length) {
        this.partialChunks.push(bytes);
        this.missingByteCount = packetSize - bytes.length;
        break;
      }
      packets.push(bytes.subarray(0, packetSize));
      bytes = bytes.subarray(packetSize);
    }
    return packets;
  }
}
