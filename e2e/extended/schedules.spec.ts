import { millisecondsInDay } from 'date-fns/constants';
import { openDevice } from '../support/device-steps';
import { expect, signInUser, test } from '../support/fixtures';
import { getButton, pressButton } from '../support/page-steps';
import { auditScreen } from '../support/screen-audit';

const NEXT_YEAR = new Date().getFullYear() + 1;

function listSchedules(board) {
  return JSON.parse(board.getParamValue('Schedule', 'Schedules'));
}

function writeSchedules(board, ...operations) {
  board.node.applyWrite(JSON.stringify({ Schedule: { Schedules: operations } }));
}

async function openSchedules({ page, user, addNode }, boardOptions = {}) {
  const [{ board }] = await Promise.all([
    addNode(user, { model: 'light', ...boardOptions }),
    signInUser(page, user),
  ]);
  board.node.applyWrite('{"Time":{"TZ":"Europe/Berlin"}}');
  await openDevice(page, 'Light');
  await pressButton(page, 'Schedules');
  return board;
}

async function saveChristmasEve(page) {
  await pressButton(page, 'New schedule');
  await page.getByRole('textbox', { name: 'Name' }).fill('Tree');
  await page.getByRole('radio', { name: 'On a date' }).click();
  await page.getByLabel('Date', { exact: true }).fill(`${NEXT_YEAR}-12-24`);
  await page.getByRole('switch', { name: 'Power' }).click();
  await pressButton(page, 'Save');
}

test('a distant date runs once, on its day', async ({ page, user, addNode }) => {
  const board = await openSchedules({ page, user, addNode });
  await saveChristmasEve(page);
  await expect(page.getByText('Schedule saved')).toBeVisible();

  board.setInternetAccess(false);
  function getPowerAfter(durationMs) {
    board.node.applyWrite('{"Light":{"Power":true}}');
    board.clock.advanceTime(durationMs);
    return board.getParamValue('Light', 'Power');
  }
  const remainingMs = Date.parse(`${NEXT_YEAR}-12-24T06:59+01:00`) - board.clock.getTime();
  const durations = [remainingMs, 120_000, 400 * millisecondsInDay];
  expect(durations.map(getPowerAfter)).toEqual([true, false, true]);
});

test('a date does not stay on firmware that ignores validity', async ({ page, user, addNode }) => {
  const board = await openSchedules(
    { page, user, addNode },
    { firmware: { hasScheduleValidity: false } },
  );
  await saveChristmasEve(page);
  await expect(page.getByText('would run a date on the wrong days')).toBeVisible();
  expect(listSchedules(board)).toEqual([]);
});

test('stored faults and conflicts are shown and resolved', async ({ page, user, addNode }) => {
  const board = await openSchedules({ page, user, addNode });
  const addition = { operation: 'add', action: { Light: { Power: false } } };
  board.clock.isSynchronized = false;
  writeSchedules(
    board,
    { ...addition, id: 'a', name: 'Tree', triggers: [{ m: 420, dd: 24, mm: 2048, r: 1 }] },
    { ...addition, id: 'b', name: 'Sleep', triggers: [{ rsec: 3600 }] },
  );
  await auditScreen(page, 'schedule-faults', 'No schedule runs until');
  board.clock.isSynchronized = true;
  board.clock.advanceTime(10_000);
  await pressButton(page, 'Check again');
  await expect(getButton(page, 'Check again')).toBeHidden();
  await pressButton(page, /^Run only on/);
  await expect(getButton(page, /^Run only on/)).toBeHidden();

  const { triggers } = listSchedules(board)[1];
  await page.getByRole('button', { name: 'Sleep' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Nap');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Nap' }).click();
  expect(listSchedules(board)[1]).toMatchObject({ name: 'Nap', enabled: true, triggers });

  await page.getByRole('textbox', { name: 'Name' }).fill('Siesta');
  writeSchedules(
    board,
    { id: 'b', operation: 'disable' },
    { id: 'b', operation: 'edit', name: 'Bedtime' },
  );
  await auditScreen(page, 'schedule-conflict', 'changed elsewhere');
  await pressButton(page, 'Use this');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Bedtime');
  await page.getByText('Off goes with no other setting').scrollIntoViewIfNeeded();
  await auditScreen(page, 'schedule-paused', 'Off goes with no other setting');
});
