import { fromCallback, fromPromise } from 'xstate';
import { requireValue } from '../require-value';
import {
  fetchChallenge,
  prepareAssociation,
  registerAssociation,
  waitForAssociation,
} from '../steps/association-steps';
import { claimDevice, fetchClaimReadiness, isClaimRequired } from '../steps/claim-steps';
import {
  fetchNode,
  fetchWifiResult,
  removeUnusedNode,
  waitForOnlineNode,
} from '../steps/node-steps';
import { acquireSession, type StepScope } from '../steps/step-scope';
import { fetchNetworks, sendCredentials, waitForWifiConnection } from '../steps/wifi-steps';
import type { ProvisioningContext, ProvisioningEvent } from './context';
import type { PendingAssociation } from './pending-association';

/** The `input` of every actor. */
export function selectContext({ context }: { context: ProvisioningContext }): ProvisioningContext {
  return context;
}

function defineTask<Output>(
  runTask: (context: ProvisioningContext, signal: AbortSignal) => Promise<Output>,
) {
  return fromPromise<Output, ProvisioningContext>(async ({ input, signal }) =>
    runTask(input, signal),
  );
}

function defineStep<Output>(
  runStep: (scope: StepScope, context: ProvisioningContext) => Promise<Output>,
) {
  return defineTask((context, signal) => {
    const target = requireValue(context.target, 'target');
    return runStep({ ...context.dependencies, link: context.link, target, signal }, context);
  });
}

function defineAssociationStep<Output>(
  runStep: (scope: StepScope, association: PendingAssociation) => Promise<Output>,
) {
  return defineStep((scope, { association }) =>
    runStep(scope, requireValue(association, 'association')),
  );
}

export const actors = {
  disconnectOnStop: fromCallback<ProvisioningEvent, ProvisioningContext>(
    ({ input }) =>
      () =>
        void input.link.disconnect(),
  ),
  disconnectDevice: defineTask(({ link }) => link.disconnect()),
  prefetchChallenge: defineTask(({ dependencies }) => fetchChallenge(dependencies.backend)),
  connectDevice: defineStep(async (scope) => (await acquireSession(scope)).capabilities),
  isClaimRequired: defineStep(isClaimRequired),
  fetchClaimReadiness: defineStep(fetchClaimReadiness),
  claimDevice: defineStep(claimDevice),
  fetchNetworks: defineStep(fetchNetworks),
  prepareAssociation: defineStep(async (scope, { capabilities, challenge, nodeSettings }) => {
    const method = requireValue(capabilities, 'capabilities').associationMethod;
    return { ...(await prepareAssociation(scope, { method, challenge })), nodeSettings };
  }),
  registerAssociation: defineAssociationStep(registerAssociation),
  sendCredentials: defineStep((scope, { credentials }) =>
    sendCredentials(scope, requireValue(credentials, 'credentials')),
  ),
  waitForWifiConnection: defineStep(waitForWifiConnection),
  removeUnusedNode: defineAssociationStep(removeUnusedNode),
  fetchWifiResult: defineAssociationStep(fetchWifiResult),
  waitForServer: defineStep(({ backend, signal }) => backend.waitUntilReachable(signal)),
  waitForAssociation: defineAssociationStep(waitForAssociation),
  waitForOnlineNode: defineAssociationStep(waitForOnlineNode),
  fetchNode: defineAssociationStep(fetchNode),
};
