import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  currentPasswordSchema,
  emailSchema,
  newPasswordSchema,
  validatePassword,
  verificationCodeSchema,
} from '../src';

describe('emailSchema', () => {
  it('ignores letter case and surrounding whitespace, and keeps everything else', () => {
    expect(emailSchema.parse(' First.Last+Lab@Example.COM ')).toBe('first.last+lab@example.com');
    const addresses = fc.emailAddress().filter((email) => email.length <= 254);
    fc.assert(
      fc.property(
        addresses,
        (email) => emailSchema.parse(`\u00a0${email.toUpperCase()}\n`) === email,
      ),
    );
  });

  it.each([
    '',
    'owner',
    'owner@example',
    'owner@example.com, guest@example.com',
    'Owner <owner@example.com>',
    'own\0er@example.com',
    `${'a'.repeat(243)}@example.com`,
  ])('refuses %j with one message', (email) => {
    expect(emailSchema.safeParse(email).error?.issues).toMatchObject([
      { message: 'Enter a valid e-mail address' },
    ]);
  });
});

describe('passwords', () => {
  it.each([
    ['abcdefg1', null],
    ['пароль ١', null],
    ['      a1', null],
    [`a1${'😀'.repeat(126)}`, null],
    ['abcdef1', 'Use at least 8 characters'],
    ['a1😀😀😀', 'Use at least 8 characters'],
    [`1${'a'.repeat(128)}`, 'Use at most 128 characters'],
    ['12345678', 'Include at least one letter'],
    ['abcdefgh', 'Include at least one digit'],
  ])('validates %j as %j', (password, expectedMessage) => {
    expect(validatePassword(password)).toBe(expectedMessage);
    expect(newPasswordSchema.safeParse(password).error?.issues[0].message ?? null).toBe(
      expectedMessage,
    );
  });

  it('refuses an oversized password with one message, also at sign-in', () => {
    for (const schema of [currentPasswordSchema, newPasswordSchema]) {
      expect(schema.safeParse('\ufdfa'.repeat(80_000)).error?.issues).toMatchObject([
        { message: 'Use at most 128 characters' },
      ]);
      const longestPassword = `1${'\u1f82'.repeat(127)}`;
      expect(schema.parse(longestPassword.normalize('NFD'))).toBe(longestPassword);
    }
  });

  it('matches a new password at sign-in in every Unicode form, without trimming it', () => {
    const texts = fc.string({ unit: 'grapheme', maxLength: 5 });
    fc.assert(
      fc.property(texts, fc.constantFrom('NFC', 'NFD', 'NFKD'), (text, form) => {
        const password = ` pässwörd ${text} 1 `;
        const storedPassword = newPasswordSchema.parse(password);
        expect(storedPassword).toMatch(/^ .* $/s);
        expect(currentPasswordSchema.parse(password.normalize(form))).toBe(storedPassword);
      }),
    );
  });
});

describe('verificationCodeSchema', () => {
  it('removes separators and keeps leading zeros', () => {
    expect(verificationCodeSchema.parse('００４ ２１７')).toBe('004217');
    const separators = fc.constantFrom('', ' ', '-', '\u2013', '\u00a0', '\u200b', '\n');
    fc.assert(
      fc.property(
        fc.stringMatching(/^\d{6}$/),
        separators,
        (code, separator) => verificationCodeSchema.parse([...code, ''].join(separator)) === code,
      ),
    );
  });

  it('refuses more than 256 characters without normalizing them', () => {
    expect(verificationCodeSchema.parse('004217'.padEnd(256))).toBe('004217');
    expect(verificationCodeSchema.safeParse('004217'.padEnd(257)).success).toBe(false);
  });

  it.each(['4217', '0042177', '00421a', 104217])('refuses %j', (code) => {
    expect(verificationCodeSchema.safeParse(code).error?.issues).toMatchObject([
      { message: 'Enter the 6-digit code' },
    ]);
  });
});
