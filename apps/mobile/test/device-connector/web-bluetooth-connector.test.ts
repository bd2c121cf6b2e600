import * as provisioning from '@sdc/provisioning';
import { createDeviceConnector } from '../../src/services/device-connector/create-device-connector.web';
import { createPrefixFilters } from '../../src/services/device-connector/web-bluetooth/device-chooser';
import { fc } from '../support/fast-check';
import { getErrorCode } from './get-error-code';
import { createPendingPromise, VERSION_INFO } from './scripted-module';

const TARGET = { name: 'PROV_1a2b3c', transport: 'ble', pop: null };
const SERVICE_UUID = '021a9004-0382-4aea-bff4-6b3f1c5adfb4';
const REQUEST = Uint8Array.of(1, 2, 3);
const RESPONSE_BY_ENDPOINT = {
  ch_resp: [0xff, 0x00],
  'proto-ver': Buffer.from(JSON.stringify(VERSION_INFO.security0)),
  // sec0 { msg: 1, sr {} }
  'prov-session': [0x52, 0x05, 0x08, 0x01, 0xaa, 0x01, 0x00],
};

/** The view starts inside its buffer, as a browser's may. */
function createDataView(bytes) {
  return new DataView(Uint8Array.of(0xee, ...bytes).buffer, 1);
}

function createFixture() {
  const characteristics = Object.entries(RESPONSE_BY_ENDPOINT).map(([endpoint, response]) => ({
    getDescriptor: async (uuid) =>
      ({ 0x2901: { readValue: async () => createDataView(Buffer.from(endpoint)) } })[uuid],
    writeValueWithResponse: jest.fn(async () => undefined),
    readValue: jest.fn(async () => createDataView(response)),
  }));
  const device = { name: TARGET.name };
  device.gatt = {
    device,
    connect: jest.fn(async () => device.gatt),
    disconnect: jest.fn(),
    getPrimaryServices: jest.fn(async () => [
      { uuid: SERVICE_UUID, getCharacteristics: async () => characteristics },
    ]),
  };
  const requestDevice = jest.fn(async () => device);
  Object.defineProperty(globalThis, 'navigator', {
    configurable: true,
    value: { bluetooth: { requestDevice } },
  });
  const connector = createDeviceConnector(async () => provisioning);
  const controller = new AbortController();
  return {
    connector,
    controller,
    requestDevice,
    server: device.gatt,
    challengeCharacteristic: characteristics[0],
    openSession: (target = TARGET) => connector.openSession(target, controller.signal),
  };
}

function createException(name) {
  return Object.assign(new Error(name), { name });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('writes and reads the characteristic whose descriptor names the endpoint', async () => {
  const { openSession, requestDevice, challengeCharacteristic } = createFixture();
  const session = await openSession();
  expect(await session.sendRequest('ch_resp', REQUEST)).toEqual(Uint8Array.of(0xff, 0x00));
  expect(challengeCharacteristic.writeValueWithResponse).toHaveBeenCalledWith(REQUEST);
  expect(requestDevice).toHaveBeenCalledWith({
    filters: [{ name: TARGET.name }],
    optionalServices: expect.arrayContaining([SERVICE_UUID]),
  });
});

it('connects and reconnects to a chosen device without another chooser', async () => {
  const { connector, controller, openSession, requestDevice, server } = createFixture();
  expect(connector.requiresUserGesture(TARGET)).toBe(true);
  expect(await connector.searchDevices('prov_', controller.signal)).toEqual([
    { name: TARGET.name },
  ]);
  expect(connector.requiresUserGesture(TARGET)).toBe(false);
  await (await openSession()).close();
  await openSession();
  expect(server.connect).toHaveBeenCalledTimes(2);
  expect(requestDevice).toHaveBeenCalledTimes(1);
});

it('shows the chooser for the next board with the name of a provisioned one', async () => {
  const { connector, openSession, requestDevice } = createFixture();
  await openSession();
  connector.clearCachedDevice(TARGET.name);
  await openSession();
  expect(requestDevice).toHaveBeenCalledTimes(2);
});

it('shows the chooser again after the chosen device was unreachable', async () => {
  const { connector, openSession, server } = createFixture();
  server.connect.mockRejectedValueOnce(createException('NetworkError'));
  expect(await getErrorCode(openSession())).toBe('device_not_found');
  expect(connector.requiresUserGesture(TARGET)).toBe(true);
});

it.each([
  ['NotFoundError', 'device_selection_cancelled'],
  ['SecurityError', 'permission_denied'],
  ['TypeError', 'transport_unavailable'],
])('maps a %s from the chooser to %s', async (name, expectedCode) => {
  const { openSession, requestDevice } = createFixture();
  requestDevice.mockRejectedValueOnce(createException(name));
  expect(await getErrorCode(openSession())).toBe(expectedCode);
});

it('refuses a hotspot', async () => {
  const { openSession } = createFixture();
  expect(await getErrorCode(openSession({ ...TARGET, transport: 'softap' }))).toBe(
    'transport_unavailable',
  );
});

it('disconnects from a device without a provisioning service', async () => {
  const { openSession, server } = createFixture();
  server.getPrimaryServices.mockRejectedValueOnce(createException('NotFoundError'));
  expect(await getErrorCode(openSession())).toBe('unsupported_device');
  expect(server.disconnect).toHaveBeenCalledTimes(1);
});

it('cancels a connection that is pending after 20 s', async () => {
  const { openSession, server } = createFixture();
  server.connect.mockImplementationOnce(createPendingPromise);
  expect(await getErrorCode(openSession(), 20_000)).toBe('connection_timeout');
  expect(server.disconnect).toHaveBeenCalledTimes(1);
});

it('reports a lost connection when a read fails', async () => {
  const { openSession, challengeCharacteristic, server } = createFixture();
  const session = await openSession();
  challengeCharacteristic.readValue.mockRejectedValueOnce(createException('NetworkError'));
  expect(await getErrorCode(session.sendRequest('ch_resp', REQUEST))).toBe('connection_lost');
  await session.close();
  expect(server.disconnect).toHaveBeenCalledTimes(1);
});

it('keeps a device chosen after an abort for the retry, without connecting', async () => {
  const { connector, controller, openSession, server } = createFixture();
  const attempt = openSession();
  controller.abort();
  expect(await getErrorCode(attempt)).toBe('device_selection_cancelled');
  expect(server.connect).not.toHaveBeenCalled();
  expect(connector.requiresUserGesture(TARGET)).toBe(false);
});

it('filters by service when the prefix is empty', () => {
  expect(createPrefixFilters('')).toContainEqual({ services: [SERVICE_UUID] });
});

it('matches a prefix in any letter case with at most 256 filters', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Za-z0-9_]{1,29}$/), (name) => {
      const filters = createPrefixFilters(name.toLowerCase());
      expect(filters.length).toBeLessThanOrEqual(256);
      expect(filters.some(({ namePrefix }) => name.startsWith(namePrefix))).toBe(true);
    }),
  );
});
