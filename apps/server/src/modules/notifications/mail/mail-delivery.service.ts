import type { Notification } from '@sdc/contracts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../platform/clock';
import { runTransaction, type TransactionScope } from '../../../platform/database/transaction';
import type { JobEnqueuer } from '../../../platform/jobs/job-queue';
import type { Platform } from '../../../platform/platform';
import type { NodeAccessService } from '../../nodes';
import { ChannelRepository } from '../channels/channels.repository';
import { RETRY_DELAYS_MS, selectPermittedDeliveries, type Delivery } from '../delivery';
import type { ChannelSender } from '../senders/channel-sender';
import { summarizeMessages } from './notification-mail';
import { NotificationMailRepository } from './notification-mails.repository';

/** After this many mails in an hour, a user gets one per `SUMMARY_INTERVAL_MS`. */
export const HOURLY_MAIL_COUNT = 5;
export const SUMMARY_INTERVAL_MS = 15 * MINUTE_MS;
/** Outlasts the retries. */
const RETENTION_MS = 2 * DAY_MS;

/** A fallback omits these, which need no attention or have a mail of their own. */
const OPTIONAL_TYPES = new Set<Notification['type']>([
  'shareRequest.accepted',
  'shareRequest.declined',
  'node.historyLimited',
  'account.passwordReset',
]);

interface MailJob {
  userId: string;
  notificationId: string;
}

interface MailDependencies extends Pick<Platform, 'clock' | 'config' | 'database' | 'jobQueue'> {
  channelSender: ChannelSender;
  nodeAccessService: NodeAccessService;
}

/** Mails notifications, and combines those that arrive faster than a user should get mail. */
export class MailDeliveryService {
  private readonly repository: NotificationMailRepository;
  private readonly enqueueJobs: JobEnqueuer<MailJob>;

  constructor(private readonly dependencies: MailDependencies) {
    this.repository = new NotificationMailRepository(dependencies.database);
    this.enqueueJobs = dependencies.jobQueue.defineJob<MailJob>({
      type: 'notification-mail',
      concurrency: 4,
      retryDelaysMs: RETRY_DELAYS_MS,
      getGroupKey: ({ userId }) => `mail:${userId}`,
      runJob: (job) => this.runJob(job),
    });
  }

  async enqueueDeliveries(scope: TransactionScope, deliveries: Delivery[]): Promise<void> {
    if (this.dependencies.config.mail === null) return;
    const repository = new NotificationMailRepository(scope.transaction);
    const settings = await repository.listMailSettings(deliveries.map(({ userId }) => userId));
    const mailedDeliveries = deliveries.filter(({ userId, notification }) => {
      const user = settings.find((row) => row.userId === userId);
      if (user === undefined || user.isEnabled === false) return false;
      if (user.isFallback === false) return true;
      return !user.hasPush && !OPTIONAL_TYPES.has(notification.type);
    });
    if (mailedDeliveries.length === 0) return;
    await this.enqueueJobs(scope, await repository.insertDeliveries(mailedDeliveries));
  }

  /** Mails `delivery` if the failure has left its user without working push. */
  handlePushFailure(delivery: Delivery): Promise<void> {
    const { database } = this.dependencies;
    return runTransaction(database, (scope) => this.enqueueDeliveries(scope, [delivery]));
  }

  deleteExpiredRows(currentTime: Date): Promise<void> {
    return this.repository.deleteRowsBefore(new Date(currentTime.getTime() - RETENTION_MS));
  }

  private async runJob(job: MailJob): Promise<void> {
    // The job of the newest notification sends the older ones too.
    if ((await this.repository.findNewestUnsentId(job.userId)) !== job.notificationId) return;
    const dueAt = await this.findDeferralTime(job.userId);
    if (dueAt === null) return this.sendUnsentDeliveries(job.userId);
    return runTransaction(this.dependencies.database, (scope) =>
      this.enqueueJobs(scope, [job], { dueAt }),
    );
  }

  /** Returns null if the user may get a mail now. */
  private async findDeferralTime(userId: string): Promise<Date | null> {
    const currentTime = this.dependencies.clock.getDate();
    const startTime = new Date(currentTime.getTime() - HOUR_MS);
    const mailTimes = await this.repository.listMailTimes(userId, startTime, currentTime);
    const dueAt = new Date((mailTimes[0]?.getTime() ?? 0) + SUMMARY_INTERVAL_MS);
    return mailTimes.length >= HOURLY_MAIL_COUNT && dueAt > currentTime ? dueAt : null;
  }

  private async sendUnsentDeliveries(userId: string): Promise<void> {
    const { channelSender, clock, database, nodeAccessService } = this.dependencies;
    const channelRepository = new ChannelRepository(database);
    await channelRepository.insertDefaultMailChannel(userId);
    const channels = await channelRepository.listChannels({ userId });
    const channel = channels.find(({ type, isEnabled }) => type === 'email' && isEnabled);
    const candidates = await this.repository.listUnsentDeliveries(userId);
    const deliveries = channel
      ? await selectPermittedDeliveries(nodeAccessService, candidates)
      : [];
    await this.repository.deleteDeliveries(candidates.filter((item) => !deliveries.includes(item)));

    const notifications = deliveries.map(({ notification }) => notification);
    const newest = notifications.at(-1);
    if (channel === undefined || newest === undefined) return;
    const message = {
      ...newest,
      ...(notifications.length > 1 && summarizeMessages(notifications)),
    };
    const { isDelivered } = await channelSender.sendMessage(channel, message);
    if (!isDelivered) throw new Error(`Mail was not sent: channelId=${channel.id}`);
    await this.repository.markDeliveriesSent(deliveries, clock.getDate());
  }
}
