import type { ExpoPushErrorReceipt, ExpoPushMessage } from 'expo-server-sdk';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Notifier, PushMessage, PushResult, PushTicket } from './notifier';

const REQUEST_TIMEOUT_MS = 15_000;

const responseErrorSchema = z.object({ statusCode: z.number(), code: z.unknown().optional() });

interface ExpoPushNotifierOptions {
  baseUrl: string;
  /** Required if the Expo project has enhanced push security enabled. */
  accessToken: string | null;
  logger: Logger;
}

function buildExpoMessage({ pushToken, notification }: PushMessage): ExpoPushMessage {
  const { id, type, title, body, nodeId, shareRequestId, ruleId } = notification;
  return {
    to: pushToken,
    title,
    body,
    data: { id, type, nodeId, shareRequestId, ruleId },
    sound: 'default',
    priority: 'high',
    // The Android channel that the app creates.
    channelId: 'default',
  };
}

function isTokenUnregistered(receipt: ExpoPushErrorReceipt): boolean {
  return receipt.details?.error === 'DeviceNotRegistered';
}

/** Imports the SDK on first use, so that a server without phones does not hold it in memory. */
async function createClient({ baseUrl, accessToken }: ExpoPushNotifierOptions) {
  const [{ Expo }, { Pool }] = await Promise.all([import('expo-server-sdk'), import('undici')]);
  // The SDK has no option for its address; a pool sends every request to its own origin.
  const httpAgent = new Pool(baseUrl, {
    headersTimeout: REQUEST_TIMEOUT_MS,
    bodyTimeout: REQUEST_TIMEOUT_MS,
  });
  return { httpAgent, client: new Expo({ httpAgent, accessToken: accessToken ?? undefined }) };
}

export class ExpoPushNotifier implements Notifier {
  private connection: ReturnType<typeof createClient> | undefined;

  constructor(private readonly options: ExpoPushNotifierOptions) {}

  /** One message per request: Expo refuses a whole request that has tokens of two projects. */
  async sendMessage(message: PushMessage): Promise<PushResult> {
    const client = await this.loadClient();
    const [ticket] = await client
      .sendPushNotificationsAsync([buildExpoMessage(message)])
      .catch((error: unknown) => this.handleRequestError(error));
    if (ticket === undefined) return { status: 'refused' };
    if (ticket.status === 'ok') return { status: 'accepted', ticketId: ticket.id };
    if (isTokenUnregistered(ticket)) return { status: 'unregistered' };
    if (ticket.details?.error === 'MessageRateExceeded') {
      throw new Error('Push service deferred the message: errorCode=MessageRateExceeded');
    }
    this.logRefusal(ticket);
    return { status: 'refused' };
  }

  async findUnregisteredTokens(tickets: PushTicket[]): Promise<string[]> {
    const client = await this.loadClient();
    const unregisteredTicketIds = new Set<string>();
    for (const chunk of client.chunkPushNotificationReceiptIds(tickets.map(({ id }) => id))) {
      const receiptByTicketId = await client.getPushNotificationReceiptsAsync(chunk);
      for (const [ticketId, receipt] of Object.entries(receiptByTicketId)) {
        if (receipt.status === 'ok') continue;
        if (isTokenUnregistered(receipt)) unregisteredTicketIds.add(ticketId);
        else this.logRefusal(receipt);
      }
    }
    return tickets
      .filter(({ id }) => unregisteredTicketIds.has(id))
      .map(({ pushToken }) => pushToken);
  }

  async close(): Promise<void> {
    await (await this.connection)?.httpAgent.destroy();
  }

  private async loadClient() {
    return (await (this.connection ??= createClient(this.options))).client;
  }

  /** Omits the text of a response, which can contain the push token. */
  private handleRequestError(error: unknown): [] {
    const { data: response } = responseErrorSchema.safeParse(error);
    if (response === undefined) throw error;
    const { statusCode, code: errorCode } = response;
    const isPermanent = statusCode >= 400 && statusCode < 500 && ![408, 429].includes(statusCode);
    if (!isPermanent) throw new Error(`Push service is unavailable: statusCode=${statusCode}`);
    this.options.logger.warn({ statusCode, errorCode }, 'Push request was refused');
    return [];
  }

  private logRefusal(receipt: ExpoPushErrorReceipt): void {
    // receipt.message is omitted because it can contain the push token.
    this.options.logger.warn({ errorCode: receipt.details?.error }, 'Push message was refused');
  }
}
