import { buildLightNode } from '@sdc/dev/fakes/node-builders';
import { MAX_BATCH_ROW_COUNT, ProvisioningError, TIMEOUTS_MS } from '@sdc/provisioning';
import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { NetworkChooser, useNetworkForm } from '../../src/features/provisioning';
import { advanceTimers } from '../support/advance-timers';
import { measureLists } from '../support/measure-lists';
import { renderWithServices } from '../support/render-with-services';
import { fillFields, pressButton, pressControl } from '../support/user-actions';
import {
  createScriptedPermission,
  FLOW_MS,
  joinHomeNetwork,
  overrideTransports,
  renderAddDevice,
  scanCode,
} from './render-add-device';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

function getLastNetwork(services) {
  return services.wifiCredentialStore.state.getState().lastNetwork;
}

describe('Wi-Fi form', () => {
  it('requires a password except for an open network, and keeps it over a rescan', async () => {
    const { services } = await renderAddDevice();
    await scanCode();
    await pressControl('radio', /^Home, Secured, signal 4/);
    await pressButton('Connect');
    expect(screen.getByText('Enter the Wi-Fi password')).toBeOnTheScreen();

    await fillFields({ 'Wi-Fi password': 'home-secret' });
    await pressButton('Rescan');
    expect(screen.getByLabelText('Wi-Fi password')).toHaveDisplayValue('home-secret');

    await pressControl('radio', /^Cafe, Open, signal 1/);
    expect(screen.queryByLabelText('Wi-Fi password')).toBeNull();
    await pressButton('Connect');
    expect(getLastNetwork(services)).toMatchObject({
      ssid: 'Cafe',
      password: '',
      isRemembered: false,
    });
  });

  it('counts a typed SSID in bytes, points out a trailing space and remembers on request', async () => {
    const { services } = await renderAddDevice();
    await scanCode();
    await pressControl('radio', 'Join other network');
    await fillFields({ 'Network name': 'é'.repeat(17) });
    await pressButton('Connect');
    expect(screen.getByText('This network name is too long')).toBeOnTheScreen();

    await fillFields({ 'Network name': 'Home ' });
    expect(screen.getByText(/ends with a space/)).toBeOnTheScreen();
    await pressControl('checkbox', /Remember on this phone/);
    await pressButton('Connect');
    expect(getLastNetwork(services)).toMatchObject({ ssid: 'Home ', isRemembered: true });
  });

  it('keeps Rescan and Join other network for an empty scan', async () => {
    const prompt = { networks: [], canScan: true, isRescanning: false, errorCode: null };
    function EmptyChooser() {
      return <NetworkChooser form={useNetworkForm(prompt)} prompt={prompt} deviceName="PROV_1" />;
    }
    await renderWithServices(<EmptyChooser />);
    expect(screen.getByText(/router has 2.4 GHz switched on/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Rescan' })).toBeEnabled();
    expect(screen.getByRole('radio', { name: 'Join other network' })).toBeEnabled();
  });
});

describe('single device', () => {
  it('keeps a pasted text that is no provisioning code', async () => {
    await renderAddDevice();
    await pressButton('Paste a code');
    await fillFields({ 'QR code text': 'abcd1234' });
    await pressButton('Continue');
    expect(screen.getByText('Not a device provisioning code')).toBeOnTheScreen();
    expect(screen.getByLabelText('QR code text')).toHaveDisplayValue('abcd1234');
  });

  it('tracks each step and opens Device detail', async () => {
    const { view, trackedEvents } = await renderAddDevice();
    await scanCode();
    expect(view.getPathnameWithParams()).toBe('/add-device/setup');
    await joinHomeNetwork();
    await pressButton('Open device');

    expect(view.getPathname()).toBe('/nodes/node-PROV_1a2b3c/devices/Light');
    expect(trackedEvents.map(({ step }) => step).join(' ')).toBe(
      'connecting secured scanning sending applying associating confirming done',
    );
  });

  it("saves the name when the system's Back leaves Success", async () => {
    const { account } = await renderAddDevice();
    await scanCode();
    await joinHomeNetwork();
    await fillFields({ 'Name (optional)': 'Porch' });
    act(() => router.back());
    await advanceTimers(0);
    expect(account.getNode('node-PROV_1a2b3c').devices).toMatchObject([{ displayName: 'Porch' }]);
  });

  it('keeps a node that stays offline, and opens Node detail while it has no devices', async () => {
    const { view, services, account } = await renderAddDevice();
    const node = buildLightNode({ id: 'node-PROV_1a2b3c', online: false, devices: [] });
    act(() => account.addNode(node));
    services.provisioningBackend.getAssociation = async () => ({ status: 'confirmed' });
    await scanCode();
    await joinHomeNetwork();
    await advanceTimers(TIMEOUTS_MS.onlineConfirmation);
    expect(screen.getByText('Device added; waiting for it to come online')).toBeOnTheScreen();

    await pressButton('Open device');
    expect(view.getPathname()).toBe(`/nodes/${node.id}`);
  });

  it.each([
    ['Bluetooth', 'b', true],
    ['a hotspot', 's', false],
  ])('waits for the server after %s', async (_transport, transportCode, hasBanner) => {
    const { account } = await renderAddDevice();
    await scanCode(`NP:PROV_1a2b3c|abcd1234|${transportCode}`);
    act(() => account.setServerReachable(false));
    await joinHomeNetwork();
    expect(screen.getByRole('listitem', { name: /Associating/ })).toHaveTextContent(/In progress/);
    expect(screen.queryByText('No connection') !== null).toBe(hasBanner);

    act(() => account.setServerReachable(true));
    await advanceTimers(FLOW_MS);
    expect(screen.getByText('Success')).toBeOnTheScreen();
  });

  it.each([
    ['Back', () => pressButton('Back')],
    ['sign-out', (services) => act(() => services.authService.signOut())],
  ])('disconnects on %s', async (_title, leaveScreen) => {
    const { services } = await renderAddDevice();
    const openSession = jest.spyOn(services.deviceConnector, 'openSession');
    await scanCode();
    const closeSession = jest.spyOn(await openSession.mock.results[0].value, 'close');
    await leaveScreen(services);
    await advanceTimers(0);
    expect(closeSession).toHaveBeenCalledTimes(1);
    expect(openSession).toHaveBeenCalledTimes(1);
  });
});

describe('Add several', () => {
  async function importList(text) {
    await fillFields({ 'Device list': text });
    await pressButton('Add to queue');
  }

  async function renderImportDialog(overrideServices) {
    const result = await renderAddDevice(overrideServices, '/add-device/several');
    await pressButton('Continue');
    await pressButton('Import a list');
    return result;
  }

  it('continues the numbers of an earlier batch', async () => {
    const { account, services } = await renderAddDevice(undefined, '/add-device/several');
    services.deviceConnector.requiresUserGesture = () => true;
    act(() => account.addNode(buildLightNode({ name: 'Lamp 3' })));
    await fillFields({ 'Name pattern (optional)': 'Lamp' });
    await advanceTimers(FLOW_MS);
    expect(screen.getByText('Names: Lamp 4, Lamp 5, …')).toBeOnTheScreen();
    await pressButton('Continue');
    await scanCode();
    await measureLists();
    expect(screen.getByText('Lamp 4')).toBeOnTheScreen();
  });

  it('states the row limit, and names bad lines while it queues the others', async () => {
    await renderImportDialog();
    await importList('NP:PROV_1|a|b\n'.repeat(MAX_BATCH_ROW_COUNT + 1));
    expect(screen.getByText(/more than 500 rows/)).toBeOnTheScreen();

    await importList('NP:PROV_1|a|b\nbroken\nNP:PROV_1|a|b\n{}');
    expect(screen.getByText('1 device joined the queue. 1 was already in it.')).toBeOnTheScreen();
    expect(screen.getByText('Lines 2, 4: not a device provisioning code')).toBeOnTheScreen();
  });

  it('ignores repeated reads, and adds a second board of the same name on request', async () => {
    const { services } = await renderAddDevice(undefined, '/add-device/several');
    services.deviceConnector.requiresUserGesture = () => true;
    await pressButton('Continue');
    await scanCode();
    await scanCode();
    expect(screen.getByText('0 of 1 added')).toBeOnTheScreen();
    expect(screen.queryByText('Add another with this name')).toBeNull();

    await advanceTimers(FLOW_MS);
    await scanCode();
    await pressButton('Add another with this name');
    expect(screen.getByText('0 of 2 added')).toBeOnTheScreen();

    await pressButton('Connect next');
    await advanceTimers(FLOW_MS);
    expect(screen.getByText('Choose a network')).toBeOnTheScreen();
  });

  it('shows a refused code for correction, and asks before it discards the failed row', async () => {
    const { services } = await renderImportDialog();
    const refusal = new ProvisioningError('handshake_failed', 'Refused');
    jest.spyOn(services.deviceConnector, 'openSession').mockRejectedValue(refusal);
    await importList('name,pop\nPROV_1,123456');
    await advanceTimers(FLOW_MS);
    await pressButton('Close');
    expect(screen.getByText(/1 device isn't finished/)).toBeOnTheScreen();

    await pressButton('Keep going');
    await measureLists();
    await pressButton('Details of PROV_1');
    expect(screen.getByLabelText('Proof-of-possession code')).toHaveDisplayValue('123456');
  });

  it('says how to continue if the server is unreachable after a hotspot', async () => {
    const { account } = await renderImportDialog();
    await importList('NP:PROV_1|a|s');
    await advanceTimers(FLOW_MS);
    act(() => account.setServerReachable(false));
    await joinHomeNetwork();
    expect(screen.getByText(/switch back to your own Wi-Fi/)).toBeOnTheScreen();
  });

  it('requests a new wake lock when the app becomes visible again', async () => {
    AppState.addEventListener.mockClear();
    await renderImportDialog();
    const [initialTag] = useKeepAwake.mock.lastCall;
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    expect(useKeepAwake.mock.lastCall[0]).not.toBe(initialTag);
  });

  it('starts the first device only after the permission prompt is answered', async () => {
    const ble = createScriptedPermission('undetermined');
    let answerPrompt;
    ble.requestAccess.mockReturnValue(new Promise((resolve) => (answerPrompt = resolve)));
    const { trackedEvents } = await renderImportDialog(overrideTransports({ ble }));
    await importList('NP:PROV_1|a|b');
    expect(trackedEvents).toEqual([]);

    answerPrompt('available');
    await advanceTimers(FLOW_MS);
    expect(screen.getByText('Found by PROV_1')).toBeOnTheScreen();
  });
});
