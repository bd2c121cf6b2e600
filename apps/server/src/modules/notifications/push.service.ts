import { MINUTE_MS } from '../../platform/clock';
import type { TransactionScope } from '../../platform/database/transaction';
import type { JobEnqueuer } from '../../platform/jobs/job-queue';
import type { Platform } from '../../platform/platform';
import type { SessionService } from '../accounts';
import type { NodeAccessService } from '../nodes';
import {
  isDeliveryPermitted,
  MAX_BACKLOG_LENGTH,
  RETRY_DELAYS_MS,
  type Delivery,
} from './delivery';
import type { MailDeliveryService } from './mail/mail-delivery.service';
import type { Notifier } from './notifier';
import { PushRepository } from './push.repository';
import type { PhoneSender } from './senders/phone-sender';

/** Expo recommends this delay between a message and the request for its receipt. */
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

/** The limit of Expo's SDK. */
const CONCURRENT_REQUEST_COUNT = 6;

type PushJob = Delivery & { pushToken: string };

interface PushDependencies extends Pick<Platform, 'database' | 'jobQueue'> {
  mailDeliveryService: MailDeliveryService;
  nodeAccessService: NodeAccessService;
  phoneSender: PhoneSender;
  sessionService: SessionService;
  notifier: Notifier;
}

/** Sends notifications to the phones of their recipients and removes unregistered push tokens. */
export class PushService {
  private readonly repository: PushRepository;
  private readonly enqueueJobs: JobEnqueuer<PushJob>;

  constructor(private readonly dependencies: PushDependencies) {
    this.repository = new PushRepository(dependencies.database);
    this.enqueueJobs = dependencies.jobQueue.defineJob<PushJob>({
      type: 'push',
      concurrency: CONCURRENT_REQUEST_COUNT,
      retryDelaysMs: RETRY_DELAYS_MS,
      getGroupKey: ({ userId }) => `push:${userId}`,
      maxGroupLength: MAX_BACKLOG_LENGTH,
      runJob: (job, stopSignal) => this.sendMessage(job, stopSignal),
    });
  }

  /** Stores one job per phone, so that a failure affects no other phone. */
  async enqueueDeliveries(scope: TransactionScope, deliveries: Delivery[]): Promise<void> {
    const userIds = deliveries.map(({ userId }) => userId);
    const sessions = await new PushRepository(scope.transaction).listPushTokens(userIds);
    const jobs = deliveries.flatMap((delivery) =>
      sessions
        .filter((session) => session.userId === delivery.userId)
        .map(({ pushToken }) => ({ ...delivery, pushToken })),
    );
    await this.enqueueJobs(scope, jobs);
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

  private async sendMessage({ pushToken, ...delivery }: PushJob, stopSignal: AbortSignal) {
    const { mailDeliveryService, nodeAccessService, phoneSender } = this.dependencies;
    const { userId, notification } = delivery;
    // The user may have signed out of the phone since the job was stored.
    const sessions = await this.repository.listPushTokens([userId]);
    if (!sessions.some((session) => session.pushToken === pushToken)) return;
    if (!(await isDeliveryPermitted(nodeAccessService, delivery))) return;

    const status = await phoneSender.sendMessage(pushToken, notification, stopSignal);
    if (status === 'accepted') return;
    await mailDeliveryService.handlePushFailure(delivery);
    if (status === 'unavailable') throw new Error(`Push was not sent: id=${notification.id}`);
  }
}
