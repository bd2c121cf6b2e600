import type { Transporter } from 'nodemailer';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Config } from '../config/config';
import { ServiceError } from '../errors';
import { renderMail, type MailContent } from './mail-layout';

export type { MailContent };

/** Shorter than the app's request timeout, so that the user learns why no mail arrives. */
const SMTP_TIMEOUTS = {
  dnsTimeout: 5000,
  connectionTimeout: 5000,
  greetingTimeout: 7000,
  socketTimeout: 9000,
};

/** The replies that blame the mailbox. Status 5.7.x blames the sender, as in a denied relay. */
const recipientRefusalSchema = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^(501|550|551|553)(?![ -]5\.7\.)/),
});

function createDeliveryError(cause: unknown): ServiceError {
  if (recipientRefusalSchema.safeParse(cause).success) {
    return new ServiceError('mail_not_sent', 'The server at SMTP_URL refused the recipient', {
      cause,
      userMessage: 'The e-mail was not sent. Check the address and try again.',
    });
  }
  const detail = 'The server at SMTP_URL is unreachable or refused the mail';
  return new ServiceError('mail_not_sent', detail, { cause });
}

export class MailService {
  private readonly pendingDeliveries = new Set<Promise<void>>();

  constructor(
    private readonly mailConfig: Config['mail'],
    private readonly logger: Logger,
  ) {}

  /** Resolves once the SMTP server has accepted the mail. */
  sendMail(address: string, content: MailContent): Promise<void> {
    // An address object is not parsed, so no character in it can add a recipient.
    const to = { name: '', address };
    return this.useTransport((transport) => transport.sendMail({ to, ...renderMail(content) }));
  }

  /** Returns at once; a failed delivery is only logged. */
  enqueueMail(address: string, content: MailContent): void {
    const delivery = this.sendMail(address, content)
      .catch((error: unknown) => this.logger.warn({ err: error }, 'Mail delivery failed'))
      .finally(() => this.pendingDeliveries.delete(delivery));
    this.pendingDeliveries.add(delivery);
  }

  /** Connects and authenticates to the SMTP server without sending a mail. */
  verifyConnection(): Promise<void> {
    return this.useTransport((transport) => transport.verify());
  }

  async flushDeliveries(): Promise<void> {
    await Promise.all(this.pendingDeliveries);
  }

  private async useTransport(operation: (transport: Transporter) => Promise<unknown>) {
    if (this.mailConfig === null)
      throw new ServiceError('mail_not_configured', 'SMTP_URL is unset');
    const { smtpUrl, from } = this.mailConfig;
    const { createTransport } = await import('nodemailer');
    try {
      await operation(createTransport({ url: smtpUrl, ...SMTP_TIMEOUTS }, { from }));
    } catch (error) {
      throw createDeliveryError(error);
    }
  }
}
