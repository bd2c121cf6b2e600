import { endpoints } from '@sdc/contracts';
import { MINUTE_MS } from '../../../platform/clock';
import { registerEndpoint, type HttpApp } from '../../../platform/http/register-endpoint';
import type { RateLimiterFactory } from '../../../platform/rate-limiter';
import type { ChannelSender } from '../senders/channel-sender';
import type { PhoneSender } from '../senders/phone-sender';
import type { WebPushEncoder } from '../senders/web-push-encoder';
import type { ChannelService } from './channels.service';

const TEST_RATE_LIMIT = { name: 'channel-test', limit: 30, windowMs: 10 * MINUTE_MS };

interface ChannelRouteDependencies {
  channelSender: ChannelSender;
  channelService: ChannelService;
  createRateLimiter: RateLimiterFactory;
  phoneSender: PhoneSender;
  webPushEncoder: WebPushEncoder;
}

export function registerChannelRoutes(
  app: HttpApp,
  {
    channelSender,
    channelService,
    createRateLimiter,
    phoneSender,
    webPushEncoder,
  }: ChannelRouteDependencies,
): void {
  const testLimiter = createRateLimiter(TEST_RATE_LIMIT);

  registerEndpoint(app, endpoints.listChannels, async ({ userId, sessionId }) => ({
    channels: await channelService.listChannels({ userId, sessionId }),
  }));
  registerEndpoint(app, endpoints.createChannel, ({ userId, sessionId, body }) =>
    channelService.createChannel({ userId, sessionId }, body),
  );
  registerEndpoint(app, endpoints.getChannel, ({ userId, sessionId, params }) =>
    channelService.getChannel({ userId, sessionId }, params.id),
  );
  registerEndpoint(app, endpoints.updateChannel, ({ userId, sessionId, params, body }) =>
    channelService.updateChannel({ userId, sessionId }, params.id, body),
  );
  registerEndpoint(app, endpoints.deleteChannel, ({ userId, params: { id } }) =>
    channelService.deleteChannel({ userId, id }),
  );
  registerEndpoint(app, endpoints.testChannel, async ({ userId, params: { id } }) => {
    const channel = await channelService.requireChannel({ userId, id });
    await testLimiter.consumeQuota(userId);
    return channelSender.sendTest(channel);
  });
  registerEndpoint(app, endpoints.getPhoneResult, async ({ sessionId }) => ({
    lastResult: await phoneSender.getLastResult(sessionId),
  }));
  registerEndpoint(app, endpoints.testPhone, async ({ userId, sessionId }) => {
    await testLimiter.consumeQuota(userId);
    return phoneSender.sendTest(sessionId);
  });
  registerEndpoint(app, endpoints.getWebPushKey, async () => ({
    publicKey: await webPushEncoder.getPublicKey(),
  }));
}
