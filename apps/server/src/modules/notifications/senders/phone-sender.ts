import type { ChannelMessage, DeliveryResult } from '@sdc/contracts';
import type { Platform } from '../../../platform/platform';
import type { SessionService } from '../../accounts';
import type { Notifier, PushResult } from '../notifier';
import { PushRepository } from '../push.repository';
import { buildLastResult, buildTestMessage } from './channel-sender';

type AttemptStatus = PushResult['status'] | 'unavailable';

const ERROR_BY_STATUS: Record<AttemptStatus, string | undefined> = {
  accepted: undefined,
  unregistered: 'Notifications are off on this phone. Turn them on again.',
  refused: 'The push service refused it. The person who runs the server finds why in its log.',
  unavailable: "The server couldn't reach the push service.",
};

function buildResult(status: AttemptStatus): DeliveryResult {
  return { isDelivered: status === 'accepted', error: ERROR_BY_STATUS[status] };
}

interface PhoneSenderDependencies extends Pick<Platform, 'clock' | 'database' | 'logger'> {
  notifier: Notifier;
  sessionService: SessionService;
}

/** Makes one attempt to deliver a message to a phone, and stores the result. */
export class PhoneSender {
  private readonly repository: PushRepository;

  constructor(private readonly dependencies: PhoneSenderDependencies) {
    this.repository = new PushRepository(dependencies.database);
  }

  getLastResult(sessionId: string) {
    return this.repository.findResult(sessionId);
  }

  async sendTest(sessionId: string): Promise<DeliveryResult> {
    const { clock, sessionService } = this.dependencies;
    const pushToken = await sessionService.getPushToken(sessionId);
    if (pushToken === null) return buildResult('unregistered');
    return buildResult(await this.sendMessage(pushToken, buildTestMessage(clock)));
  }

  async sendMessage(
    pushToken: string,
    notification: ChannelMessage,
    stopSignal?: AbortSignal,
  ): Promise<AttemptStatus> {
    const { clock, logger, notifier, sessionService } = this.dependencies;
    const result = await notifier
      .sendMessage({ pushToken, notification })
      .catch((error: unknown) => {
        stopSignal?.throwIfAborted();
        logger.warn({ err: error }, 'Push service is unavailable');
        return { status: 'unavailable' } as const;
      });
    if (result.status === 'unregistered') await sessionService.removePushTokens([pushToken]);
    if (result.status === 'accepted') {
      await this.repository.insertTicket({ id: result.ticketId, pushToken }, clock.getDate());
    }
    const lastResult = buildLastResult(clock, notification, buildResult(result.status));
    await this.repository.saveResult(pushToken, lastResult);
    return result.status;
  }
}
