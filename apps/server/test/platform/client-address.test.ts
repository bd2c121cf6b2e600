import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getClientAddress } from '../../src/platform/http/client-address';

it.each([
  ['192.0.2.1', '192.0.2.1'],
  ['192.0.2.1:4711', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:DB8::1', '2001:db8:0:0::/64'],
  ['[2001:db8:0:1::1]:4711', '2001:db8:0:1::/64'],
  ['fe80::1%eth0', 'fe80:0:0:0::/64'],
  ['fe80::1%br-lan', 'fe80:0:0:0::/64'],
  ['unknown', 'unknown'],
  [undefined, ''],
])('counts %s as %s', (ip, expectedAddress) => {
  expect(getClientAddress({ ip })).toBe(expectedAddress);
});

it('distinguishes IPv6 addresses by exactly their first 64 bits', () => {
  const getKey = (parts) =>
    getClientAddress({ ip: parts.map((part) => part.toString(16)).join(':') });
  const partsArbitrary = fc.array(fc.integer({ min: 2, max: 0xffff }), {
    minLength: 8,
    maxLength: 8,
  });
  fc.assert(
    fc.property(partsArbitrary, fc.nat(7), (parts, index) => {
      expect(getKey(parts.with(index, parts[index] ^ 1)) === getKey(parts)).toBe(index >= 4);
    }),
  );
});
