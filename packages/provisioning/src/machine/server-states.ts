import { assign } from 'xstate';
import { selectContext } from './actors';
import { FAILURE_TRANSITION, machineSetup } from './machine-setup';

/** Neither the device nor the server reported a result, so the password may have been wrong. */
const UNKNOWN_WIFI_RESULT_TRANSITION = {
  target: '#failed',
  actions: { type: 'storeTimeoutError', params: 'connection_lost' },
} as const;

const SERVER_ERROR_TRANSITIONS = [
  { guard: 'isServerUnreachable', target: '#associating.waitingForServer.delayingRetry' },
  FAILURE_TRANSITION,
] as const;

export const associatingState = machineSetup.createStateConfig({
  id: 'associating',
  entry: [{ type: 'enterStep', params: 'associating' }, assign({ challenge: null })],
  exit: 'clearDeviceRecords',
  initial: 'disconnecting',
  states: {
    disconnecting: {
      tags: 'usesRadio',
      invoke: { src: 'disconnectDevice', input: selectContext, onDone: 'waitingForServer' },
    },
    waitingForServer: {
      initial: 'monitoring',
      states: {
        delayingRetry: { after: { pollInterval: 'monitoring' } },
        monitoring: {
          invoke: {
            src: 'waitForServer',
            input: selectContext,
            onDone: '#associating.waitingForNode',
            onError: FAILURE_TRANSITION,
          },
        },
      },
    },
    waitingForNode: {
      initial: 'registering',
      states: {
        registering: {
          invoke: {
            src: 'registerAssociation',
            input: selectContext,
            onDone: {
              target: 'polling',
              actions: [assign({ association: ({ event }) => event.output }), 'saveAssociation'],
            },
            onError: SERVER_ERROR_TRANSITIONS,
          },
        },
        polling: {
          invoke: {
            src: 'waitForAssociation',
            input: selectContext,
            onDone: {
              target: '#confirming',
              // A secret is confirmed by the node's own report, which proves its connection.
              actions: assign(({ context: { isWifiConnected, association } }) => ({
                isWifiConnected: isWifiConnected || association?.method === 'secret',
              })),
            },
            onError: SERVER_ERROR_TRANSITIONS,
          },
        },
      },
      after: {
        association: [
          {
            guard: 'isWifiConnected',
            target: '#failed',
            actions: { type: 'storeTimeoutError', params: 'association_timeout' },
          },
          UNKNOWN_WIFI_RESULT_TRANSITION,
        ],
      },
    },
  },
});

export const confirmingState = machineSetup.createStateConfig({
  id: 'confirming',
  entry: { type: 'enterStep', params: 'confirming' },
  initial: 'fetchingNode',
  states: {
    fetchingNode: {
      invoke: {
        src: 'fetchNode',
        input: selectContext,
        onDone: { target: 'delayingPoll', actions: assign({ node: ({ event }) => event.output }) },
        onError: [{ guard: 'isServerUnreachable', target: 'delayingPoll' }, FAILURE_TRANSITION],
      },
    },
    delayingPoll: { after: { pollInterval: 'fetchingNode' } },
  },
  always: { guard: 'isNodeOnline', target: '#done', actions: assign({ isWifiConnected: true }) },
  after: {
    onlineConfirmation: [
      { guard: ({ context }) => context.node === null, target: '#associating.waitingForServer' },
      { guard: 'isWifiConnected', target: '#done' },
      UNKNOWN_WIFI_RESULT_TRANSITION,
    ],
  },
});
