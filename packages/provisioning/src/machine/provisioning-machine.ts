import { and, assign, type Actor, type SnapshotFrom } from 'xstate';
import { requireValue } from '../require-value';
import { DeviceLink } from '../steps/device-link';
import { selectContext } from './actors';
import { INITIAL_ATTEMPT_STATE } from './context';
import { machineSetup } from './machine-setup';
import { associatingState, confirmingState } from './server-states';
import { connectingState, securedState } from './session-states';
import { applyingState, scanningState, sendingState } from './wifi-states';

const idleState = machineSetup.createStateConfig({
  initial: 'ready',
  states: {
    ready: {},
    disconnecting: {
      tags: 'usesRadio',
      invoke: { src: 'disconnectDevice', input: selectContext, onDone: 'ready' },
    },
    prefetchingChallenge: {
      invoke: {
        src: 'prefetchChallenge',
        input: selectContext,
        onDone: { target: 'ready', actions: assign({ challenge: ({ event }) => event.output }) },
        onError: 'ready',
      },
    },
  },
  on: {
    prepareHotspot: {
      guard: ({ context }) => context.dependencies.connector.blocksServerAccess('softap'),
      target: '.prefetchingChallenge',
    },
    start: {
      target: '#connecting',
      actions: assign(({ context, event: { target, credentials = null, nodeSettings = {} } }) => ({
        target,
        credentials,
        nodeSettings,
        challenge: target.transport === 'softap' ? context.challenge : null,
      })),
    },
    resume: {
      target: '#associating',
      actions: assign(({ event: { association } }) => ({
        target: { name: association.deviceName, transport: association.transport, pop: null },
        association,
        isWifiConnected: true,
      })),
    },
  },
});

const doneState = machineSetup.createStateConfig({
  id: 'done',
  entry: ['trackCompletion', 'removeAssociation', 'clearDeviceRecords'],
  initial: 'checkingNode',
  states: {
    checkingNode: {
      always: [{ guard: 'isNodeOnline', target: 'settled' }, { target: 'waitingForOnline' }],
    },
    waitingForOnline: {
      invoke: {
        src: 'waitForOnlineNode',
        input: selectContext,
        onDone: { target: 'settled', actions: assign(({ event }) => event.output) },
        onError: 'settled',
      },
    },
    settled: {},
  },
});

const failedState = machineSetup.createStateConfig({
  id: 'failed',
  entry: 'trackFailure',
  initial: 'disconnecting',
  states: {
    disconnecting: {
      tags: 'usesRadio',
      invoke: { src: 'disconnectDevice', input: selectContext, onDone: 'checkingAssociation' },
    },
    checkingAssociation: {
      always: [
        { guard: and(['mayHaveCredentials', 'canRetry']), target: 'waitingForOnline' },
        { target: 'disconnected' },
      ],
    },
    waitingForOnline: {
      // The poll may submit the signature, which uses up the challenge.
      entry: assign({ challenge: null }),
      invoke: {
        src: 'waitForOnlineNode',
        input: selectContext,
        onDone: {
          target: '#confirming',
          actions: assign(({ event }) => ({ ...event.output, error: null })),
        },
        onError: 'disconnected',
      },
    },
    disconnected: {},
    retrying: {
      always: [
        { guard: 'isWifiConnected', target: '#associating' },
        { guard: 'mayHaveCredentials', target: '#applying.queryingServer' },
        // From `secured`, the steps whose results are in the context are skipped.
        { target: '#connecting' },
      ],
    },
  },
  on: {
    retry: {
      guard: 'canRetry',
      target: '.retrying',
      actions: assign(({ context, event }) => {
        const target = requireValue(context.target, 'target');
        const { pop = target.pop, credentials = context.credentials } = event;
        return { target: { ...target, pop }, credentials, error: null };
      }),
    },
  },
});

/** Provisions one device at a time. Its input is `ProvisioningDependencies`. */
export const provisioningMachine = machineSetup.createMachine({
  id: 'provisioning',
  context: ({ input }) => ({
    ...INITIAL_ATTEMPT_STATE,
    challenge: null,
    dependencies: input,
    link: new DeviceLink(input.connector),
  }),
  invoke: { src: 'disconnectOnStop', input: selectContext },
  initial: 'idle',
  states: {
    idle: idleState,
    connecting: connectingState,
    secured: securedState,
    scanning: scanningState,
    sending: sendingState,
    applying: applyingState,
    associating: associatingState,
    confirming: confirmingState,
    done: doneState,
    failed: failedState,
  },
  on: {
    cancel: { target: '.idle.disconnecting', actions: assign(INITIAL_ATTEMPT_STATE) },
  },
});

export type ProvisioningActor = Actor<typeof provisioningMachine>;
export type ProvisioningSnapshot = SnapshotFrom<typeof provisioningMachine>;
