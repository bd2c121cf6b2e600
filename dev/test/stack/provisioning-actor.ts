import { parseQrPayload, provisioningMachine } from '@sdc/provisioning';
import { randomBytes } from 'node:crypto';
import { createActor, waitFor } from 'xstate';
import { createSimulatorConnector } from '../../radio/simulator-connector';
import { HOME_NETWORK } from '../../simulator/board/wifi-networks';

const storedClaims = new Map();

export function buildCredentials(password = HOME_NETWORK.password) {
  return { ssid: HOME_NETWORK.ssid, ssidBytes: Buffer.from(HOME_NETWORK.ssid), password };
}

/** Starts the app's state machine over the dev entry's radio. */
export function startProvisioning({ stack, user, nodeSettings }, board, credentials) {
  const ignoreCall = async () => undefined;
  const actor = createActor(provisioningMachine, {
    input: {
      userId: user.id,
      connector: createSimulatorConnector(() => stack.url),
      backend: {
        ...user.api,
        getClaimReadiness: async () => (await fetch(`${stack.url}/api/claims/readiness`)).json(),
        waitUntilReachable: ignoreCall,
      },
      associationStore: {
        listAssociations: async () => [],
        saveAssociation: ignoreCall,
        removeAssociation: ignoreCall,
      },
      claimStore: {
        listClaims: async () => [...storedClaims.values()],
        saveClaim: async (claim) => void storedClaims.set(claim.nodeId, claim),
        removeClaim: async (nodeId) => void storedClaims.delete(nodeId),
      },
      getRandomBytes: randomBytes,
      getTimeZone: () => 'Europe/Berlin',
      trackEvent: ignoreCall,
    },
  }).start();
  actor.send({ type: 'start', target: parseQrPayload(board.qrPayload), credentials, nodeSettings });
  return actor;
}

export function runProvisioning(options, board) {
  const actor = startProvisioning(options, board, buildCredentials());
  return waitFor(actor, (snapshot) => snapshot.matches('done') || snapshot.matches('failed'));
}
