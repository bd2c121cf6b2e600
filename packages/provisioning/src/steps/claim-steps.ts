import type { ClaimReadiness } from '@sdc/contracts';
import { installCertificate, requestCsr, startClaim } from '../protocol/claim';
import { callServer } from './server-access';
import { acquireSession, type StepScope } from './step-scope';

export function fetchClaimReadiness(scope: StepScope): Promise<ClaimReadiness> {
  return callServer(scope, 'claim_requires_server', () => scope.backend.getClaimReadiness());
}

/** The device keeps its claim state between sessions, so a hotspot may be left in between. */
export async function claimDevice(scope: StepScope): Promise<void> {
  const { backend, claimedDeviceNames, target } = scope;
  const hardware = await startClaim(await acquireSession(scope));
  const identity = await callServer(scope, 'claim_requires_server', () =>
    backend.initiateClaim({ body: hardware }),
  );
  const signingRequest = await requestCsr(await acquireSession(scope), identity);
  const credentials = await callServer(scope, 'claim_requires_server', () =>
    backend.verifyClaim({ body: signingRequest }),
  );
  await installCertificate(await acquireSession(scope), credentials);
  claimedDeviceNames.add(target.name);
}
