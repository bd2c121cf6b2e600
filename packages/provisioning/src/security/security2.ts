import type { MessageInitShape } from '@bufbuild/protobuf';
import { bytesToNumberBE } from '@noble/curves/utils.js';
import type { ProvisioningTransport } from '../device-connector';
import {
  HandshakeMessageType,
  SessionMessageSchema,
  type Security2Message,
  type Security2MessageSchema,
} from '../messages/session_pb';
import { exchangeMessage, requirePayload } from '../protocol/message-exchange';
import { createGcmCipher, type SessionCipher } from './ciphers';
import {
  PRIVATE_KEY_LENGTH,
  throwProofRejection,
  verifyDeviceProof,
  type HandshakeOptions,
} from './handshake';
import { computeClientPublicKey, computeClientSharedSecret, deriveKeyAndProofs } from './srp';

async function exchangeSecurity2Message(
  transport: ProvisioningTransport,
  request: MessageInitShape<typeof Security2MessageSchema>,
): Promise<Security2Message> {
  const response = await exchangeMessage(transport, 'prov-session', SessionMessageSchema, {
    securityVersion: 2,
    payload: { case: 'security2', value: request },
  });
  return requirePayload(response, 'security2');
}

export async function runSecurity2Handshake(options: HandshakeOptions): Promise<SessionCipher> {
  const { transport, username, pop, securityPatchVersion, getRandomBytes } = options;
  const privateKey = bytesToNumberBE(getRandomBytes(PRIVATE_KEY_LENGTH));
  const clientPublicKey = computeClientPublicKey(privateKey);

  const startResponse = await exchangeSecurity2Message(transport, {
    type: HandshakeMessageType.START_REQUEST,
    payload: { case: 'startRequest', value: { username, clientPublicKey } },
  });
  const { devicePublicKey, salt } = requirePayload(startResponse, 'startResponse');
  const exchange = { username, pop, salt, clientPublicKey, devicePublicKey };
  const derived = deriveKeyAndProofs(computeClientSharedSecret(privateKey, exchange), exchange);

  const verifyResponse = await exchangeSecurity2Message(transport, {
    type: HandshakeMessageType.VERIFY_REQUEST,
    payload: { case: 'verifyRequest', value: { clientProof: derived.clientProof } },
  }).catch(throwProofRejection);
  const verification = requirePayload(verifyResponse, 'verifyResponse', 'handshake_failed');
  verifyDeviceProof(verification.deviceProof, derived.deviceProof);
  return createGcmCipher(derived.sessionKey, verification.deviceNonce, securityPatchVersion);
}
