import { MINUTE_MS } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import type { SessionService } from '../accounts';
import type { AddressedNotification } from './notifications.repository';
import type { Notifier } from './notifier';
import { PushTicketRepository } from './push-tickets.repository';

/** Expo recommends this delay between a message and the request for its receipt. */
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

interface PushDependencies extends Pick<Platform, 'database' | 'clock'> {
  sessionService: SessionService;
  notifier: Notifier;
}

/** Sends notifications to the phones of their recipients and removes unregistered push tokens. */
export class PushService {
  private readonly repository: PushTicketRepository;

  constructor(private readonly dependencies: PushDependencies) {
    this.repository = new PushTicketRepository(dependencies.database);
  }

  async sendNotifications(notifications: AddressedNotification[]): Promise<void> {
    const { sessionService, notifier, clock } = this.dependencies;
    const sessions = await sessionService.listPushTokens(notifications.map(({ userId }) => userId));
    const messages = notifications.flatMap(({ userId, notification }) =>
      sessions
        .filter((session) => session.userId === userId)
        .map(({ pushToken }) => ({ pushToken, notification })),
    );
    if (messages.length === 0) return;

    const { tickets, unregisteredTokens } = await notifier.sendMessages(messages);
    await this.repository.insertTickets(tickets, clock.getDate());
    if (unregisteredTokens.length > 0) await sessionService.removePushTokens(unregisteredTokens);
  }

  /** Reads the receipts that are due. The tickets are kept for the next call if that fails. */
  async processReceipts(currentTime: Date): Promise<void> {
    const { sessionService, notifier } = this.dependencies;
    const createdBefore = new Date(currentTime.getTime() - RECEIPT_DELAY_MS);
    const tickets = await this.repository.listTickets(createdBefore);
    if (tickets.length === 0) return;

    await sessionService.removePushTokens(await notifier.findUnregisteredTokens(tickets));
    await this.repository.deleteTickets(createdBefore);
  }
}
