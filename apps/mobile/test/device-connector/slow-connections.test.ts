import { DeviceLink } from '@sdc/provisioning/steps/device-link';
import { androidDriver } from '../../src/services/device-connector/phone/android-driver';
import { iosDriver } from '../../src/services/device-connector/phone/ios-driver';
import { createPhoneConnector } from '../../src/services/device-connector/phone/phone-connector';
import { waitForDelay } from '../../src/services/promises';
import { mockAppState } from '../support/app-state';
import { getErrorCode } from './get-error-code';
import { createScriptedModule } from './scripted-module';

const HOTSPOT = { name: 'PROV_1a2b3c', transport: 'softap', pop: 'abcd1234' };

function createFixture(platform, board) {
  const { nativeModule, state } = createScriptedModule(platform, board);
  const driver = platform === 'android' ? androidDriver : iosDriver;
  const link = new DeviceLink(createPhoneConnector(nativeModule, driver));
  const controller = new AbortController();
  return {
    nativeModule,
    state,
    controller,
    connectDevice: (target) => link.connect(target, controller.signal),
  };
}

function delayNextCall(method, delayMs) {
  const implementation = method.getMockImplementation();
  method.mockImplementationOnce((...args) =>
    waitForDelay(delayMs).then(() => implementation(...args)),
  );
}

let changeAppState;
beforeEach(() => {
  jest.useFakeTimers();
  changeAppState = mockAppState();
});
afterEach(() => jest.useRealTimers());

it.each(['android', 'ios'])(
  'on %s, reports a wrong PoP after a slow scan and connection',
  async (platform) => {
    const { nativeModule, connectDevice } = createFixture(platform, { closesLinkOnError: true });
    delayNextCall(nativeModule.createESPDevice, 6000);
    delayNextCall(nativeModule.connect, 15_000);
    const attempt = connectDevice({ ...HOTSPOT, transport: 'ble', pop: 'wrong' });
    expect(await getErrorCode(attempt, 32_000)).toBe('handshake_failed');
  },
);

describe('a hotspot on iOS', () => {
  async function openLocalNetworkPrompt() {
    const fixture = createFixture('ios');
    fixture.nativeModule.connect.mockRejectedValueOnce(
      new Error('The Internet connection appears to be offline.'),
    );
    const attempt = fixture.connectDevice(HOTSPOT);
    await getErrorCode(attempt, 300);
    changeAppState('inactive');
    expect(await getErrorCode(attempt, 25_000)).toBe('pending');
    return { ...fixture, attempt };
  }

  it('connects once the Local Network prompt is answered', async () => {
    const { attempt } = await openLocalNetworkPrompt();
    changeAppState('active');
    expect(await getErrorCode(attempt, 1000)).toBe('resolved');
  });

  it('is not joined again if the attempt ended while the prompt was open', async () => {
    const { attempt, nativeModule } = await openLocalNetworkPrompt();
    expect(await getErrorCode(attempt, 60_000)).toBe('connection_timeout');
    changeAppState('active');
    await jest.advanceTimersByTimeAsync(1000);
    expect(nativeModule.connect).toHaveBeenCalledTimes(1);
  });

  it('is left if the phone joins it after the set-up was cancelled', async () => {
    const { nativeModule, state, controller, connectDevice } = createFixture('ios');
    delayNextCall(nativeModule.connect, 8000);
    const attempt = connectDevice(HOTSPOT);
    await getErrorCode(attempt, 1000);
    controller.abort();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(state).toMatchObject({ versionInfo: expect.any(Object), isConnected: false });
  });

  it('is left if a pending request rejoins it after the session was closed', async () => {
    const { nativeModule, state, connectDevice } = createFixture('ios');
    const session = await connectDevice(HOTSPOT);
    nativeModule.sendData.mockImplementationOnce(async () => {
      await waitForDelay(5000).then(nativeModule.connect);
      return '';
    });
    const response = session.sendRequest('prov-scan', Uint8Array.of(1));
    void session.close();
    expect(await getErrorCode(response, 6000)).toBe('connection_lost');
    expect(state.isConnected).toBe(false);
  });
});
