import { expect, it, onTestFinished, vi } from 'vitest';
import { getOutcome } from '../support/sharing-fixtures';
import { startTestServer } from '../support/test-server';

it('refuses the 201st write of a user in a second', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const { api } = await server.createUser();
  const body = { deviceName: 'Light', param: 'Power', value: true };
  const sendWrite = () => getOutcome(api.createWrite({ params: { nodeId: 'unknown' }, body }));
  // Keeps the rate limiter's window open, however slow the machine is.
  vi.useFakeTimers({
    toFake: ['Date', 'setTimeout', 'clearTimeout'],
    shouldClearNativeTimers: true,
  });
  onTestFinished(() => void vi.useRealTimers());

  const outcomes = await Promise.all(Array.from({ length: 200 }, sendWrite));

  expect(new Set(outcomes)).toEqual(new Set(['forbidden']));
  expect(await sendWrite()).toBe('rate_limited');
  vi.advanceTimersByTime(1000);
  expect(await sendWrite()).toBe('forbidden');
});
