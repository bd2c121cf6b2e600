import { create, toBinary } from '@bufbuild/protobuf';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createWifiFormSchema,
  hasOuterWhitespace,
  parseCapabilities,
  parseQrPayload,
} from '../src';
import { ClaimMessageSchema } from '../src/messages/claim_pb';
import { ConfigMessageSchema } from '../src/messages/wifi-config_pb';
import { startClaim } from '../src/protocol/claim';
import { getWifiStatus } from '../src/protocol/wifi-config';
import { mergeAccessPoints } from '../src/protocol/wifi-networks';

describe('parseQrPayload', () => {
  const URL_PREFIX = 'https://example.com/tools/qrcode.html?data=';

  it.each([
    ['NP:PROV_9|00c0de|b', { name: 'PROV_9', pop: '00c0de', transport: 'ble' }],
    [' np:PROV_9||S\n', { name: 'PROV_9', pop: null, transport: 'softap' }],
    [`${URL_PREFIX}NP:PROV_9%7Cx%7Cb`, { name: 'PROV_9', pop: 'x', transport: 'ble' }],
    ['{"name":"A","pop":null,"transport":"BLE","x":1}', { name: 'A', pop: null, transport: 'ble' }],
    [
      '{"name":"A","pop":"","transport":"SoftAP","username":"lab","password":"p"}',
      { name: 'A', pop: null, transport: 'softap', username: 'lab', hotspotPassword: 'p' },
    ],
  ])('reads %j', (text, expectedTarget) => {
    expect(parseQrPayload(text)).toEqual(expectedTarget);
  });

  it.each([
    '[]',
    '{"name":"","transport":"ble"}',
    '{"name":"A","transport":"usb"}',
    '{"name":"A","transport":"ble","pop":1}',
    'NP:|x|b',
    'NP:A|x|y|b',
    `${URL_PREFIX}%E0%A4%A`,
  ])('refuses %j', (text) => {
    expect(parseQrPayload(text)).toBeNull();
  });

  it('keeps any name and PoP unchanged in every JSON form', () => {
    const text = fc.string({ minLength: 1 });
    fc.assert(
      fc.property(text, text, (name, pop) => {
        const json = JSON.stringify({ name, pop, transport: 'ble' });
        for (const form of [json, URL_PREFIX + json, URL_PREFIX + encodeURIComponent(json)]) {
          expect(parseQrPayload(form)).toEqual({ name, pop, transport: 'ble' });
        }
      }),
    );
  });
});

describe('parseCapabilities', () => {
  it.each([
    [
      { prov: { cap: ['wifi_scan'] } },
      { securityVersion: 1, requiresPop: true, canScanWifi: true, associationMethod: 'secret' },
    ],
    [{ prov: { cap: ['no_sec'] } }, { securityVersion: 0, requiresPop: false, canScanWifi: false }],
    [{ prov: {}, rmaker: { cap: ['camera_claim'] } }, { requiresClaim: true }],
    [
      { prov: { sec_ver: 2 }, rmaker: { cap: ['claim'] }, rmaker_extra: { cap: ['ch_resp'] } },
      { securityPatchVersion: 0, requiresClaim: true, associationMethod: 'challenge' },
    ],
  ])('reads %j', (versionInfo, expectedCapabilities) => {
    expect(parseCapabilities(JSON.stringify(versionInfo))).toMatchObject(expectedCapabilities);
  });

  it.each(['V0.1', '{}', '{"prov":{"sec_ver":3}}', '{"prov":{"cap":["thread_prov"]}}'])(
    'refuses %s',
    (text) => {
      const expectedError = expect.objectContaining({ code: 'unsupported_device' });
      expect(() => parseCapabilities(text)).toThrow(expectedError);
    },
  );
});

function buildAccessPoint(ssid, overrides = {}) {
  return { ssid: Buffer.from(ssid), rssi: -50, channel: 6, authMode: 3, ...overrides };
}

