// Results, messages and pending promises follow the Kotlin and Swift source of the wrapper 0.5.7
// (with our patch) and of Espressif's libraries: Android 2.2.3 and iOS 3.0.3.

export const VERSION_INFO = {
  stock: {
    rmaker: { ver: '1.0', cap: ['claim'] },
    rmaker_extra: { ver: '1.0', cap: ['ch_resp'] },
    prov: { ver: 'netprov-v1.2', sec_ver: 2, sec_patch_ver: 1, cap: ['wifi_prov', 'wifi_scan'] },
  },
  security1: { prov: { ver: 'v1.1', cap: ['wifi_scan'] } },
  noPop: { prov: { ver: 'v1.1', sec_ver: 1, cap: ['no_pop'] } },
  security0: { prov: { ver: 'v1.1', sec_ver: 0, cap: ['no_sec'] } },
  legacySecurity0: { prov: { ver: 'v1.1', cap: ['no_sec'] } },
};

export const createPendingPromise = () => new Promise(() => undefined);

function createSharedMethods(board, state) {
  return {
    searchESPDevices: jest.fn(async (prefix) => {
      const names = board.advertisedNames.filter((name) => name.startsWith(prefix));
      if (names.length === 0) throw new Error('No bluetooth device found with given prefix');
      return names.map((name) => ({ name, transport: 'ble', security: 2 }));
    }),
    stopESPDevicesSearch: jest.fn(),
    disconnect: jest.fn(() => {
      state.isConnected = false;
    }),
  };
}

function isHandshakeValid({ versionInfo: { prov }, pop }, state) {
  if (prov.cap.includes('no_sec')) return state.security === 0;
  return state.security !== 0 && state.pop === (prov.cap.includes('no_pop') ? '' : pop);
}

function createAndroidMethods(board, state) {
  return {
    createESPDevice: jest.fn(async (name, transport, security, pop) => {
      if (transport === 'ble' && !board.advertisedNames.includes(name))
        throw new Error('Device not found.');
      Object.assign(state, { security, pop });
      return { name: transport === 'ble' ? name : null, transport, security };
    }),
    connect: jest.fn(async () => {
      state.isConnected = true;
      if (board.versionInfo.prov.sec_ver === 0 && state.security !== 0) {
        throw new Error(
          'Security mismatch. The configured security type does not match the device.',
        );
      }
      return { status: 'connected' };
    }),
    getVersionInfo: jest.fn(async () => (state.isConnected ? board.versionInfo : {})),
    setProofOfPossession: jest.fn(async (_name, pop) => (state.pop = pop)),
    setSecurityType: jest.fn(async (_name, security) => (state.security = security)),
    sendData: jest.fn(async (_name, _endpoint, requestBase64) => {
      if (state.isConnected && isHandshakeValid(board, state)) return requestBase64;
      if (board.closesLinkOnError) return createPendingPromise();
      throw new Error('Write to BLE failed');
    }),
  };
}

function createIosMethods(board, state) {
  return {
    createESPDevice: jest.fn(async (prefix, transport, security, pop) => {
      const visibleNames = state.isConnected ? [] : board.advertisedNames;
      const name =
        transport === 'ble' ? visibleNames.find((name) => name.startsWith(prefix)) : prefix;
      if (name === undefined) throw new Error('No bluetooth device found with given prefix');
      Object.assign(state, { security, pop, versionInfo: undefined });
      return { name, transport, security };
    }),
    connect: jest.fn(async () => {
      Object.assign(state, { isConnected: true, versionInfo: board.versionInfo });
      if (board.versionInfo.prov.cap.includes('no_sec') !== (state.security === 0)) {
        throw new Error(
          'Security applied for communicating with device does not match configuration setting',
        );
      }
      if (board.versionInfo.prov.cap.includes('no_pop')) state.pop = '';
      if (isHandshakeValid(board, state)) return { status: 'connected' };
      if (board.closesLinkOnError) return createPendingPromise();
      throw new Error('Failed to initialise session with the device');
    }),
    getVersionInfo: jest.fn(async () => state.versionInfo),
    setSecurityType: jest.fn(createPendingPromise),
    sendData: jest.fn(async (_name, _endpoint, requestBase64) =>
      state.isConnected ? requestBase64 : createPendingPromise(),
    ),
  };
}

/** The native module in front of one board, which echoes every request. */
export function createScriptedModule(platform, boardOverrides = {}) {
  const board = {
    advertisedNames: ['PROV_1a2b3c'],
    pop: 'abcd1234',
    versionInfo: VERSION_INFO.stock,
    closesLinkOnError: false,
    ...boardOverrides,
  };
  const state = { isConnected: false };
  const createPlatformMethods = platform === 'android' ? createAndroidMethods : createIosMethods;
  return {
    state,
    nativeModule: { ...createSharedMethods(board, state), ...createPlatformMethods(board, state) },
  };
}
