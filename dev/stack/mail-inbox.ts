import { MailDev } from 'maildev';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startPortForwarder } from './port-forwarder';
import { waitUntil } from './wait-until';

const MAIL_TIMEOUT_MS = 15_000;

export type MailInbox = Awaited<ReturnType<typeof startMailInbox>>;

/** Starts an SMTP server on loopback that delivers nothing, with a web page if `webPort` is set. */
export async function startMailInbox(webHost: string, webPort?: number) {
  const mailDirectory = await mkdtemp(join(tmpdir(), 'sdc-mail-'));
  const mailDev = new MailDev({
    ip: '127.0.0.1',
    smtp: 0,
    webIp: '127.0.0.1',
    // After a failure to listen, MailDev cannot be stopped and keeps the process alive.
    web: 0,
    disableWeb: webPort === undefined,
    mailDirectory,
    silent: true,
  });
  const { api, smtp, storage } = await mailDev.start();
  const apiPort = api?.getPort();
  const forwarder =
    apiPort && webPort
      ? await startPortForwarder({ host: webHost, port: webPort }, () => apiPort)
      : undefined;
  const readMailIds = new Set<string>();

  async function takeUnreadCode(email: string): Promise<string | undefined> {
    const mails = (await storage.getAll())
      .filter(({ id, to }) => !readMailIds.has(id) && to.some(({ address }) => address === email))
      .sort((first, second) => Number(second.time) - Number(first.time));
    for (const { id } of mails) readMailIds.add(id);
    return mails.flatMap(({ text }) => text?.match(/(?<![\w-])\d{6}(?![\w@-])/) ?? [])[0];
  }

  return {
    pagePort: forwarder?.port,
    smtpUrl: `smtp://127.0.0.1:${smtp.getAddress().port}`,

    /** Waits for a code that was mailed to `email` and not read yet, and returns the newest. */
    readMailedCode: (email: string) =>
      waitUntil(`a code is mailed to ${email}`, MAIL_TIMEOUT_MS, () => takeUnreadCode(email)),

    async stop() {
      forwarder?.stop();
      await mailDev.stop();
      await rm(mailDirectory, { recursive: true, force: true });
    },
  };
}
