import { bytesToNumberBE } from '@noble/curves/utils.js';
import { HandshakeMessageType } from '../messages/session_pb';
import { requirePayload } from '../protocol/message-exchange';
import { createGcmCipher, type SessionCipher } from './ciphers';
import {
  exchangeHandshakeMessage,
  PRIVATE_KEY_LENGTH,
  throwProofRejection,
  verifyDeviceProof,
  type HandshakeOptions,
} from './handshake';
import { computeClientPublicKey, computeClientSharedSecret, deriveKeyAndProofs } from './srp';

export async function runSecurity2Handshake(options: HandshakeOptions): Promise<SessionCipher> {
  const { transport, username, pop, securityPatchVersion, getRandomBytes } = options;
  const privateKey = bytesToNumberBE(getRandomBytes(PRIVATE_KEY_LENGTH));
  const clientPublicKey = computeClientPublicKey(privateKey);

  const startResponse = await exchangeHandshakeMessage(transport, {
    case: 'security2',
    value: {
      type: HandshakeMessageType.START_REQUEST,
      payload: { case: 'startRequest', value: { username, clientPublicKey } },
    },
  });
  const { devicePublicKey, salt } = requirePayload(startResponse, 'startResponse');
  const exchange = { username, pop, salt, clientPublicKey, devicePublicKey };
  const keyAndProofs = deriveKeyAndProofs(
    computeClientSharedSecret(privateKey, exchange),
    exchange,
  );

  const verifyResponse = await exchangeHandshakeMessage(transport, {
    case: 'security2',
    value: {
      type: HandshakeMessageType.VERIFY_REQUEST,
      payload: { case: 'verifyRequest', value: { clientProof: keyAndProofs.clientProof } },
    },
  }).catch(throwProofRejection);
  const verification = requirePayload(verifyResponse, 'verifyResponse', 'handshake_failed');
  verifyDeviceProof(verification.deviceProof, keyAndProofs.deviceProof);
  return createGcmCipher(keyAndProofs.sessionKey, verification.deviceNonce, securityPatchVersion);
}
