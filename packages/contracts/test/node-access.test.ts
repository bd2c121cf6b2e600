import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  API_TOKEN_SCOPES,
  canPerformNodeAction,
  getServiceActions,
  SERVICE_TYPES,
  type NodeAccess,
  type NodeAction,
} from '../src';

const ACTIONS: NodeAction[] = [
  'read',
  'audit',
  'control',
  'storeScene',
  'schedule',
  'manage',
  'leave',
];
const END_TIME = '2030-06-01T12:00:00.000Z';
const END_TIME_MS = Date.parse(END_TIME);

function buildAccess(overrides: Partial<NodeAccess> = {}): NodeAccess {
  return { role: 'secondary', accessLevel: 'control', accessExpiresAt: null, ...overrides };
}

function listAllowedActions(access: NodeAccess | null, timeMs = END_TIME_MS - 1) {
  return ACTIONS.filter((action) => canPerformNodeAction(access, action, timeMs));
}

describe('canPerformNodeAction', () => {
  it.each([
    ['an unrelated user', null, []],
    [
      'the primary user',
      buildAccess({ role: 'primary' }),
      ['read', 'audit', 'control', 'storeScene', 'schedule', 'manage'],
    ],
    [
      'a secondary user',
      buildAccess(),
      ['read', 'audit', 'control', 'storeScene', 'schedule', 'leave'],
    ],
    [
      'a time-limited user',
      buildAccess({ accessExpiresAt: END_TIME }),
      ['read', 'audit', 'control', 'storeScene', 'leave'],
    ],
    ['a view-only user', buildAccess({ accessLevel: 'view' }), ['read', 'audit', 'leave']],
    ['a read token', buildAccess({ role: 'primary', tokenScopes: ['read'] }), ['read']],
    [
      'a control token',
      buildAccess({ role: 'primary', tokenScopes: ['control'] }),
      ['read', 'control'],
    ],
    ['a firmware token', buildAccess({ role: 'primary', tokenScopes: ['firmware'] }), []],
  ])('allows exactly the actions of %s', (_description, access, expectedActions) => {
    expect(listAllowedActions(access)).toEqual(expectedActions);
  });

  it.each([END_TIME, '2030-06-01T17:30:00+05:30'])(
    'ends access at the millisecond of %s',
    (accessExpiresAt) => {
      const access = buildAccess({ accessExpiresAt });
      expect(listAllowedActions(access, END_TIME_MS - 1)).toContain('read');
      expect(listAllowedActions(access, END_TIME_MS)).toEqual([]);
    },
  );

  it('never allows a token more than its user', () => {
    const accessArbitrary = fc.record({
      role: fc.constantFrom('primary', 'secondary'),
      accessLevel: fc.constantFrom('control', 'view'),
      accessExpiresAt: fc.constantFrom(null, END_TIME, '2020-01-01T00:00:00Z'),
    });
    fc.assert(
      fc.property(accessArbitrary, fc.subarray([...API_TOKEN_SCOPES]), (access, tokenScopes) => {
        expect(listAllowedActions(access)).toEqual(
          expect.arrayContaining(listAllowedActions({ ...access, tokenScopes })),
        );
      }),
    );
  });

  it('never allows more with stricter terms or at a later time', () => {
    const timeMsArbitrary = fc.integer({ min: END_TIME_MS - 5, max: END_TIME_MS + 5 });
    const termsArbitrary = fc.record({
      accessLevel: fc.constantFrom('control', 'view'),
      accessExpiresAt: fc.constantFrom(null, END_TIME),
    });
    fc.assert(
      fc.property(termsArbitrary, timeMsArbitrary, fc.nat(10), (terms, timeMs, elapsedMs) => {
        expect(listAllowedActions(buildAccess(terms), timeMs)).toEqual(
          expect.arrayContaining([
            ...listAllowedActions(buildAccess(terms), timeMs + elapsedMs),
            ...listAllowedActions(buildAccess({ ...terms, accessLevel: 'view' }), timeMs),
            ...listAllowedActions(buildAccess({ ...terms, accessExpiresAt: END_TIME }), timeMs),
          ]),
        );
      }),
    );
  });
});

describe('getServiceActions', () => {
  it.each([
    [SERVICE_TYPES.scenes, 'storeScene'],
    [SERVICE_TYPES.schedule, 'schedule'],
    [SERVICE_TYPES.time, 'schedule'],
  ])('lets every user read %s and requires %s to write it', (serviceType, write) => {
    expect(getServiceActions(serviceType)).toEqual({ read: 'read', write });
  });

  it.each([
    SERVICE_TYPES.system,
    'esp.service.ota',
    'esp.service.local_control',
    'vendor.service.unknown',
    '__proto__',
    'constructor',
    '',
  ])('restricts "%s" to the primary user', (serviceType) => {
    expect(getServiceActions(serviceType)).toEqual({ read: 'manage', write: 'manage' });
  });
});
