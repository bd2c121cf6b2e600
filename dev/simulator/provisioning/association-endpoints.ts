import {
  ChallengeMessageSchema,
  ChallengeMessageType,
} from '@sdc/provisioning/messages/challenge_pb';
import {
  MappingMessageSchema,
  MappingMessageType,
} from '@sdc/provisioning/messages/user-mapping_pb';
import { randomBytes } from 'node:crypto';
import type { Flash } from '../board/flash';
import { signChallenge } from '../board/node-keys';
import type { UserMapping } from '../mqtt/cloud-session';
import {
  createEndpointHandler,
  throwUnexpectedPayload,
  type EndpointHandler,
} from './endpoint-handler';

const ECDSA_SIGNATURE_BYTES = 71;

export function createChallengeEndpoint(flash: Flash): EndpointHandler {
  return createEndpointHandler(ChallengeMessageSchema, ({ payload }) => {
    if (payload.case !== 'request') throwUnexpectedPayload(payload.case);
    const { credentials, macAddress } = flash;
    // An unclaimed node signs too, with a key that no server knows.
    const signature = credentials
      ? signChallenge(payload.value.challenge, credentials.privateKeyPem)
      : randomBytes(ECDSA_SIGNATURE_BYTES);
    const nodeId = credentials?.nodeId ?? macAddress;
    return {
      type: ChallengeMessageType.RESPONSE,
      payload: { case: 'response' as const, value: { signature, nodeId } },
    };
  });
}

export function createMappingEndpoint(
  flash: Flash,
  onMapping: (mapping: UserMapping) => void,
): EndpointHandler {
  return createEndpointHandler(MappingMessageSchema, ({ payload }) => {
    if (payload.case !== 'request') throwUnexpectedPayload(payload.case);
    onMapping(payload.value);
    // Until it is claimed, a node uses its MAC address as its id.
    const nodeId = flash.credentials?.nodeId ?? flash.macAddress;
    return {
      type: MappingMessageType.RESPONSE,
      payload: { case: 'response' as const, value: { nodeId } },
    };
  });
}
