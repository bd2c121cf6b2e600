import type { Expo, ExpoPushErrorReceipt, ExpoPushMessage } from 'expo-server-sdk';
import type { Logger } from 'pino';
import type { Notifier, PushMessage, PushResult, PushTicket } from './notifier';

interface ExpoPushNotifierOptions {
  /** Required if the Expo project has enhanced push security enabled. */
  accessToken: string | null;
  logger: Logger;
}

function buildExpoMessage({ pushToken, notification }: PushMessage): ExpoPushMessage {
  const { id, type, title, body, nodeId, shareRequestId } = notification;
  return {
    to: pushToken,
    title,
    body,
    data: { id, type, nodeId, shareRequestId },
    sound: 'default',
    priority: 'high',
  };
}

function isTokenUnregistered(receipt: ExpoPushErrorReceipt): boolean {
  return receipt.details?.error === 'DeviceNotRegistered';
}

export class ExpoPushNotifier implements Notifier {
  private client: Expo | undefined;

  constructor(private readonly options: ExpoPushNotifierOptions) {}

  async sendMessages(messages: PushMessage[]): Promise<PushResult> {
    const client = await this.loadClient();
    const result: PushResult = { tickets: [], unregisteredTokens: [] };
    for (const chunk of client.chunkPushNotifications(messages.map(buildExpoMessage))) {
      const tickets = await client.sendPushNotificationsAsync(chunk);
      for (const [index, pushToken] of chunk.flatMap((message) => message.to).entries()) {
        const ticket = tickets[index];
        if (ticket === undefined) continue;
        if (ticket.status === 'ok') result.tickets.push({ id: ticket.id, pushToken });
        else if (isTokenUnregistered(ticket)) result.unregisteredTokens.push(pushToken);
        else this.logRefusal(ticket);
      }
    }
    return result;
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

  private async loadClient(): Promise<Expo> {
    // Imported on first use, so that a server without phones does not hold the SDK in memory.
    const { Expo } = await import('expo-server-sdk');
    this.client ??= new Expo({ accessToken: this.options.accessToken ?? undefined });
    return this.client;
  }

  private logRefusal(receipt: ExpoPushErrorReceipt): void {
    // receipt.message is omitted because it can contain the push token.
    this.options.logger.warn({ errorCode: receipt.details?.error }, 'Push message was refused');
  }
}
