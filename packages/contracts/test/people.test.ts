import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildInvitationUrl, displayNameSchema, findInvitationToken } from '../src';

describe('displayNameSchema', () => {
  it.each([
    ['  Upstairs \n neighbour ', 'Upstairs neighbour'],
    ['Guest\u202e', 'Guest'],
    ['👩\u200d🔧', '👩\u200d🔧'],
  ])('reads %j as %j', (input, expectedName) => {
    expect(displayNameSchema.parse(input)).toBe(expectedName);
  });

  it.each(['', '\u200d', '()', 'owner@example.com', 'owner＠example.com', 'a'.repeat(65)])(
    'refuses %j',
    (input) => {
      expect(displayNameSchema.safeParse(input).success).toBe(false);
    },
  );

  it('accepts its own result unchanged', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (input) => {
      const { data: name } = displayNameSchema.safeParse(input);
      if (name !== undefined) expect(displayNameSchema.parse(name)).toBe(name);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('findInvitationToken', () => {
  const tokens = fc.stringMatching(/^[0-9a-f]{32}$/);

  it('finds the token of a link or a fragment as a message delivers it', () => {
    const suffixes = fc.constantFrom('', '.', ').', '\n', '\u200e', '>');
    const property = fc.property(tokens, suffixes, (token, suffix) => {
      const url = buildInvitationUrl('https://devices.example.com', token);
      expect(findInvitationToken(` ${url}${suffix}`)).toBe(token);
      expect(findInvitationToken(token.toUpperCase() + suffix)).toBe(token);
    });
    fc.assert(property, { seed: 1 });
  });

  it.each([
    '',
    'https://devices.example.com',
    `/invite#${'a'.repeat(31)}`,
    `${'a'.repeat(32)}.example.com`,
  ])('finds none in %j', (text) => {
    expect(findInvitationToken(text)).toBeNull();
  });
});
