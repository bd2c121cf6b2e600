import { randomUUID } from 'node:crypto';
import type {
  Notifier,
  PushMessage,
  PushResult,
  PushTicket,
} from '../../src/modules/notifications/notifier';

/** Records push messages, and reports the tokens that a test has marked as unregistered. */
export class FakeNotifier implements Notifier {
  readonly messages: PushMessage[] = [];
  readonly tokensUnregisteredInTicket = new Set<string>();
  readonly tokensUnregisteredInReceipt = new Set<string>();

  async sendMessage(message: PushMessage): Promise<PushResult> {
    this.messages.push(message);
    return this.tokensUnregisteredInTicket.has(message.pushToken)
      ? { status: 'unregistered' }
      : { status: 'accepted', ticketId: randomUUID() };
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
