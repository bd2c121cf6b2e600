import { SessionMessageSchema } from '../messages/session_pb';
import { exchangeMessage, requirePayload } from '../protocol/message-exchange';
import { PLAINTEXT_CIPHER, type SessionCipher } from './ciphers';
import type { HandshakeOptions } from './handshake';

export async function runSecurity0Handshake({
  transport,
}: HandshakeOptions): Promise<SessionCipher> {
  const response = await exchangeMessage(transport, 'prov-session', SessionMessageSchema, {
    payload: { case: 'security0', value: { payload: { case: 'startRequest', value: {} } } },
  });
  requirePayload(requirePayload(response, 'security0'), 'startResponse');
  return PLAINTEXT_CIPHER;
}
