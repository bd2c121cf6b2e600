import type { MessageInitShape } from '@bufbuild/protobuf';
import { HandshakeMessageType, SessionMessageSchema } from '@sdc/provisioning/messages/session_pb';
import { PLAINTEXT_CIPHER, type SessionCipher } from '@sdc/provisioning/security/ciphers';
import type { BoardContext } from '../board/board-context';
import {
  createEndpointHandler,
  throwUnexpectedPayload,
  type EndpointHandler,
} from './endpoint-handler';
import { startSecurity1Exchange, startSecurity2Exchange, type KeyExchange } from './key-exchange';

type SessionResponse = MessageInitShape<typeof SessionMessageSchema>;

interface HandshakeListener {
  onSuccess: (cipher: SessionCipher) => void;
  onFailure: () => void;
}

const { START_RESPONSE, VERIFY_RESPONSE } = HandshakeMessageType;

/** Handles `prov-session` for one connection. */
export function createSessionEndpoint(
  { flash, clock, delays }: BoardContext,
  listener: HandshakeListener,
): EndpointHandler {
  const { securityVersion } = flash.firmware;
  let exchange: KeyExchange | undefined;

  return createEndpointHandler(SessionMessageSchema, async (request): Promise<SessionResponse> => {
    const { case: scheme, value: message } = request.payload;
    if (
      !scheme ||
      request.securityVersion !== securityVersion ||
      scheme !== `security${securityVersion}`
    ) {
      return throwUnexpectedPayload(scheme);
    }

    if (scheme === 'security0') {
      listener.onSuccess(PLAINTEXT_CIPHER);
      const payload = { case: 'startResponse', value: {} } as const;
      return { payload: { case: scheme, value: { type: START_RESPONSE, payload } } };
    }

    if (message.payload.case === 'startRequest') {
      const start = message.payload.value;
      await clock.waitForDelay(delays.handshakeMs);
      exchange =
        'username' in start
          ? startSecurity2Exchange(flash, start)
          : startSecurity1Exchange(flash, start.clientPublicKey);
      const payload = { case: 'startResponse', value: exchange.startResponse } as const;
      return {
        securityVersion,
        payload: { case: scheme, value: { type: START_RESPONSE, payload } },
      };
    }

    if (message.payload.case !== 'verifyRequest' || !exchange) {
      return throwUnexpectedPayload(message.payload.case);
    }
    const verification = exchange.verifyProof(message.payload.value.clientProof);
    if (!verification) {
      // The firmware sends no status for a wrong PoP; the request fails in the transport.
      listener.onFailure();
      throw new Error(`Client proof mismatch: securityVersion=${securityVersion}`);
    }
    const { cipher, ...value } = verification;
    listener.onSuccess(cipher);
    const payload = { case: 'verifyResponse', value } as const;
    return {
      securityVersion,
      payload: { case: scheme, value: { type: VERIFY_RESPONSE, payload } },
    };
  });
}
