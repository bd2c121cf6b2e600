import { expect, it } from 'vitest';
import { createLogger } from '../../src/infrastructure/logger';
import { ParamActivityRecorder } from '../../src/modules/activity/param-activity-recorder';
import { createManualClock } from '../support/manual-clock';
import { waitUntil } from '../support/test-node';

const NODE_COUNT = 600;

it('saves every new entry at once, and defers the updates beyond 500 per interval', async () => {
  const clock = createManualClock();
  const savedValues = [];
  const activityLog = {
    saveEntries(_database, entries) {
      savedValues.push(...entries.map(({ detail }) => detail.value));
      return Promise.resolve([]);
    },
    publishEntries: () => undefined,
  };
  const recorder = new ParamActivityRecorder({
    clock,
    activityLog,
    logger: createLogger('silent'),
  });
  const waitForSaveCount = (value: number, expectedCount: number) =>
    waitUntil(() =>
      expect(savedValues.filter((saved) => saved === value)).toHaveLength(expectedCount),
    );
  function changeAllNodes(value: number) {
    const change = { paramKey: 1, actorUserId: null, deviceName: 'Fan', param: 'Speed', value };
    for (let ownershipId = 1; ownershipId <= NODE_COUNT; ownershipId++) {
      recorder.recordChange(ownershipId, change);
    }
  }

  changeAllNodes(1);
  await waitForSaveCount(1, NODE_COUNT);
  changeAllNodes(2);
  await waitForSaveCount(2, 500);
  await clock.advanceTime(2000);
  await waitForSaveCount(2, NODE_COUNT);
  changeAllNodes(3);
  await waitForSaveCount(3, 500);
  await recorder.stop();
  await waitForSaveCount(3, NODE_COUNT);
});
