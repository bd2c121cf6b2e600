import { fastify } from 'fastify';
import { expect, it, onTestFinished, vi } from 'vitest';
import { registerConnectionLimits } from '../../src/platform/http/connection-limits';
import { EventLoopBudget } from '../../src/platform/tasks/event-loop-budget';

function freezeTime() {
  const timeSpy = vi.spyOn(performance, 'now').mockReturnValue(0);
  onTestFinished(() => timeSpy.mockRestore());
  return (timeMs) => timeSpy.mockReturnValue(timeMs);
}

it('delays a client past its burst only while another one sends requests', () => {
  const setTime = freezeTime();
  const budget = new EventLoopBudget({ burstMs: 100 });
  budget.recordRequest('a');
  budget.consumeTime('a', 110);
  expect(budget.getDelayMs('a')).toBe(0);

  budget.recordRequest('b');
  expect([budget.getDelayMs('a'), budget.getDelayMs('b')]).toEqual([50, 0]);

  setTime(900);
  budget.consumeTime('a', 60_000);
  expect(budget.getDelayMs('a')).toBe(1000);

  setTime(1000);
  expect(budget.getDelayMs('a')).toBe(0);
});

it.each([
  [27, {}, [4, 8]],
  [7, { upgrade: 'websocket' }, [20, 40]],
])(
  'delays the last two of %d requests with headers %j of one IP address',
  async (length, headers, expectedDelaysMs) => {
    freezeTime();
    const delaySpy = vi.spyOn(EventLoopBudget.prototype, 'getDelayMs');
    onTestFinished(() => delaySpy.mockRestore());
    const app = fastify();
    registerConnectionLimits(app, { trustProxy: false });
    app.get('/', () => 'ok');
    const sendRequest = async (remoteAddress) =>
      (await app.inject({ url: '/', remoteAddress, headers })).body;

    await sendRequest('192.0.2.1');
    const bodies = await Promise.all(Array.from({ length }, () => sendRequest('192.0.2.2')));

    expect(new Set(bodies)).toEqual(new Set(['ok']));
    expect(delaySpy.mock.results.map(({ value }) => value).filter(Boolean)).toEqual(
      expectedDelaysMs,
    );
  },
);
