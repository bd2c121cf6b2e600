import { crc32 } from 'node:zlib';
import type { IPublishPacket } from 'mqtt-packet';

const MAX_FINGERPRINT_COUNT = 256;

/** Firmware chooses packet ids at random, so the id alone does not identify a message. */
export function computeFingerprint({ payload, messageId }: IPublishPacket): number {
  // A signed 32-bit integer needs no heap allocation.
  return crc32(payload, messageId) | 0;
}

/** Recognizes the retransmissions of a node's recently processed messages. */
export class DuplicateFilter {
  private readonly fingerprints: number[] = [];
  private nextIndex = 0;

  recordFingerprint(fingerprint: number): void {
    this.fingerprints[this.nextIndex] = fingerprint;
    this.nextIndex = (this.nextIndex + 1) % MAX_FINGERPRINT_COUNT;
  }

  hasFingerprint(fingerprint: number): boolean {
    return this.fingerprints.includes(fingerprint);
  }
}
