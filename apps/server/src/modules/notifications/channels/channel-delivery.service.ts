import type { TransactionScope } from '../../../platform/database/transaction';
import type { JobEnqueuer } from '../../../platform/jobs/job-queue';
import type { Platform } from '../../../platform/platform';
import type { NodeAccessService } from '../../nodes';
import {
  isDeliveryPermitted,
  MAX_BACKLOG_LENGTH,
  RETRY_DELAYS_MS,
  type Delivery,
} from '../delivery';
import type { MailDeliveryService } from '../mail/mail-delivery.service';
import type { ChannelSender } from '../senders/channel-sender';
import { ChannelRepository } from './channels.repository';

/** A channel has one request at a time, and a request that waits costs only its socket. */
const CONCURRENT_CHANNEL_COUNT = 250;

type ChannelJob = Delivery & { channelId: string };

interface ChannelDeliveryDependencies extends Pick<Platform, 'database' | 'jobQueue'> {
  channelSender: ChannelSender;
  mailDeliveryService: MailDeliveryService;
  nodeAccessService: NodeAccessService;
}

/** Delivers notifications to Web Push, ntfy and webhook channels, with one job for each. */
export class ChannelDeliveryService {
  private readonly enqueueJobs: JobEnqueuer<ChannelJob>;

  constructor(private readonly dependencies: ChannelDeliveryDependencies) {
    this.enqueueJobs = dependencies.jobQueue.defineJob<ChannelJob>({
      type: 'channel-delivery',
      concurrency: CONCURRENT_CHANNEL_COUNT,
      retryDelaysMs: RETRY_DELAYS_MS,
      getGroupKey: ({ channelId }) => channelId,
      maxGroupLength: MAX_BACKLOG_LENGTH,
      runJob: (job, stopSignal) => this.sendDelivery(job, stopSignal),
    });
  }

  async enqueueDeliveries(scope: TransactionScope, deliveries: Delivery[]): Promise<void> {
    const channels = await new ChannelRepository(scope.transaction).listReceivingChannels(
      deliveries.map(({ userId }) => userId),
    );
    const jobs = deliveries.flatMap((delivery) =>
      channels
        .filter(({ userId }) => userId === delivery.userId)
        .map(({ id }) => ({ ...delivery, channelId: id })),
    );
    await this.enqueueJobs(scope, jobs);
  }

  private async sendDelivery({ channelId: id, ...delivery }: ChannelJob, stopSignal: AbortSignal) {
    const { channelSender, database, mailDeliveryService, nodeAccessService } = this.dependencies;
    const { userId, notification } = delivery;
    const [channel] = await new ChannelRepository(database).listChannels({ userId, id });
    if (!channel?.isEnabled || !(await isDeliveryPermitted(nodeAccessService, delivery))) return;

    const { error } = await channelSender.sendMessage(channel, notification, stopSignal);
    if (error === undefined) return;
    if (channel.type === 'webPush') await mailDeliveryService.handlePushFailure(delivery);
    throw new Error(`Delivery failed: channelId=${id}, error=${error}`);
  }
}
