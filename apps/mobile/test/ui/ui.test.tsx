import { snapToBounds } from '@sdc/contracts';
import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { Keyboard } from 'react-native';
import { ConfirmationDialog, Dialog, matchesSearchQuery, Text, useTimeAgo } from '../../src/ui';
import { Slider } from '../../src/ui/gestures';
import { formatTimeAgo, formatTimeUntil } from '../../src/ui/formatting/relative-time';
import { addSteps, convertRatioToValue } from '../../src/ui/inputs/slider-math';
import { advanceTimers } from '../support/advance-timers';
import { fc } from '../support/fast-check';
import { renderWithServices } from '../support/render-with-services';
import { pressButton } from '../support/user-actions';

const boundsArbitrary = fc
  .record({
    min: fc.integer({ min: -50, max: 50 }),
    span: fc.integer({ min: 1, max: 200 }),
    step: fc.constantFrom(0.1, 0.5, 1, 4),
  })
  .map(({ min, span, step }) => ({ min, max: min + span, step }));

describe('slider', () => {
  it('returns to the same allowed value after one step up and one step down', () => {
    fc.assert(
      fc.property(boundsArbitrary, fc.integer({ min: 0, max: 100 }), (bounds, percentage) => {
        const value = convertRatioToValue(percentage / 100, bounds);
        fc.pre(value < bounds.max);
        const nextValue = addSteps(value, 1, bounds);
        expect(nextValue).toBeGreaterThan(value);
        expect(snapToBounds(nextValue, bounds)).toBe(nextValue);
        expect(addSteps(nextValue, -1, bounds)).toBe(value);
      }),
    );
  });

  it('rounds a continuous range to a readable value', () => {
    expect(convertRatioToValue(1 / 3, { min: 0, max: 1, step: 0 })).toBe(0.33);
  });

  it.each([
    { disabled: false, expectedCalls: [[50]] },
    { disabled: true, expectedCalls: [] },
  ])(
    'handles a screen reader increment with disabled=$disabled',
    async ({ disabled, expectedCalls }) => {
      const onValueChange = jest.fn();
      await renderWithServices(
        <Slider
          label="Brightness"
          value={40}
          bounds={{ min: 0, max: 100, step: 1 }}
          disabled={disabled}
          onValueChange={onValueChange}
        />,
      );
      fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
      });
      expect(onValueChange.mock.calls).toEqual(expectedCalls);
    },
  );
});

describe('relative time', () => {
  it.each([
    [-5 * millisecondsInMinute, 'just now'],
    [59 * millisecondsInMinute, '59 min ago'],
    [150 * millisecondsInMinute, '2 h ago'],
    [millisecondsInDay, '1 day ago'],
    [3 * millisecondsInDay, '3 days ago'],
  ])('formats an age of %i ms as "%s"', (ageMs, expectedText) => {
    expect(formatTimeAgo(0, ageMs)).toBe(expectedText);
  });

  it('rounds a remaining time to the nearest unit', () => {
    expect(formatTimeUntil(7 * millisecondsInDay, millisecondsInMinute)).toBe('in 7 days');
  });

  it('refreshes as time passes', async () => {
    function Age({ date }) {
      return <Text>{useTimeAgo(date)}</Text>;
    }
    await renderWithServices(<Age date={Date.now()} />);
    expect(screen.getByText('just now')).toBeOnTheScreen();
    await advanceTimers(2 * millisecondsInMinute);
    expect(screen.getByText('2 min ago')).toBeOnTheScreen();
  });
});

it('matches search words in any order, ignoring case and accents', () => {
  expect(matchesSearchQuery('Küche lamp', '  LAMP kuche')).toBe(true);
  expect(matchesSearchQuery('Küche lamp', 'kuche fan')).toBe(false);
});

it('keeps a confirmation open until its action succeeds', async () => {
  const onConfirm = jest.fn().mockRejectedValueOnce(new Error('Request failed: status=500'));
  const onClose = jest.fn();
  await renderWithServices(
    <ConfirmationDialog
      title="Remove?"
      message=""
      confirmLabel="Remove"
      onConfirm={onConfirm}
      onClose={onClose}
    />,
  );
  await pressButton('Remove');
  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();

  await pressButton('Remove');
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('closes the keyboard before the dialog when the backdrop is tapped', async () => {
  const onClose = jest.fn();
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
  await renderWithServices(<Dialog title="Rename" onClose={onClose} />);
  const backdrop = screen.getByTestId('dialog-backdrop');

  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  fireEvent(backdrop, 'responderRelease');
  expect(dismissSpy).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();

  fireEvent(backdrop, 'responderRelease');
  expect(onClose).toHaveBeenCalledTimes(1);
});
