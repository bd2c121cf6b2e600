import type { ClaimReadiness } from '@sdc/contracts';
import {
  generateSecretKey,
  requestChallengeSignature,
  sendUserMapping,
} from '../protocol/association';
import { installCertificate, requestCsr, startClaim } from '../protocol/claim';
import { callServer } from './server-access';
import { acquireSession, type StepScope } from './step-scope';

/** Only the association endpoints reveal the node id. The real association supersedes this one. */
async function requestNodeId(scope: StepScope): Promise<string> {
  const session = await acquireSession(scope);
  const secretKey = generateSecretKey(scope.getRandomBytes);
  const { nodeId } =
    session.capabilities.associationMethod === 'challenge'
      ? await requestChallengeSignature(session, secretKey)
      : await sendUserMapping(session, { userId: scope.userId, secretKey });
  return nodeId;
}

/** A name does not prove a claim: Arduino examples share one, and erasing a board can keep it. */
export async function isClaimRequired(scope: StepScope): Promise<boolean> {
  if (!(await acquireSession(scope)).capabilities.requiresClaim) return false;
  const claims = await scope.claimStore.listClaims();
  if (!claims.some(({ deviceName }) => deviceName === scope.target.name)) return true;
  const nodeId = await requestNodeId(scope);
  return !claims.some((claim) => claim.nodeId === nodeId);
}

export function fetchClaimReadiness(scope: StepScope): Promise<ClaimReadiness> {
  return callServer(scope, 'claim_requires_server', () => scope.backend.getClaimReadiness());
}

/** The device keeps its claim state between sessions, so a hotspot may be left in between. */
export async function claimDevice(scope: StepScope): Promise<void> {
  const { backend, claimStore, target } = scope;
  const hardware = await startClaim(await acquireSession(scope));
  const identity = await callServer(scope, 'claim_requires_server', () =>
    backend.initiateClaim({ body: hardware }),
  );
  // An erased board takes its former node id with the next request, before it has a certificate.
  await Promise.allSettled([claimStore.removeClaim(identity.node_id)]);
  const signingRequest = await requestCsr(await acquireSession(scope), identity);
  const credentials = await callServer(scope, 'claim_requires_server', () =>
    backend.verifyClaim({ body: signingRequest }),
  );
  await installCertificate(await acquireSession(scope), credentials);
  const claim = { deviceName: target.name, nodeId: identity.node_id };
  await Promise.allSettled([claimStore.saveClaim(claim)]);
}
