import { pow } from '@noble/curves/abstract/modular.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberBE, equalBytes, numberToVarBytesBE } from '@noble/curves/utils.js';
import {
  createCtrCipher,
  createGcmCipher,
  type SessionCipher,
} from '@sdc/provisioning/security/ciphers';
import { deriveSecurity1Key } from '@sdc/provisioning/security/security1';
import {
  computeMultiplier,
  computeScrambler,
  computeVerifier,
  deriveKeyAndProofs,
  SRP_GENERATOR,
  SRP_PRIME,
} from '@sdc/provisioning/security/srp';
import { randomBytes } from 'node:crypto';
import type { Flash } from '../board/flash';
import { SECURITY_2_USERNAME } from '../board/qr-payload';

const SRP_PUBLIC_KEY_LENGTH = 384;

/** The device's half of a handshake, between its first and second request. */
export interface KeyExchange {
  startResponse: { devicePublicKey: Uint8Array; deviceRandom?: Uint8Array; salt?: Uint8Array };
  /** Returns undefined for a wrong proof. */
  verifyProof: (
    clientProof: Uint8Array,
  ) => { cipher: SessionCipher; deviceProof: Uint8Array; deviceNonce?: Uint8Array } | undefined;
}

export function startSecurity1Exchange({ pop }: Flash, clientPublicKey: Uint8Array): KeyExchange {
  const { secretKey, publicKey: devicePublicKey } = x25519.keygen();
  const deviceRandom = randomBytes(16);
  const key = deriveSecurity1Key(secretKey, clientPublicKey, pop ?? '');
  const cipher = createCtrCipher(key, deviceRandom);
  return {
    startResponse: { devicePublicKey, deviceRandom },
    verifyProof(clientProof) {
      if (!equalBytes(cipher.decrypt(clientProof), devicePublicKey)) return undefined;
      return { cipher, deviceProof: cipher.encrypt(clientPublicKey) };
    },
  };
}

export function startSecurity2Exchange(
  { pop, firmware }: Flash,
  { username, clientPublicKey }: { username: string; clientPublicKey: Uint8Array },
): KeyExchange {
  if (clientPublicKey.length !== SRP_PUBLIC_KEY_LENGTH) {
    throw new Error(`Invalid SRP public key: length=${clientPublicKey.length}`);
  }
  const salt = randomBytes(16);
  const verifier = computeVerifier({ username: SECURITY_2_USERNAME, pop: pop ?? '', salt });
  const privateKey = bytesToNumberBE(randomBytes(32));
  // B = k·v + g^b, sent without leading zeros.
  const devicePublicKey = numberToVarBytesBE(
    (computeMultiplier() * verifier + pow(SRP_GENERATOR, privateKey, SRP_PRIME)) % SRP_PRIME,
  );
  const exchange = { username, salt, clientPublicKey, devicePublicKey };
  // S = (A·v^u)^b
  const sharedSecretBase =
    bytesToNumberBE(clientPublicKey) * pow(verifier, computeScrambler(exchange), SRP_PRIME);
  const keyAndProofs = deriveKeyAndProofs(
    pow(sharedSecretBase % SRP_PRIME, privateKey, SRP_PRIME),
    exchange,
  );

  return {
    startResponse: { devicePublicKey, salt },
    verifyProof(clientProof) {
      if (!equalBytes(clientProof, keyAndProofs.clientProof)) return undefined;
      const deviceNonce =
        firmware.securityPatchVersion === 0
          ? randomBytes(16)
          : Buffer.concat([randomBytes(8), Buffer.of(0, 0, 0, 1)]);
      const cipher = createGcmCipher(
        keyAndProofs.sessionKey,
        deviceNonce,
        firmware.securityPatchVersion,
      );
      return { cipher, deviceProof: keyAndProofs.deviceProof, deviceNonce };
    },
  };
}
