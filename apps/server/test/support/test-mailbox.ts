import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const CODE_PATTERN = /^\d{6}$/m;

export type TestMailbox = Awaited<ReturnType<typeof startTestMailbox>>;

/** Starts a real SMTP server that keeps the mails which it accepts. */
export async function startTestMailbox() {
  const unreadMails: (ParsedMail & { recipients: string[] })[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  let refusalCount = 0;

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo(_address, _session, callback) {
      if (refusalCount === 0) return callback();
      refusalCount--;
      callback(new Error('Mailbox unavailable'));
    },
    async onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      // The stream fails if the sender is killed during the mail.
      const mail = await simpleParser(stream).catch(callback);
      if (!mail) return;
      unreadMails.push({ ...mail, recipients });
      arrivals.emit('mail');
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtpServer.server.address() as AddressInfo;

  /** Waits for the oldest unread mail to `email` that matches `textPattern`, and removes it. */
  async function takeMail(email: string, textPattern = /^/) {
    const signal = AbortSignal.timeout(15_000);
    for (;;) {
      const index = unreadMails.findIndex(
        ({ recipients, text }) => recipients.includes(email) && textPattern.test(text!),
      );
      if (index >= 0) return unreadMails.splice(index, 1)[0]!;
      await once(arrivals, 'mail', { signal });
    }
  }

  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    unreadMails,
    takeMail,
    takeCode: async (email: string) =>
      CODE_PATTERN.exec((await takeMail(email, CODE_PATTERN)).text!)![0],
    refuseNextMails(count: number) {
      refusalCount = count;
    },
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
