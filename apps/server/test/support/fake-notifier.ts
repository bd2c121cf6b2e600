import { randomUUID } from 'node:crypto';
import type { Notifier, PushMessage, PushTicket } from '../../src/modules/notifications/notifier';

/** Records push messages, and reports the tokens that a test has marked as unregistered. */
export class FakeNotifier implements Notifier {
  readonly messages: PushMessage[] = [];
  readonly tokensUnregisteredInTicket = new Set<string>();
  readonly tokensUnregisteredInReceipt = new Set<string>();

  async sendMessages(messages: PushMessage[]) {
    this.messages.push(...messages);
    const pushTokens = messages.map(({ pushToken }) => pushToken);
    return {
      tickets: pushTokens
        .filter((pushToken) => !this.tokensUnregisteredInTicket.has(pushToken))
        .map((pushToken) => ({ id: randomUUID(), pushToken })),
      unregisteredTokens: pushTokens.filter((token) => this.tokensUnregisteredInTicket.has(token)),
    };
  }

  async findUnregisteredTokens(tickets: PushTicket[]) {
    return tickets
      .map(({ pushToken }) => pushToken)
      .filter((pushToken) => this.tokensUnregisteredInReceipt.has(pushToken));
  }

  listNotifications(pushToken: string) {
    return this.messages
      .filter((message) => message.pushToken === pushToken)
      .map(({ notification }) => notification);
  }
}
