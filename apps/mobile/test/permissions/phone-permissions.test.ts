import NetInfo from '@react-native-community/netinfo';
import { Camera } from 'expo-camera';
import { hasServicesEnabledAsync } from 'expo-location';
import { AppState, Linking, Platform } from 'react-native';
import BleManager from 'react-native-ble-manager';
import { checkLocationAccuracy, checkMultiple, requestMultiple } from 'react-native-permissions';

import { createCameraPermission } from '../../src/services/permissions/camera-permission';
import { createTransportPermissions } from '../../src/services/permissions/transport-permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-ble-manager', () => ({
  start: jest.fn(),
  checkState: jest.fn(),
  onDidUpdateState: jest.fn(),
}));
jest.mock('expo-location', () => ({ hasServicesEnabledAsync: jest.fn() }));

const LOCATION = ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'];

function createPermissions(platform, apiLevel = 34) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return createTransportPermissions();
}

function setResults({ check, request = check }) {
  const createHandler = (result) => async (names) =>
    Object.fromEntries(names.map((name) => [name, result]));
  checkMultiple.mockImplementation(createHandler(check));
  requestMultiple.mockImplementation(createHandler(request));
}

beforeEach(() => {
  jest.clearAllMocks();
  setResults({ check: 'granted' });
  BleManager.start.mockResolvedValue(undefined);
  BleManager.checkState.mockResolvedValue('on');
  BleManager.onDidUpdateState.mockReturnValue({ remove: jest.fn() });
  hasServicesEnabledAsync.mockResolvedValue(true);
  NetInfo.fetch.mockResolvedValue({ isWifiEnabled: true });
});

it.each([
  ['ble', 'android', 30, LOCATION],
  ['ble', 'android', 31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ['ble', 'ios', 18, ['BLUETOOTH']],
  ['softap', 'android', 32, LOCATION],
  ['softap', 'android', 33, [...LOCATION, 'NEARBY_WIFI_DEVICES']],
  ['softap', 'ios', 18, ['LOCATION_WHEN_IN_USE']],
])('for %s on %s %d, requests %j', async (transport, platform, version, expectedNames) => {
  expect(await createPermissions(platform, version)[transport].requestAccess()).toBe('available');
  expect(requestMultiple.mock.calls.flat(2)).toEqual(
    expectedNames.map((name) => `${platform}.permission.${name}`),
  );
});

it('reads the status without a prompt and without starting the Bluetooth manager', async () => {
  setResults({ check: 'denied' });
  expect(await createPermissions('ios').ble.getStatus()).toBe('undetermined');
  expect(requestMultiple).not.toHaveBeenCalled();
  expect(BleManager.start).not.toHaveBeenCalled();
});

it.each(['denied', 'blocked'])('on Android, reports %s until access is granted', async (result) => {
  const { ble } = createPermissions('android');
  setResults({ check: 'denied', request: result });
  expect(await ble.requestAccess()).toBe(result);
  expect(await ble.getStatus()).toBe(result);
  setResults({ check: 'granted' });
  expect(await ble.getStatus()).toBe('available');
});

it('on Android, allows another request after a visit to the settings', async () => {
  const { ble } = createPermissions('android');
  setResults({ check: 'denied', request: 'blocked' });
  await ble.openSettings(await ble.requestAccess());
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(await ble.getStatus()).toBe('undetermined');
});

it('on Android, treats approximate location as a refusal and asks for nothing more', async () => {
  const results = {
    'android.permission.ACCESS_FINE_LOCATION': 'denied',
    'android.permission.ACCESS_COARSE_LOCATION': 'granted',
  };
  checkMultiple.mockResolvedValue(results);
  requestMultiple.mockResolvedValue(results);
  expect(await createPermissions('android').softap.requestAccess()).toBe('denied');
  expect(requestMultiple).toHaveBeenCalledTimes(1);
});

it('on iOS, reports Bluetooth as off although the request answers "unavailable"', async () => {
  setResults({ check: 'granted', request: 'unavailable' });
  BleManager.checkState.mockResolvedValue('off');
  const { ble, softap } = createPermissions('ios');
  expect(await ble.requestAccess()).toBe('bluetoothOff');
  expect(await softap.getStatus()).toBe('available');
});

it('on iOS, requires the precise location for a hotspot', async () => {
  checkLocationAccuracy.mockResolvedValueOnce('reduced');
  expect(await createPermissions('ios').softap.requestAccess()).toBe('preciseLocationOff');
});

it('on iOS, tells the location switch from a blocked permission', async () => {
  const { softap } = createPermissions('ios');
  setResults({ check: 'blocked' });
  expect(await softap.getStatus()).toBe('blocked');
  hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await softap.getStatus()).toBe('locationOff');
});

it.each([
  [30, 'locationOff'],
  [31, 'available'],
])('with location off on API level %d, Bluetooth is %s', async (apiLevel, expectedStatus) => {
  hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await createPermissions('android', apiLevel).ble.getStatus()).toBe(expectedStatus);
});

it('reports a missing Bluetooth adapter and a Wi-Fi switch that is off', async () => {
  BleManager.start.mockRejectedValue('No bluetooth support');
  NetInfo.fetch.mockResolvedValue({ isWifiEnabled: false });
  const { ble, softap } = createPermissions('android');
  expect(await ble.getStatus()).toBe('unsupported');
  expect(await softap.getStatus()).toBe('wifiOff');
});

it.each([
  ['bluetoothOff', 'BLUETOOTH_SETTINGS'],
  ['locationOff', 'LOCATION_SOURCE_SETTINGS'],
  ['wifiOff', 'WIFI_SETTINGS'],
])('for %s, opens %s on Android and the app settings on iOS', async (status, expectedAction) => {
  await createPermissions('android').ble.openSettings(status);
  await createPermissions('ios').ble.openSettings(status);
  expect(Linking.sendIntent.mock.calls).toEqual([[`android.settings.${expectedAction}`]]);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('notifies once per Bluetooth state and on return to the app', () => {
  const listener = jest.fn();
  const unsubscribe = createPermissions('ios').ble.subscribeToChanges(listener);
  const [emitBluetoothState] = BleManager.onDidUpdateState.mock.lastCall;
  for (const state of ['off', 'off', 'on', 'on']) emitBluetoothState({ state });
  expect(listener).toHaveBeenCalledTimes(2);

  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  for (const state of ['background', 'active']) {
    AppState.currentState = state;
    emitAppState(state);
  }
  expect(listener).toHaveBeenCalledTimes(3);

  unsubscribe();
  expect(BleManager.onDidUpdateState.mock.results[0].value.remove).toHaveBeenCalled();
  expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
});

it.each([
  ['granted', true, 'available'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('maps camera status=%s, canAskAgain=%s to %s', async (status, canAskAgain, expectedStatus) => {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue({ status, canAskAgain });
  expect(await createCameraPermission().getStatus()).toBe(expectedStatus);
});
