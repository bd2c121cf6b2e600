import NetInfo from '@react-native-community/netinfo';

import { androidDriver } from '../../src/services/device-connector/phone/android-driver';
import { iosDriver } from '../../src/services/device-connector/phone/ios-driver';
import { createPhoneConnector } from '../../src/services/device-connector/phone/phone-connector';
import { getErrorCode } from './get-error-code';
import { createPendingPromise, createScriptedModule, VERSION_INFO } from './scripted-module';

const TARGET = { name: 'PROV_1a2b3c', transport: 'ble', pop: 'abcd1234' };
const REQUEST = Uint8Array.from({ length: 256 }, (_, index) => index);

function createFixture(platform, board) {
  const { nativeModule, state } = createScriptedModule(platform, board);
  const connector = createPhoneConnector(
    nativeModule,
    platform === 'android' ? androidDriver : iosDriver,
  );
  const controller = new AbortController();
  return {
    nativeModule,
    state,
    connector,
    controller,
    searchDevices: (prefix) => connector.searchDevices(prefix, controller.signal),
    openSession: (overrides, signal = controller.signal) =>
      connector.openSession({ ...TARGET, ...overrides }, signal),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['android', 'ios'])('on %s', (platform) => {
  it('matches a prefix in any letter case', async () => {
    const { searchDevices } = createFixture(platform, {
      advertisedNames: ['Prov_b', 'TV', 'PROV_a'],
    });
    expect(await searchDevices(' prov_')).toEqual([{ name: 'PROV_a' }, { name: 'Prov_b' }]);
  });

  it('returns an empty list when the scan finds nothing', async () => {
    expect(await createFixture(platform, { advertisedNames: [] }).searchDevices('')).toEqual([]);
  });

  it('reports the capabilities of stock firmware and carries every byte value', async () => {
    const session = await createFixture(platform).openSession();
    expect(session.capabilities).toMatchObject({
      securityVersion: 2,
      requiresClaim: true,
      associationMethod: 'challenge',
    });
    expect(await session.sendRequest('ch_resp', REQUEST)).toEqual(REQUEST);
  });

  it.each([
    ['security1', 'abcd1234', 1],
    ['noPop', 'from-the-qr-code', 1],
    ['noPop', null, 1],
    ['security0', null, 0],
    ['legacySecurity0', 'abcd1234', 0],
  ])('opens a session with %s firmware and pop=%s', async (firmware, pop, expectedVersion) => {
    const { openSession } = createFixture(platform, { versionInfo: VERSION_INFO[firmware] });
    const session = await openSession({ pop });
    expect(session.capabilities.securityVersion).toBe(expectedVersion);
    expect(await session.sendRequest('prov-config', REQUEST)).toEqual(REQUEST);
  });

  it.each([
    ['pop_required', { pop: null }],
    ['handshake_failed', { pop: 'wrong' }],
    ['device_not_found', { name: 'PROV_ffffff' }],
    ['device_not_found', { name: 'PROV_1a' }],
  ])('rejects with %s for %j and disconnects', async (expectedCode, target) => {
    const { openSession, state, nativeModule } = createFixture(platform);
    expect(await getErrorCode(openSession(target))).toBe(expectedCode);
    expect(state.isConnected).toBe(false);
    expect(nativeModule.createESPDevice).toHaveBeenCalledTimes(1);
  });

  it('reports a failed handshake when the board answers a wrong PoP by closing the link', async () => {
    const { openSession } = createFixture(platform, { closesLinkOnError: true });
    expect(await getErrorCode(openSession({ pop: 'wrong' }), 11_000)).toBe('handshake_failed');
  });

  it('passes no null argument to the native module', async () => {
    const { openSession, nativeModule } = createFixture(platform, {
      versionInfo: VERSION_INFO.noPop,
    });
    await openSession({ transport: 'softap', pop: null });
    expect(nativeModule.createESPDevice).toHaveBeenCalledWith(
      TARGET.name,
      'softap',
      2,
      '',
      '',
      'wifiprov',
    );
  });

  it.each([
    ['createESPDevice', 'bluetooth_off', 10_000],
    ['connect', 'connection_timeout', 20_000],
    ['getVersionInfo', 'connection_lost', 10_000],
  ])('times out a pending %s with %s, and can retry', async (method, expectedCode, timeoutMs) => {
    const { openSession, nativeModule } = createFixture(platform);
    nativeModule[method].mockImplementationOnce(createPendingPromise);
    expect(await getErrorCode(openSession(), timeoutMs)).toBe(expectedCode);
    expect(nativeModule.disconnect).toHaveBeenCalledTimes(1);
    expect(await getErrorCode(openSession(), 1000)).toBe('resolved');
    expect(jest.getTimerCount()).toBe(0);
  });

  it.each([
    ['prov-config', 10_000],
    ['prov-scan', 30_000],
    ['rmaker_claim', 30_000],
  ])('disconnects when %s has no response after %d ms', async (endpoint, timeoutMs) => {
    const { openSession, nativeModule, state } = createFixture(platform);
    const session = await openSession();
    nativeModule.sendData.mockImplementationOnce(createPendingPromise);
    const response = session.sendRequest(endpoint, REQUEST);
    expect(await getErrorCode(response, timeoutMs - 1)).toBe('pending');
    expect(await getErrorCode(response, 1)).toBe('connection_lost');
    expect(state.isConnected).toBe(false);
  });

  it('leaves 60 s for the prompt to join a hotspot', async () => {
    const { openSession, nativeModule } = createFixture(platform);
    nativeModule.connect.mockImplementationOnce(createPendingPromise);
    const attempt = openSession({ transport: 'softap' });
    expect(await getErrorCode(attempt, 59_000)).toBe('pending');
    expect(await getErrorCode(attempt, 1000)).toBe('connection_timeout');
  });

  it('ignores a result that arrives after its attempt was aborted', async () => {
    const { openSession, nativeModule, controller } = createFixture(platform);
    let resolveScan;
    nativeModule.createESPDevice.mockReturnValueOnce(
      new Promise((resolve) => (resolveScan = resolve)),
    );
    const abortedAttempt = openSession();
    controller.abort();
    expect(await getErrorCode(abortedAttempt)).toBe('connection_lost');
    expect(nativeModule.stopESPDevicesSearch).toHaveBeenCalledTimes(1);

    const session = await openSession({}, new AbortController().signal);
    resolveScan({ name: TARGET.name });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(nativeModule.connect).toHaveBeenCalledTimes(1);
    expect(await session.sendRequest('prov-config', REQUEST)).toEqual(REQUEST);
  });

  it('keeps a session open when its predecessor is closed or its signal aborts', async () => {
    const { openSession, controller } = createFixture(platform);
    const previousSession = await openSession();
    const session = await openSession();
    await previousSession.close();
    controller.abort();
    expect(await getErrorCode(previousSession.sendRequest('prov-config', REQUEST))).toBe(
      'connection_lost',
    );
    expect(await session.sendRequest('prov-config', REQUEST)).toEqual(REQUEST);
  });

  it('makes no native call with a signal that is already aborted', async () => {
    const { searchDevices, nativeModule, controller } = createFixture(platform);
    controller.abort();
    expect(await getErrorCode(searchDevices(''))).toBe('connection_lost');
    Object.values(nativeModule).forEach((method) => expect(method).not.toHaveBeenCalled());
  });
});

it.each([
  ['android', 'ble', 'createESPDevice', 'Scan could not be started.', 'bluetooth_off'],
  [
    'android',
    'ble',
    'createESPDevice',
    'Missing one of the following permissions: ACCESS_FINE_LOCATION',
    'permission_denied',
  ],
  ['android', 'ble', 'connect', 'Device connection failed.', 'connection_lost'],
  ['android', 'softap', 'connect', 'Device connection failed.', 'hotspot_join_failed'],
  ['android', 'softap', 'sendData', 'Error ! Connection Lost', 'handshake_failed'],
  ['ios', 'ble', 'connect', 'Failed to connect with BLE device', 'connection_lost'],
  ['ios', 'softap', 'connect', 'Failed to connect device SoftAp network', 'hotspot_join_failed'],
])(
  'on %s over %s, maps the %s error "%s" to %s',
  async (platform, transport, method, message, expectedCode) => {
    const { openSession, nativeModule } = createFixture(platform);
    nativeModule[method].mockRejectedValueOnce(new Error(message));
    expect(await getErrorCode(openSession({ transport }))).toBe(expectedCode);
  },
);

describe('a hotspot joined in the system settings', () => {
  const JOINED_TARGET = { transport: 'softap', isHotspotJoined: true };

  it.each([
    ['android', ''],
    ['ios', 'PROV_joined'],
  ])('is addressed on %s as "%s"', async (platform, expectedName) => {
    NetInfo.fetch.mockResolvedValue({ type: 'wifi', details: { ssid: 'PROV_joined' } });
    const { openSession, nativeModule } = createFixture(platform);
    await (await openSession(JOINED_TARGET)).close();
    expect(nativeModule.connect).toHaveBeenCalledWith(expectedName);
    expect(nativeModule.disconnect).toHaveBeenCalledWith(expectedName);
    expect(nativeModule.stopESPDevicesSearch).not.toHaveBeenCalled();
  });

  it('is reported as not joined when iOS has no SSID', async () => {
    NetInfo.fetch.mockResolvedValue({ type: 'wifi', details: { ssid: null } });
    expect(await getErrorCode(createFixture('ios').openSession(JOINED_TARGET))).toBe(
      'hotspot_join_failed',
    );
  });

  it('needs no system prompt, unlike a hotspot that the app joins', () => {
    const { connector } = createFixture('android');
    expect(connector.requiresUserGesture(JOINED_TARGET)).toBe(false);
    expect(connector.requiresUserGesture({ transport: 'softap' })).toBe(true);
  });
});
