import { randomUUID } from 'node:crypto';
import type { ChannelMessage, DeliveryResult } from '@sdc/contracts';
import type { Clock } from '../../../platform/clock';
import { PRODUCT_NAME } from '../../../platform/config/config';
import type { MailService } from '../../../platform/mail/mail.service';
import type { OutboundHttpClient } from '../../../platform/outbound/outbound-http-client';
import type { Platform } from '../../../platform/platform';
import { ChannelRepository, type ChannelRow } from '../channels/channels.repository';
import type { Destination, DestinationCodec } from '../channels/destinations';
import { buildNotificationMail } from '../mail/notification-mail';
import { describeError, describeStatus } from './failure-text';
import { buildNtfyRequest, buildWebhookRequest } from './request-builders';
import type { WebPushEncoder } from './web-push-encoder';

/** With these, a push service says that the subscription has ended (RFC 8030). */
const UNSUBSCRIBED_STATUSES = [404, 410];

interface ChannelSenderDependencies extends Pick<Platform, 'clock' | 'config' | 'database'> {
  destinationCodec: DestinationCodec;
  httpClient: OutboundHttpClient;
  logger: Platform['logger'];
  mailService: MailService;
  webPushEncoder: WebPushEncoder;
}

export function buildTestMessage(clock: Clock): ChannelMessage {
  return {
    id: randomUUID(),
    type: 'channel.test',
    title: 'Test notification',
    body: `Notifications from ${PRODUCT_NAME} reach you here.`,
    nodeId: null,
    shareRequestId: null,
    createdAt: clock.getDate().toISOString(),
    isRead: false,
  };
}

export function buildLastResult(clock: Clock, { type }: ChannelMessage, result: DeliveryResult) {
  return { ...result, attemptedAt: clock.getDate().toISOString(), isTest: type === 'channel.test' };
}

/** Makes one attempt to deliver a message to a channel, and stores the result. */
export class ChannelSender {
  private readonly repository: ChannelRepository;

  constructor(private readonly dependencies: ChannelSenderDependencies) {
    this.repository = new ChannelRepository(dependencies.database);
  }

  sendTest(channel: ChannelRow): Promise<DeliveryResult> {
    return this.sendMessage(channel, buildTestMessage(this.dependencies.clock));
  }

  async sendMessage(
    channel: ChannelRow,
    message: ChannelMessage,
    stopSignal?: AbortSignal,
  ): Promise<DeliveryResult> {
    const { clock, logger } = this.dependencies;
    const error = await this.transmitMessage(channel, message, stopSignal).catch(
      (cause: unknown) => {
        stopSignal?.throwIfAborted();
        logger.info({ err: cause, channelId: channel.id }, 'Channel is unreachable');
        return describeError(cause);
      },
    );
    const result = { isDelivered: error === undefined, error };
    await this.repository.saveResult(channel, buildLastResult(clock, message, result));
    return result;
  }

  /** Resolves to the description of the receiver's refusal, if there is one. */
  private async transmitMessage(
    channel: ChannelRow,
    message: ChannelMessage,
    signal?: AbortSignal,
  ) {
    const { config, destinationCodec, httpClient, mailService } = this.dependencies;
    const destination = await destinationCodec.decryptDestination(channel.encryptedDestination);
    if (destination === null) {
      await mailService.sendMail(channel.email, buildNotificationMail(message, config.publicUrl));
      return undefined;
    }
    const request = await this.buildRequest(destination, message);
    const status = await httpClient.postRequest(request, signal);
    if (destination.type === 'webPush' && UNSUBSCRIBED_STATUSES.includes(status)) {
      await this.repository.deleteChannel(channel.id);
      return 'The browser no longer accepts notifications. Turn them on again there.';
    }
    return status >= 200 && status < 300 ? undefined : describeStatus(status);
  }

  private buildRequest(destination: Destination, message: ChannelMessage) {
    const { clock, config, webPushEncoder } = this.dependencies;
    switch (destination.type) {
      case 'webhook':
        return buildWebhookRequest(destination, message, clock.getDate());
      case 'ntfy':
        return buildNtfyRequest(destination, message, config.publicUrl);
      case 'webPush':
        return webPushEncoder.buildRequest(destination, message);
    }
  }
}
