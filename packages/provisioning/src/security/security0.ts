import { requirePayload } from '../protocol/message-exchange';
import { PLAINTEXT_CIPHER, type SessionCipher } from './ciphers';
import { exchangeHandshakeMessage, type HandshakeOptions } from './handshake';

export async function runSecurity0Handshake({
  transport,
}: HandshakeOptions): Promise<SessionCipher> {
  const response = await exchangeHandshakeMessage(transport, {
    case: 'security0',
    value: { payload: { case: 'startRequest', value: {} } },
  });
  requirePayload(response, 'startResponse');
  return PLAINTEXT_CIPHER;
}
