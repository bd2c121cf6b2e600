import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { extendSummary, formatSummary } from '../../src/modules/alerts/alert-summary';
import { AlertThrottle } from '../../src/modules/alerts/alert-throttle';
import { HOUR_MS, systemClock } from '../../src/platform/clock';

it('puts a rare text first in a summary, and counts the readings that do not fit', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 100 }), fc.nat(100), (readingCount, leakIndex) => {
      const readings = Array.from(
        { length: readingCount },
        (_, index) => `Temperature is ${index}`,
      );
      const summary = readings
        .toSpliced(leakIndex, 0, 'Water leak')
        .reduce(extendSummary, undefined);

      expect(summary.texts.slice(0, 2)).toEqual(['Water leak', readings.at(-1)]);
      expect(summary.texts.length + summary.omittedCount).toBe(readingCount + 1);
      expect(formatSummary(summary).length).toBeLessThanOrEqual(600);
    }),
  );
});

it.each([
  ['sendAlert', []],
  ['deferAlert', ['Leak is on', 'Leak is off']],
])('counts an alert as a duplicate only after %s has stored it', async (name, earlierTexts) => {
  const limits = { windowMs: HOUR_MS, maxAlertCount: 5, repeatIntervalMs: HOUR_MS };
  const throttle = new AlertThrottle(limits, systemClock);
  const handlers = { sendAlert: vi.fn().mockResolvedValue(true), deferAlert: vi.fn() };
  const raiseAlert = (text: string) => throttle.throttleAlert('node', text, handlers);
  for (const text of earlierTexts) await raiseAlert(text);
  handlers[name].mockRejectedValueOnce(new Error('No database'));

  await expect(raiseAlert('Leak is on')).rejects.toThrow('No database');
  await raiseAlert('Leak is on');
  await raiseAlert('Leak is on');

  expect(handlers[name]).toHaveBeenCalledTimes(2);
});
