import type { Association } from '@sdc/contracts';
import { hasNamePrefix } from '@sdc/mobile/src/services/device-connector/name-prefix';
import type { Services } from '@sdc/mobile/src/services/services';
import { ProvisioningError } from '@sdc/provisioning/provisioning-error';
import type { FakeAccount } from './fake-account';
import { openFakeBoardSession } from './fake-board';
import { createApiError } from './fake-request';
import { buildLightNode } from './node-builders';
import { getTimestamp } from './relative-time';
import { buildStandardServices } from './service-builders';

const FAKE_BOARD_NAMES = ['PROV_1a2b3c', 'PROV_4d5e6f', 'PROV_7a8b9c'];

function rejectUnsupportedRequest(): Promise<never> {
  return Promise.reject(createApiError('forbidden', 'A demo device has no certificate'));
}

/** Every board accepts any proof of possession and becomes a light in `account`. */
export function createFakeProvisioning(
  account: FakeAccount,
): Pick<Services, 'deviceConnector' | 'provisioningBackend'> {
  const { runRequest } = account;

  // The id of an association is its node id.
  function confirmAssociation(id: string): Association {
    account.addNode(
      buildLightNode({ id, createdAt: getTimestamp(), services: buildStandardServices() }),
    );
    return { id, nodeId: id, status: 'confirmed' };
  }

  return {
    deviceConnector: {
      searchDevices: (prefix) =>
        Promise.resolve(
          FAKE_BOARD_NAMES.filter((name) => hasNamePrefix(name, prefix)).map((name) => ({ name })),
        ),
      openSession: ({ name, pop }) =>
        pop === null
          ? Promise.reject(new ProvisioningError('pop_required', `pop is null: deviceName=${name}`))
          : Promise.resolve(openFakeBoardSession(`node-${name}`)),
      requiresUserGesture: () => false,
      blocksServerAccess: () => false,
    },
    provisioningBackend: {
      getClaimReadiness: rejectUnsupportedRequest,
      initiateClaim: rejectUnsupportedRequest,
      verifyClaim: rejectUnsupportedRequest,
      submitChallengeResponse: rejectUnsupportedRequest,
      removeNode: rejectUnsupportedRequest,
      createAssociation: ({ body }) =>
        body.method === 'secret'
          ? runRequest(() => ({ id: body.nodeId, nodeId: body.nodeId, status: 'pending' }))
          : rejectUnsupportedRequest(),
      getAssociation: ({ params }) => runRequest(() => confirmAssociation(params.id)),
      getNode: ({ params }) => runRequest(() => account.getNode(params.nodeId)),
      waitUntilReachable: () => account.waitUntilReachable(),
    },
  };
}
