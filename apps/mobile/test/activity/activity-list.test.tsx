import { buildActivityEntry } from '@sdc/dev/fakes/feed-builders';
import { buildLightNode, DEFAULT_NODE_ID } from '@sdc/dev/fakes/node-builders';
import { OWNER } from '@sdc/dev/fakes/sample-users';
import { act, screen } from '@testing-library/react-native';
import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { ActivityScreen } from '../../src/features/activity';
import {
  groupEntriesByDay,
  listEntries,
  mergeEntries,
} from '../../src/features/activity/activity-pages';
import { advanceTimers } from '../support/advance-timers';
import { measureLists } from '../support/measure-lists';
import { renderWithServices } from '../support/render-with-services';
import { pressButton, pressControl } from '../support/user-actions';

function buildBrightnessEntry(value, fields) {
  const detail = { type: 'param.changed', deviceName: 'Light', param: 'Brightness', value };
  return buildActivityEntry({ detail, ...fields });
}

/** Renders the Activity tab on a service whose requests and live entries the test controls. */
async function renderActivity(nodes = [buildLightNode()]) {
  const requests = [];
  const activityService = {
    listActivity: (query) =>
      new Promise((resolve, reject) => requests.push({ query, resolve, reject })),
    subscribeToActivity: jest.fn(() => () => undefined),
  };
  const { account } = await renderWithServices(<ActivityScreen />, {
    nodes,
    overrideServices: () => ({ activityService }),
  });
  const [publishEntry] = activityService.subscribeToActivity.mock.lastCall;
  return { account, activityService, requests, publishEntry };
}

async function listShownValues() {
  await advanceTimers(500);
  await measureLists();
  return screen
    .queryAllByText(/^You set/)
    .map(({ props }) => props.children.split(' ').pop())
    .sort();
}

it('starts a new day at local midnight', () => {
  const midnightMs = startOfToday().getTime();
  const entries = [midnightMs, midnightMs - 1].map((timeMs) =>
    buildActivityEntry({ createdAt: new Date(timeMs).toISOString() }),
  );
  expect(groupEntriesByDay(entries, midnightMs)).toEqual([
    { title: 'Today', items: [entries[0]] },
    { title: 'Yesterday', items: [entries[1]] },
  ]);
});

it('lists an entry once and in order when its update arrives before its page', () => {
  const newEntry = buildBrightnessEntry(1, { createdAt: '2026-05-02T00:00:00Z' });
  const oldEntry = buildBrightnessEntry(2, { createdAt: '2026-05-01T00:00:00Z' });
  const pages = mergeEntries([{ entries: [newEntry], nextCursor: '1' }], [oldEntry]);
  expect(listEntries([...pages, { entries: [oldEntry], nextCursor: null }])).toEqual([
    newEntry,
    oldEntry,
  ]);
});

it('keeps entries that arrive while a page loads, and replaces a changed one', async () => {
  const { requests, publishEntry } = await renderActivity();
  publishEntry(buildBrightnessEntry(30, { id: 'drag' }));
  await advanceTimers(1000);
  requests[0].resolve({ entries: [buildBrightnessEntry(20)], nextCursor: '7' });
  expect(await listShownValues()).toEqual(['20%', '30%']);

  await pressButton('Show older activity');
  publishEntry(buildBrightnessEntry(40, { id: 'drag' }));
  await advanceTimers(1000);
  expect(requests.map(({ query }) => query.cursor)).toEqual([undefined, '7']);
  requests[1].resolve({ entries: [buildBrightnessEntry(10)], nextCursor: null });
  expect(await listShownValues()).toEqual(['10%', '20%', '40%']);
});

it('sends a filter to the server, and applies it to live entries', async () => {
  const { activityService, requests } = await renderActivity();
  await pressButton('Person, Anyone');
  await pressControl('radio', 'You');
  const { query, resolve } = requests.at(-1);
  expect(query.actorUserId).toBe(OWNER.id);
  resolve({ entries: [], nextCursor: null });

  const [publishEntry] = activityService.subscribeToActivity.mock.lastCall;
  publishEntry(buildBrightnessEntry(30));
  publishEntry(buildBrightnessEntry(40, { actor: null }));
  expect(await listShownValues()).toEqual(['30%']);
  expect(screen.queryByText(/40%/)).toBeNull();
});

it('renames the day when unchanged entries are reloaded after midnight', async () => {
  const { requests, publishEntry } = await renderActivity();
  const page = { entries: [buildBrightnessEntry(20)], nextCursor: null };
  requests[0].resolve(page);
  await listShownValues();

  jest.setSystemTime(startOfTomorrow());
  publishEntry(null);
  await advanceTimers(10);
  requests[1].resolve(page);
  await advanceTimers(10);
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

it('offers Retry after a failure, reloads after missed entries and drops a removed node', async () => {
  const { account, requests, publishEntry } = await renderActivity();
  requests[0].reject(new Error('Request failed'));
  await advanceTimers(10);
  await pressButton('Retry');
  requests[1].resolve({ entries: [], nextCursor: null });
  await advanceTimers(10);

  publishEntry(null);
  await advanceTimers(10);
  requests[2].resolve({ entries: [buildBrightnessEntry(20)], nextCursor: null });
  expect(await listShownValues()).toEqual(['20%']);

  act(() => account.removeNode(DEFAULT_NODE_ID));
  await advanceTimers(10);
  expect(screen.getByText('No activity yet')).toBeOnTheScreen();
});

it('gives the terms of a change of access to several nodes', async () => {
  const nodes = ['a', 'b', 'c'].map((id) => buildLightNode({ id }));
  const { requests } = await renderActivity(nodes);
  const terms = { accessLevel: 'view', accessExpiresAt: null };
  const detail = { type: 'share.updated', email: 'guest@example.com', terms };
  const entries = nodes.map(({ id }) => buildActivityEntry({ nodeId: id, detail }));
  requests[0].resolve({ entries, nextCursor: null });
  await listShownValues();
  expect(screen.getByRole('button', { name: /access to 3 nodes/ })).toHaveTextContent(/View only/);
});
