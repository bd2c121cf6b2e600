import { x25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { HandshakeMessageType } from '../messages/session_pb';
import { requirePayload } from '../protocol/message-exchange';
import { encodeUtf8 } from '../utf8';
import { createCtrCipher, xorBytes, type SessionCipher } from './ciphers';
import {
  exchangeHandshakeMessage,
  PRIVATE_KEY_LENGTH,
  throwProofRejection,
  verifyDeviceProof,
  type HandshakeOptions,
} from './handshake';

/** The same function serves both peers, each with its own private key. */
export function deriveSecurity1Key(
  privateKey: Uint8Array,
  peerPublicKey: Uint8Array,
  pop: string,
): Uint8Array {
  const sharedSecret = x25519.getSharedSecret(privateKey, peerPublicKey);
  return pop === '' ? sharedSecret : xorBytes(sharedSecret, sha256(encodeUtf8(pop)));
}

export async function runSecurity1Handshake(options: HandshakeOptions): Promise<SessionCipher> {
  const { transport, pop, getRandomBytes } = options;
  const privateKey = getRandomBytes(PRIVATE_KEY_LENGTH);
  const clientPublicKey = x25519.getPublicKey(privateKey);

  const startResponse = await exchangeHandshakeMessage(transport, {
    case: 'security1',
    value: {
      type: HandshakeMessageType.START_REQUEST,
      payload: { case: 'startRequest', value: { clientPublicKey } },
    },
  });
  const { devicePublicKey, deviceRandom } = requirePayload(startResponse, 'startResponse');
  const key = deriveSecurity1Key(privateKey, devicePublicKey, pop);
  const cipher = createCtrCipher(key, deviceRandom);

  const verifyResponse = await exchangeHandshakeMessage(transport, {
    case: 'security1',
    value: {
      type: HandshakeMessageType.VERIFY_REQUEST,
      payload: { case: 'verifyRequest', value: { clientProof: cipher.encrypt(devicePublicKey) } },
    },
  }).catch(throwProofRejection);
  const { deviceProof } = requirePayload(verifyResponse, 'verifyResponse', 'handshake_failed');
  verifyDeviceProof(cipher.decrypt(deviceProof), clientPublicKey);
  return cipher;
}
