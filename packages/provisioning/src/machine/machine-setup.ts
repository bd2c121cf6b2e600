import { ApiError } from '@sdc/contracts';
import { assertEvent, assign, enqueueActions, setup } from 'xstate';
import {
  hasErrorCode,
  ProvisioningError,
  toProvisioningError,
  type ProvisioningErrorCode,
} from '../provisioning-error';
import { requireValue } from '../require-value';
import { isServerUnreachable } from '../steps/server-access';
import { POLL_INTERVAL_MS, TIMEOUTS_MS } from '../timing';
import { actors } from './actors';
import type { ProvisioningContext, ProvisioningEvent } from './context';
import type { ProvisioningDependencies, ProvisioningStep } from './dependencies';

/** Storage only serves a later app start, so its failure must not stop this attempt. */
function ignoreStorageFailure(operation: Promise<void>): void {
  void Promise.allSettled([operation]);
}

function getTransport({ target }: ProvisioningContext) {
  return requireValue(target, 'target').transport;
}

/** The rejection of an invoked actor, whose event type is not part of `ProvisioningEvent`. */
function getActorError(event: object): unknown {
  return 'error' in event ? event.error : undefined;
}

export const machineSetup = setup({
  types: {
    context: {} as ProvisioningContext,
    events: {} as ProvisioningEvent,
    input: {} as ProvisioningDependencies,
    tags: {} as 'usesRadio',
  },
  actors,
  delays: { ...TIMEOUTS_MS, pollInterval: POLL_INTERVAL_MS },
  guards: {
    hasErrorCode: ({ event }, codes: ProvisioningErrorCode[]) =>
      hasErrorCode(getActorError(event), ...codes),
    isServerUnreachable: ({ event }) => isServerUnreachable(getActorError(event)),
    isServerBlocked: ({ context }) =>
      context.dependencies.connector.blocksServerAccess(getTransport(context)),
    isWifiConnected: ({ context }) => context.isWifiConnected,
    isNodeOnline: ({ context }) => context.node?.online === true,
    // The association is prepared just before the credentials, and discarded if they fail.
    mayHaveCredentials: ({ context }) => context.association !== null,
    // A device on Wi-Fi accepts no session, so a refused association cannot be repeated.
    canRetry: ({ context: { error, isWifiConnected } }) =>
      isWifiConnected
        ? !hasErrorCode(error, 'association_conflict', 'association_expired', 'server_mismatch')
        : !hasErrorCode(error, 'unsupported_device'),
  },
  actions: {
    enterStep: enqueueActions(({ context, enqueue }, step: ProvisioningStep) => {
      const transport = getTransport(context);
      enqueue.assign({ step });
      enqueue(() =>
        context.dependencies.trackEvent({ type: 'provisioning_step', step, transport }),
      );
    }),
    trackCompletion: ({ context }) => {
      const transport = getTransport(context);
      context.dependencies.trackEvent({ type: 'provisioning_step', step: 'done', transport });
    },
    trackFailure: ({ context }) => {
      context.dependencies.trackEvent({
        type: 'provisioning_failed',
        step: context.step,
        errorCode: requireValue(context.error, 'error').code,
        transport: getTransport(context),
      });
    },
    storeActorError: assign(({ event }) => {
      const error = getActorError(event);
      const fallbackCode = error instanceof ApiError ? 'server_rejected' : 'unexpected_error';
      return { error: toProvisioningError(error, fallbackCode) };
    }),
    storeTimeoutError: assign(({ context }, code: ProvisioningErrorCode) => ({
      error: new ProvisioningError(code, `Step timed out: step=${context.step}`),
    })),
    storeUnknownWifiResult: assign(({ context, event }) => ({
      error: new ProvisioningError(
        'wifi_result_unknown',
        `No session after the credentials were sent: transport=${getTransport(context)}`,
        { cause: getActorError(event) },
      ),
    })),
    storeDismissal: assign(({ context, event }) => {
      assertEvent(event, 'dismissPrompt');
      return { error: new ProvisioningError(event.code, `Prompt dismissed: step=${context.step}`) };
    }),
    saveAssociation: ({ context: { dependencies, association } }) => {
      const entry = requireValue(association, 'association');
      ignoreStorageFailure(dependencies.associationStore.saveAssociation(entry));
    },
    removeAssociation: ({ context: { dependencies, association } }) => {
      if (association === null) return;
      ignoreStorageFailure(dependencies.associationStore.removeAssociation(association.nodeId));
    },
    clearDeviceRecords: ({ context: { dependencies, association, isWifiConnected } }) => {
      if (!isWifiConnected) return;
      const { nodeId, deviceName } = requireValue(association, 'association');
      ignoreStorageFailure(dependencies.claimStore.removeClaim(nodeId));
      dependencies.connector.clearCachedDevice?.(deviceName);
    },
  },
});

export const FAILURE_TRANSITION = { target: '#failed', actions: 'storeActorError' } as const;
export const DISMISSAL_TRANSITION = { target: '#failed', actions: 'storeDismissal' } as const;
