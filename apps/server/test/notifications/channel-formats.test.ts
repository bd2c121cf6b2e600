import { URL_SCHEMA_BY_CHANNEL_TYPE } from '@sdc/contracts';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { summarizeMessages } from '../../src/modules/notifications/mail/notification-mail';
import { buildNtfyRequest } from '../../src/modules/notifications/senders/request-builders';

it.each([
  ['ntfy', ' ntfy.test/home ', 'https://ntfy.test/home'],
  ['webhook', 'hooks.test:8123/a', 'https://hooks.test:8123/a'],
  ['ntfy', 'https://ntfy.test/', 'End the address with your topic, as in ntfy.sh/my-topic'],
  ['webhook', 'ftp://hooks.test', 'Enter an address that starts with https://'],
  ['webhook', '', 'Enter an address that starts with https://'],
  ['webhook', 'https://hooks.test/a b', 'Remove the spaces from the address'],
])('answers the %s address "%s" with "%s"', (type, url, expectedText) => {
  const { data, error } = URL_SCHEMA_BY_CHANNEL_TYPE[type].safeParse(url);
  expect(data ?? error.issues[0].message).toBe(expectedText);
});

it.each([
  ['Cellar', 'Cellar'],
  ['Küche', '=?UTF-8?B?S8O8Y2hl?='],
  ['=?a', '=?UTF-8?B?PT9h?='],
])('sends the ntfy title %s as %s', (title, expectedHeader) => {
  const message = { type: 'node.alert', title, body: 'Leak' };
  expect(buildNtfyRequest({ url: 'https://a.test/b/' }, message, 'https://c.test')).toMatchObject({
    url: 'https://a.test/b',
    headers: { title: expectedHeader, click: 'https://c.test/notifications' },
    body: 'Leak',
  });
});

it('accounts for every message in a summary, and lists a rare one first', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(50), { minLength: 2, maxLength: 99, size: 'max' }), (values) => {
      const flood = values.map((value) => ({ title: 'Tank', body: `Level ${value}` }));
      const lines = summarizeMessages([...flood, { title: 'Hall', body: 'Smoke' }]).body.split(
        '\n',
      );
      const counts = lines.map((line) => Number(/(\d+) (times|more)/.exec(line)?.[1] ?? 1));
      expect(lines[0]).toBe('Hall: Smoke');
      expect(counts.reduce((total, count) => total + count)).toBe(values.length + 1);
    }),
  );
});
