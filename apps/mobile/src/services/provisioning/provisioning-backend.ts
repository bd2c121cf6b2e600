import type { ProvisioningBackend } from '@sdc/provisioning';
import type { HttpSession } from '../gateway/http-gateway';
import { ignoreError, waitForDelay } from '../promises';
import type { SessionScope } from '../session/session-scope';

export const HEALTH_POLL_INTERVAL_MS = 1000;

export function createProvisioningBackend(
  sessionScope: SessionScope<HttpSession>,
): ProvisioningBackend {
  const getApi = () => sessionScope.requireSession().gateway.api;
  return {
    getClaimReadiness: async () => getApi().getClaimReadiness(),
    initiateClaim: async (input) => getApi().initiateClaim(input),
    verifyClaim: async (input) => getApi().verifyClaim(input),
    createAssociation: async (input) => getApi().createAssociation(input),
    submitChallengeResponse: async (input) => getApi().submitChallengeResponse(input),
    getAssociation: async (input) => getApi().getAssociation(input),
    getNode: async (input) => getApi().getNode(input),
    removeNode: async (input) => getApi().removeNode(input),
    // The WebSocket can look open for a heartbeat interval after the phone joins a hotspot, so
    // only a response proves reachability here.
    async waitUntilReachable(signal) {
      while (!signal.aborted && (await getApi().getHealth().catch(ignoreError)) === undefined) {
        await waitForDelay(HEALTH_POLL_INTERVAL_MS);
      }
    },
  };
}
