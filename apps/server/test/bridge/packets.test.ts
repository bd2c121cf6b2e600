import fc from 'fast-check';
import { generate } from 'mqtt-packet';
import { describe, expect, it } from 'vitest';
import { PacketParser } from '../../src/bridge/packet-parser';
import { MAX_PACKET_BYTES, PacketSplitter } from '../../src/bridge/packet-splitter';

/** The fixed header and the topic of a packet near the size limit. */
const OVERHEAD_BYTE_COUNT = 7;

function buildPublish(payloadLength: number) {
  const payload = Buffer.alloc(payloadLength, 0xff);
  return generate({ cmd: 'publish', topic: 't', payload, qos: 0, dup: false, retain: false });
}

describe('PacketSplitter', () => {
  it('returns the packets of a byte stream, however it is cut into chunks', () => {
    const payloadLengths = fc.oneof(
      { weight: 20, arbitrary: fc.nat(300) },
      { weight: 1, arbitrary: fc.constant(MAX_PACKET_BYTES - OVERHEAD_BYTE_COUNT) },
    );
    const pings = fc.constant(generate({ cmd: 'pingreq' }));
    const streams = fc.array(fc.oneof(payloadLengths.map(buildPublish), pings));
    const chunkLengths = fc.oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 5, max: 999 }));
    fc.assert(
      fc.property(streams, chunkLengths, (expectedPackets, chunkLength) => {
        const bytes = Buffer.concat(expectedPackets);
        const splitter = new PacketSplitter();
        const packets = [];
        for (let index = 0; index < bytes.length; index += chunkLength) {
          packets.push(...splitter.splitChunk(bytes.subarray(index, index + chunkLength)));
        }
        const formatHex = (packet: Buffer) => packet.toString('hex');
        expect(packets.map(formatHex)).toEqual(expectedPackets.map(formatHex));
      }),
    );
  });

  it.each([
    ['one byte too many', buildPublish(MAX_PACKET_BYTES - OVERHEAD_BYTE_COUNT + 1).subarray(0, 4)],
    ['a fifth length byte', Buffer.from([0x30, 0x80, 0x80, 0x80, 0x80])],
  ])('refuses a header that announces %s', (_description, header) => {
    expect(() => new PacketSplitter().splitChunk(header)).toThrow('maxBytes=131072');
  });
});

describe('PacketParser', () => {
  const expectedPacket = { cmd: 'publish', topic: 't', payload: Buffer.from([0xff, 0xff]) };

  it("does not apply one connection's protocol version to the next packet", () => {
    const parser = new PacketParser();
    parser.parsePacket(generate({ cmd: 'connect', clientId: 'node', protocolVersion: 5 }));
    expect(parser.parsePacket(buildPublish(2))).toMatchObject(expectedPacket);
  });

  it('parses a packet correctly after any other, malformed or not', async () => {
    const parser = new PacketParser();
    await fc.assert(
      fc.asyncProperty(fc.nat(255), fc.uint8Array({ max: 5 }), async (type, body) => {
        const bytes = Buffer.from([type, body.length, ...body]);
        await Promise.allSettled([Promise.resolve().then(() => parser.parsePacket(bytes))]);
        expect(parser.parsePacket(buildPublish(2))).toMatchObject(expectedPacket);
      }),
      { numRuns: 1000 },
    );
  });
});
