import { ctr, gcm } from '@noble/ciphers/aes.js';

/** Stateful: both peers must process every message exactly once, in wire order. */
export interface SessionCipher {
  encrypt(plaintext: Uint8Array): Uint8Array;
  decrypt(ciphertext: Uint8Array): Uint8Array;
}

const AES_KEY_LENGTH = 32;
const NONCE_COUNTER_OFFSET = 8;

/** Security 0. */
export const PLAINTEXT_CIPHER: SessionCipher = {
  encrypt: (plaintext) => plaintext,
  decrypt: (ciphertext) => ciphertext,
};

/** Security 1: requests and responses consume the same AES-256-CTR keystream, without gaps. */
export function createCtrCipher(key: Uint8Array, deviceRandom: Uint8Array): SessionCipher {
  let keystreamOffset = 0;

  function applyKeystream(input: Uint8Array): Uint8Array {
    // noble has no streaming API. A session is a few kilobytes, so the prefix is recomputed.
    const paddedInput = new Uint8Array(keystreamOffset + input.length);
    paddedInput.set(input, keystreamOffset);
    const output = ctr(key, deviceRandom).encrypt(paddedInput).slice(keystreamOffset);
    keystreamOffset += input.length;
    return output;
  }

  return { encrypt: applyKeystream, decrypt: applyKeystream };
}

/**
 * Security 2: AES-256-GCM with the first 32 bytes of `sessionKey`. From patch version 1 the nonce
 * ends in a counter that advances with every message in either direction; before, it is constant.
 */
export function createGcmCipher(
  sessionKey: Uint8Array,
  deviceNonce: Uint8Array,
  securityPatchVersion: number,
): SessionCipher {
  const key = sessionKey.subarray(0, AES_KEY_LENGTH);
  let messageCount = 0;

  function createMessageCipher() {
    const nonce = Uint8Array.from(deviceNonce);
    if (securityPatchVersion >= 1) {
      const view = new DataView(nonce.buffer);
      view.setUint32(NONCE_COUNTER_OFFSET, view.getUint32(NONCE_COUNTER_OFFSET) + messageCount);
    }
    messageCount += 1;
    return gcm(key, nonce);
  }

  return {
    encrypt: (plaintext) => createMessageCipher().encrypt(plaintext),
    decrypt: (ciphertext) => createMessageCipher().decrypt(ciphertext),
  };
}

export function xorBytes(left: Uint8Array, right: Uint8Array): Uint8Array {
  return left.map((byte, index) => byte ^ (right[index] ?? 0));
}
