import { bytesToHex } from '@noble/hashes/utils.js';
import type { RandomBytesGenerator, SecureSession } from '../device-connector';
import { ChallengeMessageSchema } from '../messages/challenge_pb';
import { MappingMessageSchema } from '../messages/user-mapping_pb';
import { encodeUtf8 } from '../utf8';
import { exchangeMessage, requirePayload } from './message-exchange';

const SECRET_KEY_BYTE_LENGTH = 16;

/** Returns 32 hex digits. */
export function generateSecretKey(getRandomBytes: RandomBytesGenerator): string {
  return bytesToHex(getRandomBytes(SECRET_KEY_BYTE_LENGTH));
}

/** The node publishes the mapping to the server once it is online. */
export async function sendUserMapping(
  session: SecureSession,
  mapping: { userId: string; secretKey: string },
): Promise<{ nodeId: string }> {
  const response = await exchangeMessage(session, 'cloud_user_assoc', MappingMessageSchema, {
    payload: { case: 'request', value: mapping },
  });
  return { nodeId: requirePayload(response, 'response').nodeId };
}

/** The node signs with its TLS client key; `signature` is in hex. */
export async function requestChallengeSignature(
  session: SecureSession,
  challenge: string,
): Promise<{ nodeId: string; signature: string }> {
  const response = await exchangeMessage(session, 'ch_resp', ChallengeMessageSchema, {
    payload: { case: 'request', value: { challenge: encodeUtf8(challenge) } },
  });
  const { nodeId, signature } = requirePayload(response, 'response');
  return { nodeId, signature: bytesToHex(signature) };
}
