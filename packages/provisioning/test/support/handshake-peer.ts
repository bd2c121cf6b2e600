import { createCipheriv, randomBytes } from 'node:crypto';
import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import { pow } from '@noble/curves/abstract/modular.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberBE, equalBytes, numberToVarBytesBE } from '@noble/curves/utils.js';
import { vi } from 'vitest';
import { SessionMessageSchema } from '../../src/messages/session_pb';
import { createGcmCipher, PLAINTEXT_CIPHER } from '../../src/security/ciphers';
import { deriveSecurity1Key } from '../../src/security/security1';
import * as srp from '../../src/security/srp';

function startSecurity1({ clientPublicKey }, { pop }) {
  const { secretKey, publicKey: devicePublicKey } = x25519.keygen();
  const deviceRandom = randomBytes(16);
  const key = deriveSecurity1Key(secretKey, clientPublicKey, pop);
  const keystream = createCipheriv('aes-256-ctr', key, deviceRandom);
  const applyKeystream = (bytes) => keystream.update(bytes);
  return {
    startResponse: { devicePublicKey, deviceRandom },
    expectedProof: applyKeystream(devicePublicKey),
    verifyResponse: { deviceProof: applyKeystream(clientPublicKey) },
    cipher: { encrypt: applyKeystream, decrypt: applyKeystream },
  };
}

function startSecurity2({ clientPublicKey }, { pop, username = 'wifiprov', prov }) {
  const { SRP_GENERATOR, SRP_PRIME } = srp;
  const salt = randomBytes(16);
  const privateKey = bytesToNumberBE(randomBytes(32));
  const verifier = srp.computeVerifier({ username, pop, salt });
  const devicePublicKey = numberToVarBytesBE(
    (srp.computeMultiplier() * verifier + pow(SRP_GENERATOR, privateKey, SRP_PRIME)) % SRP_PRIME,
  );
  const exchange = { username, salt, clientPublicKey, devicePublicKey };
  const sharedSecretBase =
    bytesToNumberBE(clientPublicKey) * pow(verifier, srp.computeScrambler(exchange), SRP_PRIME);
  const keyAndProofs = srp.deriveKeyAndProofs(
    pow(sharedSecretBase, privateKey, SRP_PRIME),
    exchange,
  );
  const deviceNonce = randomBytes(prov.sec_patch_ver === 1 ? 12 : 16);
  return {
    startResponse: { devicePublicKey, salt },
    expectedProof: keyAndProofs.clientProof,
    verifyResponse: { deviceProof: keyAndProofs.deviceProof, deviceNonce },
    cipher: createGcmCipher(keyAndProofs.sessionKey, deviceNonce, prov.sec_patch_ver ?? 0),
  };
}

const START_BY_SECURITY = {
  security0: () => ({ startResponse: {}, cipher: PLAINTEXT_CIPHER }),
  security1: startSecurity1,
  security2: startSecurity2,
};

/** A transport to a device that runs the handshake and then answers each request reversed. */
export function createHandshakePeer(device) {
  let handshake;

  function handleSessionRequest(bytes) {
    const { case: security, value: message } = fromBinary(SessionMessageSchema, bytes).payload;
    const request = message.payload.value;
    const isStart = message.payload.case === 'startRequest';
    if (isStart) handshake = START_BY_SECURITY[security](request, device);
    else if (!equalBytes(request.clientProof, handshake.expectedProof)) throw new Error('ATT 4');
    const responseCase = isStart ? 'startResponse' : 'verifyResponse';
    const response = { ...handshake[responseCase], ...device[responseCase] };
    const payload = { case: security, value: { payload: { case: responseCase, value: response } } };
    return toBinary(SessionMessageSchema, create(SessionMessageSchema, { payload }));
  }

  return {
    close: vi.fn(async () => {}),
    sendRequest: vi.fn(async (endpoint, bytes) => {
      if (endpoint === 'proto-ver') return Buffer.from(JSON.stringify({ prov: device.prov }));
      if (endpoint === 'prov-session') return handleSessionRequest(bytes);
      return handshake.cipher.encrypt(handshake.cipher.decrypt(bytes).toReversed());
    }),
  };
}
