import { createCameraPermission } from '../../src/services/permissions/camera-permission.web';
import { createTransportPermissions } from '../../src/services/permissions/transport-permissions.web';

function installBrowser(navigator, { isSecureContext = true } = {}) {
  Object.defineProperty(globalThis, 'navigator', { configurable: true, value: navigator });
  globalThis.isSecureContext = isSecureContext;
}

function installCamera({ state = 'prompt', kind = 'videoinput', getUserMedia }) {
  installBrowser({
    permissions: { query: async () => ({ state }) },
    mediaDevices: { enumerateDevices: async () => [{ kind }], getUserMedia },
  });
}

it('names an insecure origin as the reason for missing Bluetooth and camera APIs', async () => {
  installBrowser({}, { isSecureContext: false });
  expect(await createTransportPermissions().ble.getStatus()).toBe('insecureOrigin');
  expect(await createCameraPermission().requestAccess()).toBe('insecureOrigin');
});

it.each([
  ['without Web Bluetooth', 'unsupported', {}],
  ['without an adapter', 'unsupported', { bluetooth: { getAvailability: async () => false } }],
  ['with an adapter', 'available', { bluetooth: { getAvailability: async () => true } }],
])('%s, Bluetooth is %s and the hotspot unsupported', async (_title, expectedStatus, navigator) => {
  installBrowser(navigator);
  const { ble, softap } = createTransportPermissions();
  expect(await ble.getStatus()).toBe(expectedStatus);
  expect(await softap.getStatus()).toBe('unsupported');
});

it.each([
  [{ state: 'prompt' }, 'undetermined'],
  [{ state: 'granted' }, 'available'],
  [{ state: 'denied' }, 'blocked'],
  [{ kind: 'audioinput' }, 'unsupported'],
])('maps the camera %j to %s', async (camera, expectedStatus) => {
  installCamera(camera);
  expect(await createCameraPermission().getStatus()).toBe(expectedStatus);
});

it('reports a dismissed camera prompt as denied', async () => {
  installCamera({ getUserMedia: () => Promise.reject(new Error('Permission dismissed')) });
  expect(await createCameraPermission().requestAccess()).toBe('denied');
});

it('releases the camera after a grant that the browser does not persist', async () => {
  const track = { stop: jest.fn() };
  installCamera({ getUserMedia: async () => ({ getTracks: () => [track] }) });
  expect(await createCameraPermission().requestAccess()).toBe('available');
  expect(track.stop).toHaveBeenCalled();
});