describe('mergeAccessPoints', () => {
  it('merges by SSID bytes and auth mode, and drops hidden and 5 GHz networks', () => {
    const networks = mergeAccessPoints([
      buildAccessPoint('Mesh', { rssi: -70 }),
      buildAccessPoint('Mesh ', { rssi: -60 }),
      buildAccessPoint('Mesh', { rssi: -40 }),
      buildAccessPoint('Mesh', { rssi: -80, authMode: 0 }),
      buildAccessPoint(''),
      buildAccessPoint('Fast', { channel: 36 }),
      buildAccessPoint([0xfe], { rssi: -90 }),
      buildAccessPoint([0xff], { rssi: -91 }),
    ]);
    expect(networks.map(({ ssid, rssi }) => `${ssid}${rssi}`)).toEqual([
      'Mesh-40',
      'Mesh -60',
      'Mesh-80',
      '\uFFFD-90',
      '\uFFFD-91',
    ]);
  });

  it.each([
    [0, 'open'],
    [5, 'enterprise'],
    [6, 'password'],
    [7, 'password'],
    [99, 'password'],
  ])('classifies auth mode %i as %s', (authMode, security) => {
    expect(mergeAccessPoints([buildAccessPoint('A', { authMode })])).toMatchObject([{ security }]);
  });
});

describe('createWifiFormSchema', () => {
  const [securedNetwork, openNetwork] = mergeAccessPoints([
    buildAccessPoint(Array(32).fill(0xff)),
    buildAccessPoint('Cafe', { authMode: 0 }),
  ]);

  it.each([
    ['an empty SSID', null, { ssid: '', password: '' }, 'ssid'],
    ['an SSID of 34 bytes', null, { ssid: 'é'.repeat(17), password: '' }, 'ssid'],
    ['a password of 64 bytes', null, { ssid: 'A', password: 'é'.repeat(32) }, 'password'],
    [
      'a secured network without a password',
      securedNetwork,
      { ssid: '', password: '' },
      'password',
    ],
  ])('refuses %s', (_title, network, values, expectedField) => {
    const { error } = createWifiFormSchema(network).safeParse(values);
    expect(error.issues).toMatchObject([{ path: [expectedField] }]);
  });

  it('returns the bytes of a listed SSID that is not UTF-8', () => {
    const values = { ssid: securedNetwork.ssid, password: 'x' };
    const { ssidBytes } = createWifiFormSchema(securedNetwork).parse(values);
    expect(ssidBytes).toEqual(Buffer.alloc(32, 0xff));
  });

  it('drops a remembered password for an open network', () => {
    expect(createWifiFormSchema(openNetwork).parse({ ssid: '', password: 'x' }).password).toBe('');
  });

  it('accepts a typed SSID exactly if it has 1 to 32 bytes', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', minLength: 1 }), (ssid) => {
        const { success } = createWifiFormSchema(null).safeParse({ ssid, password: '' });
        expect(success).toBe(Buffer.byteLength(ssid) <= 32);
      }),
    );
  });

  it('points out leading and trailing spaces', () => {
    expect(['Home ', ' Home', 'My Home'].map(hasOuterWhitespace)).toEqual([true, true, false]);
  });
});

describe('device responses', () => {
  const createSession = (schema, payload) => ({
    sendRequest: async () => toBinary(schema, create(schema, { payload })),
  });

  it('does not read an error status as connected', async () => {
    const session = createSession(ConfigMessageSchema, {
      case: 'statusResponse',
      value: { status: 5 },
    });
    expect(await getWifiStatus(session)).toEqual({ state: 'pending' });
  });

  it('refuses bytes that are not a message', async () => {
    const session = { sendRequest: async () => Uint8Array.of(0x5a, 0x7f) };
    await expect(getWifiStatus(session)).rejects.toMatchObject({ code: 'invalid_response' });
  });

  it.each([
    ['a failure status', { status: 3 }],
    ['no fragment', {}],
    ['an empty fragment', { fragment: { totalLength: 9 } }],
    ['a repeated fragment', { fragment: { data: Buffer.from('{'), totalLength: 9 } }],
    ['an oversized body', { fragment: { data: Buffer.from('{'), totalLength: 3072 } }],
    ['a body without a MAC address', { fragment: { data: Buffer.from('{}'), totalLength: 2 } }],
  ])('fails the claim on %s', async (_title, value) => {
    const session = createSession(ClaimMessageSchema, { case: 'response', value });
    await expect(startClaim(session)).rejects.toMatchObject({ code: 'claim_failed' });
  });
});
