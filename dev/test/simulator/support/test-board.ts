import { setImmediate as waitForEventLoop } from 'node:timers/promises';
import { onTestFinished } from 'vitest';
import { BoardClock } from '../../../simulator/board/board-clock';
import { createForeignCredentials } from '../../../simulator/board/node-keys';
import { HOME_NETWORK } from '../../../simulator/board/wifi-networks';
import { Simulator } from '../../../simulator/simulator';
import { RecordingBroker } from './recording-broker';

export const NODE_ID = 'NODE_ID';
const credentials = { ...(await createForeignCredentials()), nodeId: NODE_ID };

/** Adds a board whose clock moves only through `advanceTime`. The default time is a Monday. */
export async function createTestBoard({
  startTime = '2027-03-01T00:00:00Z',
  openDownload,
  ...options
} = {}) {
  const broker = new RecordingBroker();
  const simulator = new Simulator({
    openSocket: broker.openSocket,
    openDownload,
    issueCredentials: async () => credentials,
  });
  onTestFinished(() => simulator.removeBoards());
  const board = await simulator.addBoard({
    clock: new BoardClock(() => Date.parse(startTime)),
    ...options,
  });

  const takePayloads = (topicSuffix = 'params/local') =>
    broker
      .takeMessages()
      .filter(({ topic }) => topic.endsWith(topicSuffix))
      .map(({ payload }) => payload);

  return {
    board,
    broker,
    takePayloads,
    async advanceTime(durationMs) {
      board.clock.advanceTime(durationMs);
      await waitForEventLoop();
    },
    /** Takes an object or JSON text, and returns the reports that it causes. */
    async sendWrite(values) {
      broker.takeMessages();
      const payload = typeof values === 'string' ? values : JSON.stringify(values);
      await broker.sendMessage(`node/${NODE_ID}/params/remote`, payload);
      return takePayloads();
    },
  };
}

export async function createOnlineBoard(options = {}) {
  const testBoard = await createTestBoard({ identity: 'flashed', ...options });
  testBoard.board.writeFlash({ nvs: { wifi: HOME_NETWORK, userId: 'user-1', params: {} } });
  await testBoard.advanceTime(0);
  testBoard.broker.takeMessages();
  return testBoard;
}
