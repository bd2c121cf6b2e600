import {
  ChallengeMessageSchema,
  ChallengeMessageType,
  ChallengeStatus,
} from '@sdc/provisioning/messages/challenge_pb';
import {
  MappingMessageSchema,
  MappingMessageType,
} from '@sdc/provisioning/messages/user-mapping_pb';
import type { Flash } from '../board/flash';
import { signChallenge } from '../board/node-keys';
import type { UserMapping } from '../mqtt/cloud-session';
import {
  createEndpointHandler,
  throwUnexpectedPayload,
  type EndpointHandler,
} from './endpoint-handler';

export function createChallengeEndpoint(flash: Flash): EndpointHandler {
  return createEndpointHandler(ChallengeMessageSchema, ({ payload }) => {
    if (payload.case !== 'request') throwUnexpectedPayload(payload.case);
    const type = ChallengeMessageType.RESPONSE;
    if (!flash.credentials) return { type, status: ChallengeStatus.FAIL };

    const { nodeId, privateKeyPem } = flash.credentials;
    const signature = signChallenge(payload.value.challenge, privateKeyPem);
    return { type, payload: { case: 'response' as const, value: { signature, nodeId } } };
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
