import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/platform/clock';
import { createLogger } from '../../src/platform/logger';
import { MailService } from '../../src/platform/mail/mail.service';
import { createRateLimitError } from '../../src/platform/rate-limiter';

it.each([
  [0, '1 second'],
  [1001, '2 seconds'],
  [MINUTE_MS, '60 seconds'],
  [14 * MINUTE_MS + 1, '15 minutes'],
  [21.5 * HOUR_MS, '22 hours'],
])('states a wait of %i ms as %s', (retryAfterMs, expectedText) => {
  const error = createRateLimitError({ name: 'test', limit: 1, windowMs: 1 }, retryAfterMs);
  expect(error.userMessage).toBe(`Too many attempts. Try again in ${expectedText}.`);
});

describe('an undelivered mail', () => {
  const ADDRESS_ADVICE = /Check the address/;
  const SERVER_ADVICE = /^The server can't send e-mail right now/;

  async function startRefusingServer(responseCode, message) {
    const smtpServer = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onRcptTo: (_address, _session, callback) =>
        callback(Object.assign(new Error(message), { responseCode })),
    });
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
    const smtpUrl = `smtp://127.0.0.1:${smtpServer.server.address().port}`;
    const service = new MailService({ smtpUrl, from: 'a@example.com' }, createLogger('silent'));
    const content = { subject: 'Subject', introduction: '', conclusion: '' };
    return {
      stop: () => new Promise((resolve) => smtpServer.close(resolve)),
      getRefusalMessage: () =>
        service.sendMail('b@example.com', content).catch(({ userMessage }) => userMessage),
    };
  }

  it.each([
    [550, '5.1.1 User unknown', ADDRESS_ADVICE],
    [550, '5.7.1 Relaying denied', SERVER_ADVICE],
    [451, '4.3.0 Temporary failure', SERVER_ADVICE],
  ])('names the cause of the reply %i %s', async (responseCode, message, expectedPattern) => {
    const { stop, getRefusalMessage } = await startRefusingServer(responseCode, message);
    onTestFinished(stop);
    expect(await getRefusalMessage()).toMatch(expectedPattern);
  });

  it('does not blame the address if the mail server is down', async () => {
    const { stop, getRefusalMessage } = await startRefusingServer(550, 'Unused');
    await stop();
    expect(await getRefusalMessage()).toMatch(SERVER_ADVICE);
  });
});
