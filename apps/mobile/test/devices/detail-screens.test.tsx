import {
  buildDevice,
  buildLightNode,
  buildNode,
  buildSharedFields,
  DEFAULT_NODE_ID,
} from '@sdc/dev/fakes/node-builders';
import { buildPowerParam } from '@sdc/dev/fakes/param-builders';
import { GUEST } from '@sdc/dev/fakes/sample-users';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getDeviceHref } from '../../src/features/device-links';
import { advanceTimers } from '../support/advance-timers';
import { renderApp } from '../support/render-with-services';
import { fillFields, pressButton, pressControl } from '../support/user-actions';

const NODE_URL = `/nodes/${DEFAULT_NODE_ID}`;
const LIGHT_URL = `${NODE_URL}/devices/Light`;
const UNAVAILABLE_MESSAGE = 'This device is no longer available';

describe('Device detail', () => {
  it('opens a device whatever its name contains', async () => {
    const names = ['A/B', 'Temp.1', '__proto__', '100%', '50%25', 'a?b#c&d+e', '(tabs)', '💡 Lamp'];
    await renderApp({ nodes: [buildNode({ devices: names.map((name) => buildDevice(name)) })] });
    for (const deviceName of names) {
      act(() => router.navigate(getDeviceHref({ nodeId: DEFAULT_NODE_ID, deviceName })));
      await advanceTimers(0);
      expect(screen.getByRole('heading', { name: deviceName })).toBeOnTheScreen();
    }
  });

  it.each(['', '.', '..', '...'])('opens a device named "%s"', async (deviceName) => {
    const devices = [buildDevice(deviceName, { displayName: 'Shed' })];
    await renderApp({ nodes: [buildNode({ devices })] });
    act(() => router.navigate(getDeviceHref({ nodeId: DEFAULT_NODE_ID, deviceName })));
    await advanceTimers(0);
    expect(screen.getByRole('heading', { name: 'Shed' })).toBeOnTheScreen();
  });

  it('offers both Off and On until the power has been reported', async () => {
    const devices = [buildDevice('Light', { params: [buildPowerParam(null)] })];
    const { writes } = await renderApp({ initialUrl: LIGHT_URL, nodes: [buildNode({ devices })] });
    expect(screen.queryByRole('switch', { name: 'Power' })).toBeNull();

    await pressButton('Turn off Power');
    await advanceTimers(1000);
    expect(writes.receivedWrites).toMatchObject([{ value: false }]);
    expect(screen.getByRole('switch', { name: 'Power' })).not.toBeChecked();
  });

  it('disables the controls at once when access becomes view-only', async () => {
    const nodes = [buildLightNode(buildSharedFields())];
    const { account } = await renderApp({ initialUrl: LIGHT_URL, nodes });
    expect(screen.getByRole('switch', { name: 'Power' })).toBeEnabled();
    expect(screen.queryByText('Name')).toBeNull();

    act(() => void account.updateNode(DEFAULT_NODE_ID, buildSharedFields({ accessLevel: 'view' })));
    expect(screen.getByText('You can view this device, but not control it.')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Power' })).toBeDisabled();
    expect(screen.getByRole('adjustable', { name: 'Brightness' })).toBeDisabled();
  });

  it('renames one device of a node without renaming the node', async () => {
    const nodes = [
      buildNode({ name: 'Hall', devices: [buildDevice('Light'), buildDevice('Fan')] }),
    ];
    const { account } = await renderApp({ initialUrl: LIGHT_URL, nodes });
    await pressButton(/Name/);
    await fillFields({ Name: '  Stair   light ' });
    await pressButton('Save');
    expect(account.getNode(DEFAULT_NODE_ID)).toMatchObject({
      name: 'Hall',
      devices: [{ displayName: 'Stair light' }, { displayName: 'Fan' }],
    });
  });

  it('closes with a message when new firmware drops the device', async () => {
    const { account, view } = await renderApp({ initialUrl: LIGHT_URL, nodes: [buildLightNode()] });
    act(() => void account.updateNode(DEFAULT_NODE_ID, { devices: [] }));
    await advanceTimers(0);
    expect(view.getPathname()).toBe('/');
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  it.each(['loading', 'partial', 'cached'])(
    'waits for a node that %s data lacks',
    async (dataStatus) => {
      const { services, view } = await renderApp({
        initialUrl: LIGHT_URL,
        nodes: [buildLightNode()],
      });
      act(() => services.nodeStore.state.setState({ dataStatus, nodesById: new Map() }));
      await advanceTimers(0);
      expect(view.getPathname()).toBe(LIGHT_URL);

      await act(() => services.nodeStore.refreshNodes());
      await advanceTimers(0);
      expect(screen.getByRole('switch', { name: 'Power' })).toBeOnTheScreen();
      expect(screen.queryByText(UNAVAILABLE_MESSAGE)).toBeNull();
    },
  );
});

describe('Node detail', () => {
  it('shows the fields, devices and attributes of the node', async () => {
    const attributes = [{ name: 'Serial number', value: 'A-42' }];
    await renderApp({ initialUrl: NODE_URL, nodes: [buildLightNode({ attributes })] });
    const expectedTexts = [
      DEFAULT_NODE_ID,
      'Lightbulb',
      '1.2.0',
      '2020-03-20',
      'Online',
      /^since /,
      'Owner',
      'A-42',
      'Sharing',
    ];
    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it.each([
    [' kitchen ', 'Kitchen'],
    ['HALL', 'HALL'],
    ['  ', null],
  ])('stores the typed room %j as %j', async (text, expectedRoom) => {
    const nodes = [
      buildLightNode({ room: 'Hall' }),
      buildLightNode({ id: 'spot', room: 'Kitchen' }),
    ];
    const { account } = await renderApp({ initialUrl: NODE_URL, nodes });
    await pressButton(/Room/);
    await fillFields({ 'Room (optional)': text });
    await pressButton('Save');
    expect(account.getNode(DEFAULT_NODE_ID).room).toBe(expectedRoom);
  });

  it("lists the maker's attributes, but not that of the protocol", async () => {
    const attributes = [
      { name: 'cmd-resp', value: '1' },
      { name: 'Serial number', value: 'A-17' },
    ];
    await renderApp({ initialUrl: NODE_URL, nodes: [buildLightNode({ attributes })] });
    expect(screen.getByText('A-17')).toBeOnTheScreen();
    expect(screen.queryByText('cmd-resp')).toBeNull();
  });

  it('refuses an empty name, and keeps a typed name when saving fails', async () => {
    const { account } = await renderApp({ initialUrl: NODE_URL, nodes: [buildLightNode()] });
    await pressButton(/Name/);
    await fillFields({ Name: ' ' });
    await pressButton('Save');
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();

    act(() => account.setServerReachable(false));
    await fillFields({ Name: 'Porch' });
    await pressButton('Save');
    expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Porch');
  });

  it('lets a secondary user set the offline alert and leave, but not manage the node', async () => {
    const nodes = [buildLightNode(buildSharedFields({ accessLevel: 'view' }))];
    const { account, gateway, view } = await renderApp({ initialUrl: NODE_URL, nodes });
    for (const text of [GUEST.email, 'View only', 'No end date']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    for (const text of ['Sharing', 'Name', 'Room', 'Change Wi-Fi', 'Remove node']) {
      expect(screen.queryByText(text)).toBeNull();
    }

    await pressControl('switch', /Offline alert/);
    expect(account.getNode(DEFAULT_NODE_ID).isOfflineAlertEnabled).toBe(true);

    jest.spyOn(gateway.api, 'removeShare').mockResolvedValue();
    await pressButton('Leave');
    fireEvent.press(screen.getAllByRole('button', { name: 'Leave' }).at(-1));
    await advanceTimers(0);
    expect(view.getPathname()).toBe('/');
    expect(screen.getByText('You left Light')).toBeOnTheScreen();
  });
});
