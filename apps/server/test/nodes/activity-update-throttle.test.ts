import { expect, it } from 'vitest';
import { ActivityUpdateThrottle } from '../../src/modules/activity/activity-update-throttle';
import { createManualClock } from '../support/manual-clock';

it("publishes a fleet's new entries at once, and most of its merged changes after a pause", async () => {
  const clock = createManualClock();
  const values = [];
  const publishUpdates = (updates) =>
    values.push(...updates.map(({ entry }) => entry.detail.value));
  const throttle = new ActivityUpdateThrottle({ publishUpdates }, clock);
  const rows = Array.from({ length: 1000 }, (_, id) => ({ id, createdAt: clock.getDate() }));

  for (const value of [1, 2, 3]) {
    throttle.addUpdates(rows.map((savedRow) => ({ savedRow, change: { value } })));
  }
  expect(values.splice(0)).toEqual([...Array(1000).fill(1), ...Array(500).fill(2)]);
  await clock.advanceTime(2000);
  expect(values).toEqual(Array(1000).fill(3));
});
