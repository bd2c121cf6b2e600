import { buildPosixTimeZone } from '@sdc/contracts';

const { DateTimeFormat } = Intl;

afterEach(() => jest.restoreAllMocks());

it.each([
  ['Europe/Kyiv', /-2.*M3\.5\.0/],
  ['America/Nuuk', /2.*M3/],
  ['Pacific/Kanton', /-13$/],
  ['America/Ciudad_Juarez', /7.*M3\.2\.0/],
  ['America/Coyhaique', /[^-]3$/],
  ['Asia/Qostanay', /-5$/],
])('derives the rules of %s on a system that lacks the name', (name, expectedPattern) => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === name) throw new RangeError(`Invalid time zone: ${name}`);
    return new DateTimeFormat(locale, options);
  });
  expect(buildPosixTimeZone(name, Date.UTC(2027, 0, 8))).toMatch(expectedPattern);
});
