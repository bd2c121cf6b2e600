import { createCipheriv, getDiffieHellman, randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createCtrCipher, createGcmCipher } from '../src/security/ciphers';
import { openSecureSession } from '../src/security/open-secure-session';
import { SRP_PRIME } from '../src/security/srp';
import { createHandshakePeer } from './support/handshake-peer';

const POP = 'cöde 42';

function openSession(transport, targetOverrides = {}) {
  const target = { name: 'PROV_1', transport: 'ble', pop: POP, ...targetOverrides };
  return openSecureSession(transport, { target, getRandomBytes: randomBytes });
}

describe('openSecureSession', () => {
  it.each([
    ['security 0', { prov: { sec_ver: 0 } }, { pop: null }],
    ['security 1', { prov: {}, pop: POP }, {}],
    ['security 1 without a PoP, ignoring a given one', { prov: { cap: ['no_pop'] }, pop: '' }, {}],
    ['security 2 with a constant nonce', { prov: { sec_ver: 2 }, pop: POP }, {}],
    ['security 2', { prov: { sec_ver: 2, sec_patch_ver: 1 }, pop: POP }, {}],
    ['a custom username', { prov: { sec_ver: 2 }, pop: POP, username: 'lab' }, { username: 'lab' }],
  ])('exchanges messages with %s', async (_title, device, target) => {
    const transport = createHandshakePeer(device);
    const session = await openSession(transport, target);
    for (const bytes of [
      [1, 2, 3],
      [4, 5],
    ]) {
      const response = await session.sendRequest('prov-scan', Uint8Array.from(bytes));
      expect([...response]).toEqual(bytes.toReversed());
    }
    await session.close();
    expect(transport.close).toHaveBeenCalledOnce();
  });

  describe.each([1, 2])('security %i', (securityVersion) => {
    const device = { prov: { sec_ver: securityVersion }, pop: POP };

    it.each([
      ['a wrong PoP', { pop: 'other' }, 'handshake_failed'],
      [
        'a wrong device proof',
        { verifyResponse: { deviceProof: Buffer.alloc(32) } },
        'handshake_failed',
      ],
      ['a failure status', { startResponse: { status: 3 } }, 'invalid_response'],
    ])('closes the transport after %s', async (_title, overrides, code) => {
      const transport = createHandshakePeer({ ...device, ...overrides });
      await expect(openSession(transport)).rejects.toMatchObject({ code });
      expect(transport.close).toHaveBeenCalledOnce();
    });

    it('spends no handshake attempt if the PoP is missing', async () => {
      const transport = createHandshakePeer(device);
      const opening = openSession(transport, { pop: null });
      await expect(opening).rejects.toMatchObject({ code: 'pop_required' });
      expect(transport.sendRequest).toHaveBeenCalledOnce();
    });
  });

  it('sends no proof for an SRP public key of zero', async () => {
    const startResponse = { devicePublicKey: Uint8Array.of(0) };
    const transport = createHandshakePeer({ prov: { sec_ver: 2 }, pop: POP, startResponse });
    await expect(openSession(transport)).rejects.toThrow('multiple of N: devicePublicKey=0x0');
    expect(transport.sendRequest).toHaveBeenCalledTimes(2);
  });

  it('treats a response that fails authentication as a lost connection', async () => {
    const transport = createHandshakePeer({ prov: { sec_ver: 2 }, pop: POP });
    const session = await openSession(transport);
    transport.sendRequest.mockResolvedValueOnce(new Uint8Array(20));
    const response = session.sendRequest('prov-scan', Uint8Array.of(1));
    await expect(response).rejects.toMatchObject({ code: 'connection_lost' });
  });
});

describe('primitives', () => {
  const KEY = Buffer.alloc(32, 7);

  it('uses the standard 3072-bit prime', () => {
    expect(SRP_PRIME.toString(16)).toBe(getDiffieHellman('modp15').getPrime('hex'));
  });

  it("continues one keystream like OpenSSL's for any message lengths", () => {
    const counter = Buffer.alloc(16, 0xff);
    fc.assert(
      fc.property(fc.array(fc.uint8Array({ maxLength: 40, size: 'max' })), (messages) => {
        const cipher = createCtrCipher(KEY, counter);
        expect(Buffer.concat(messages.map((message) => cipher.encrypt(message)))).toEqual(
          createCipheriv('aes-256-ctr', KEY, counter).update(Buffer.concat(messages)),
        );
      }),
    );
  });

  it('advances the GCM counter with every message', () => {
    const cipher = createGcmCipher(KEY, Buffer.from('0102030405060708000000ff', 'hex'), 1);
    const nonce = Buffer.from('010203040506070800000100', 'hex');
    const reference = createCipheriv('aes-256-gcm', KEY, nonce);
    cipher.encrypt(Buffer.from('first'));
    expect(Buffer.from(cipher.encrypt(Buffer.from('second')))).toEqual(
      Buffer.concat([reference.update('second'), reference.final(), reference.getAuthTag()]),
    );
  });
});
