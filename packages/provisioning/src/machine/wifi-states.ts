import { assign } from 'xstate';
import { selectContext } from './actors';
import { DISMISSAL_TRANSITION, FAILURE_TRANSITION, machineSetup } from './machine-setup';

const fetchingNetworksState = machineSetup.createStateConfig({
  invoke: {
    src: 'fetchNetworks',
    input: selectContext,
    onDone: {
      target: 'awaitingCredentials',
      actions: assign({ networks: ({ event }) => event.output }),
    },
    onError: FAILURE_TRANSITION,
  },
});

export const scanningState = machineSetup.createStateConfig({
  id: 'scanning',
  tags: 'usesRadio',
  entry: { type: 'enterStep', params: 'scanning' },
  initial: 'fetchingNetworks',
  states: {
    fetchingNetworks: fetchingNetworksState,
    // A state of its own, so that the prompt stays open and keeps what was typed.
    refetchingNetworks: fetchingNetworksState,
    awaitingCredentials: {
      // Rejected credentials stay available to the form, but a retry must not resend them.
      exit: assign({ credentials: null, error: null }),
      on: {
        dismissPrompt: DISMISSAL_TRANSITION,
        rescan: {
          guard: ({ context }) => context.capabilities?.canScanWifi === true,
          target: 'refetchingNetworks',
        },
        submitCredentials: {
          target: '#sending',
          actions: assign({ credentials: ({ event }) => event.credentials }),
        },
      },
    },
  },
});

export const sendingState = machineSetup.createStateConfig({
  id: 'sending',
  tags: 'usesRadio',
  entry: { type: 'enterStep', params: 'sending' },
  initial: 'preparingAssociation',
  states: {
    preparingAssociation: {
      invoke: {
        src: 'prepareAssociation',
        input: selectContext,
        onDone: {
          target: 'checkingTransport',
          actions: [assign({ association: ({ event }) => event.output }), 'saveAssociation'],
        },
        onError: FAILURE_TRANSITION,
      },
    },
    checkingTransport: {
      always: [
        { guard: 'isServerBlocked', target: 'sendingCredentials' },
        { target: 'registeringAssociation' },
      ],
    },
    // Once registered, the association finishes without the phone, and a refusal arrives while the
    // device can still be provisioned.
    registeringAssociation: {
      invoke: {
        src: 'registerAssociation',
        input: selectContext,
        onDone: {
          target: 'sendingCredentials',
          actions: [assign({ association: ({ event }) => event.output }), 'saveAssociation'],
        },
        onError: [
          { guard: 'isServerUnreachable', target: 'sendingCredentials' },
          {
            target: '#failed',
            actions: ['storeActorError', 'removeAssociation', assign({ association: null })],
          },
        ],
      },
    },
    sendingCredentials: {
      invoke: {
        src: 'sendCredentials',
        input: selectContext,
        onDone: '#applying',
        onError: FAILURE_TRANSITION,
      },
    },
  },
});

export const applyingState = machineSetup.createStateConfig({
  id: 'applying',
  tags: 'usesRadio',
  entry: { type: 'enterStep', params: 'applying' },
  initial: 'pollingDevice',
  states: {
    pollingDevice: {
      invoke: {
        src: 'waitForWifiConnection',
        input: selectContext,
        onDone: { target: '#associating', actions: assign({ isWifiConnected: true }) },
        onError: [
          {
            guard: {
              type: 'hasErrorCode',
              params: ['wifi_authentication_failed', 'wifi_network_not_found'],
            },
            target: 'removingUnusedNode',
            actions: ['storeActorError', 'trackFailure', 'removeAssociation'],
          },
          // Joining the router often ends the link, so the server is asked for the result.
          { guard: { type: 'hasErrorCode', params: ['connection_lost'] }, target: '#associating' },
          FAILURE_TRANSITION,
        ],
      },
      after: {
        wifiApply: {
          target: '#failed',
          actions: { type: 'storeTimeoutError', params: 'wifi_timeout' },
        },
      },
    },
    removingUnusedNode: {
      invoke: {
        src: 'removeUnusedNode',
        input: selectContext,
        onDone: '#scanning.awaitingCredentials',
        onError: '#scanning.awaitingCredentials',
      },
      after: { nodeRemoval: '#scanning.awaitingCredentials' },
      exit: assign({ association: null }),
    },
    // Entered by a retry: a device that has joined in the meantime accepts no session.
    queryingServer: {
      entry: assign({ challenge: null }),
      invoke: {
        src: 'fetchWifiResult',
        input: selectContext,
        onDone: { target: 'checkingResult', actions: assign(({ event }) => event.output) },
        onError: [
          {
            guard: { type: 'hasErrorCode', params: ['association_conflict', 'server_mismatch'] },
            target: '#failed',
            actions: ['storeActorError', 'removeAssociation', assign({ association: null })],
          },
          { target: '#connecting' },
        ],
      },
    },
    checkingResult: {
      always: [{ guard: 'isWifiConnected', target: '#associating' }, { target: '#connecting' }],
    },
  },
});
