import { PARAM_TYPES } from '@sdc/contracts';
import {
  buildDevice,
  buildLightNode,
  buildNode,
  buildSharedFields,
} from '@sdc/dev/fakes/node-builders';
import { buildParam, buildReadOnlyParam } from '@sdc/dev/fakes/param-builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, RefreshControl } from 'react-native';
import DevicesRoute from '../../src/app/(app)/(tabs)/index';
import * as gridLayoutModule from '../../src/features/devices/list/grid-layout';
import * as gridRowModule from '../../src/features/devices/list/grid-row-view';
import * as tileModule from '../../src/features/devices/tiles/tile';
import { advanceTimers } from '../support/advance-timers';
import { measureLists } from '../support/measure-lists';
import { renderWithServices } from '../support/render-with-services';
import { fillFields, pressButton, pressControl } from '../support/user-actions';

async function renderDevices(nodes, { width = 390, fontScale = 1, ...options } = {}) {
  Dimensions.set({ window: { width, height: 844, scale: 1, fontScale } });
  const fakes = await renderWithServices(<DevicesRoute />, { nodes, ...options });
  await measureLists();
  return fakes;
}

afterEach(() => jest.restoreAllMocks());

it('re-renders only the tile of the reported device among 1,000', async () => {
  const tileSpy = jest.spyOn(tileModule, 'Tile');
  const rowSpy = jest.spyOn(gridRowModule, 'GridRowView');
  const layoutSpy = jest.spyOn(gridLayoutModule, 'buildHomeRows');
  const nodes = Array.from({ length: 500 }, (_, index) =>
    buildNode({
      id: `node-${index}`,
      devices: [buildDevice(`Left ${index}`), buildDevice(`Right ${index}`)],
    }),
  );
  const { account } = await renderDevices(nodes);
  expect(screen.getAllByRole('switch').length).toBeLessThan(100);
  for (const spy of [tileSpy, rowSpy, layoutSpy]) {
    expect(spy).toHaveBeenCalled();
    spy.mockClear();
  }

  act(() => account.reportValues('node-0', { 'Right 0': { Power: true } }));
  await advanceTimers(1000);
  expect(screen.getByText('1 of 1000 on')).toBeOnTheScreen();
  expect(tileSpy.mock.calls.map(([{ name }]) => name)).toEqual(['Right 0']);
  expect(rowSpy).not.toHaveBeenCalled();
  expect(layoutSpy).not.toHaveBeenCalled();
});

it.each([
  [{ width: 320 }, 2],
  [{ width: 390, fontScale: 1.3 }, 2],
  [{ width: 390, fontScale: 2 }, 1],
  [{ width: 800 }, 3],
  [{ width: 1280 }, 4],
  [{ width: 1280, initialUrl: '/?nodeId=node-1&deviceName=Light' }, 4],
])('lays out %j in %i columns', async (options, expectedColumnCount) => {
  const layoutSpy = jest.spyOn(gridLayoutModule, 'buildHomeRows');
  await renderDevices([buildLightNode()], options);
  expect(layoutSpy.mock.lastCall[1].columnCount).toBe(expectedColumnCount);
});

it('switches a device from its tile, and names a slow write', async () => {
  const { writes } = await renderDevices([buildLightNode({ brightness: 72 })]);
  writes.suspendAcknowledgements();
  await pressControl('switch', 'Light');
  expect(screen.getByText('On · 72%')).toBeOnTheScreen();
  await advanceTimers(400);
  expect(screen.getByText('Turning on…')).toBeOnTheScreen();
});

it.each([
  [
    'a number',
    buildReadOnlyParam('Temperature', { type: PARAM_TYPES.temperature, value: 21.537 }),
    /21\.5\s°C/,
  ],
  ['a read-only bool', buildReadOnlyParam('Open', { dataType: 'bool', value: true }), /OpenYes/],
  ['unreported', buildReadOnlyParam('Air', { value: null }), /AirUnknown/],
  ['an unreported toggle', buildParam('Power', { value: null }), /PowerUnknown/],
  ['hidden', buildParam('Secret', { uiType: 'hidden' }), /ShedOnline$/],
  ['a trigger', buildParam('Ring', { uiType: 'trigger' }), /ShedOnline$/],
  ['write-only', buildParam('Unlock', { properties: ['write'] }), /ShedOnline$/],
])('shows no switch if the primary param is %s', async (_description, param, expectedText) => {
  await renderDevices([buildNode({ devices: [buildDevice('Shed', { params: [param] })] })]);
  expect(screen.getByLabelText('Shed')).toHaveTextContent(expectedText);
  expect(screen.queryByRole('switch')).toBeNull();
});

it('opens Node detail from the card of a node without devices', async () => {
  const { view } = await renderDevices([buildNode({ name: 'New board' })]);
  await pressButton(/No devices reported/);
  expect(view.getPathname()).toBe('/nodes/node-1');
});

it('does not claim to have seen a node whose set-up is unfinished', async () => {
  await renderDevices([buildLightNode({ online: false, isSetupUnfinished: true, devices: [] })]);
  expect(screen.getByText('Set-up not finished')).toBeOnTheScreen();
  expect(screen.queryByText(/Last seen/)).toBeNull();
});

it('tags a shared device, and disables its switch for a view-only user', async () => {
  await renderDevices([buildLightNode(buildSharedFields({ accessLevel: 'view' }))]);
  expect(screen.getByText('Shared')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeDisabled();
});

it('shows all devices again when the selected room ceases to exist', async () => {
  const { account } = await renderDevices([
    buildLightNode({ id: 'lamp', name: 'Lamp', room: 'Bedroom' }),
    buildLightNode({ id: 'spot', name: 'Spot', room: 'Kitchen' }),
  ]);
  await pressControl('radio', 'Kitchen');
  expect(screen.queryByText('Lamp')).toBeNull();

  act(() => account.removeNode('spot'));
  await measureLists();
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  expect(screen.getByText('Lamp')).toBeOnTheScreen();
});

it('offers to clear a search without results', async () => {
  await renderDevices([buildLightNode()]);
  await pressButton('Search devices');
  await fillFields({ 'Search devices': 'kettle' });
  await pressButton('Show all devices');
  await measureLists();
  expect(screen.getByRole('switch', { name: 'Light' })).toBeOnTheScreen();
});

it('requests a snapshot on pull to refresh', async () => {
  const refreshNodes = jest.fn(() => Promise.resolve());
  await renderDevices([buildLightNode()], {
    overrideServices: ({ nodeStore }) => ({ nodeStore: { ...nodeStore, refreshNodes } }),
  });
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTimers(0);
  expect(refreshNodes).toHaveBeenCalledTimes(1);
});

it('shows a skeleton, then an error, and the empty state only after a snapshot', async () => {
  const { state } = (await renderDevices([])).services.nodeStore;
  act(() => state.setState({ dataStatus: 'loading' }));
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  act(() => state.setState({ isServerReachable: false }));
  expect(screen.getByText("Can't load your devices")).toBeOnTheScreen();
  expect(screen.queryByText('No devices yet')).toBeNull();

  await pressButton('Retry');
  expect(screen.getByText('No devices yet')).toBeOnTheScreen();
});
