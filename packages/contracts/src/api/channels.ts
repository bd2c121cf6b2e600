import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { idempotencyKeySchema, idPathSchema, idSchema, timestampSchema } from './fields';
import type { Notification } from './notifications';

export const MAX_CHANNEL_COUNT = 20;
export const CHANNELS_SCREEN_PATH = '/settings/notifications';
const MAX_URL_LENGTH = 2000;

/** What a channel delivers. A test and a mailed summary are in no feed. */
export type ChannelMessage = Omit<Notification, 'type'> & {
  type: Notification['type'] | 'channel.test' | 'channel.summary';
};

/** Returns the app's screen on which the user can act on a delivered message. */
export function getMessagePath({ type, ruleId }: Pick<ChannelMessage, 'type' | 'ruleId'>): string {
  if (type === 'channel.test' || type === 'account.channelsDisabled') return CHANNELS_SCREEN_PATH;
  if (ruleId !== undefined) return `/rules/${encodeURIComponent(ruleId)}`;
  return type === 'shareRequest.received' ? '/sharing-requests' : '/notifications';
}

const channelUrlSchema = z
  .string()
  .trim()
  .overwrite((url) => (/^([a-z]+:\/|https?[:/])/i.test(url) ? url : `https://${url}`))
  .max(MAX_URL_LENGTH, `Use at most ${MAX_URL_LENGTH} characters`)
  .regex(/^[^\s\p{Cc}\p{Cs}]*$/u, 'Remove the spaces from the address')
  .check(z.url({ protocol: /^https?$/, error: 'Enter an address that starts with https://' }));

export const URL_SCHEMA_BY_CHANNEL_TYPE = {
  webhook: channelUrlSchema,
  ntfy: channelUrlSchema.regex(
    /^\w+:\/\/[^?#]+\/[\w-]{1,64}\/?([?#]|$)/,
    'End the address with your topic, as in ntfy.sh/my-topic',
  ),
};
export type UrlChannelType = keyof typeof URL_SCHEMA_BY_CHANNEL_TYPE;

const isEnabledSchema = z.boolean().optional();
const isFallbackSchema = z
  .boolean()
  .optional()
  .describe('Of `email`: sends only what needs attention, and only while the user has no push.');

const channelRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('email'), isEnabled: isEnabledSchema, isFallback: isFallbackSchema }),
  z.object({
    type: z.literal('webPush'),
    isEnabled: isEnabledSchema,
    url: channelUrlSchema.describe("The subscription's `endpoint`."),
    keys: z.object({
      p256dh: z.string().regex(/^[\w-]{87}=?$/),
      auth: z.string().regex(/^[\w-]{22}(==)?$/),
    }),
  }),
  z.object({
    type: z.literal('ntfy'),
    isEnabled: isEnabledSchema,
    url: URL_SCHEMA_BY_CHANNEL_TYPE.ntfy,
    idempotencyKey: idempotencyKeySchema,
  }),
  z.object({
    type: z.literal('webhook'),
    isEnabled: isEnabledSchema,
    url: channelUrlSchema,
    idempotencyKey: idempotencyKeySchema,
  }),
]);
export type ChannelRequest = z.infer<typeof channelRequestSchema>;

const channelChangesSchema = z.object({
  isEnabled: isEnabledSchema,
  isFallback: isFallbackSchema,
  url: channelUrlSchema.optional(),
  version: z.int32().optional(),
});
export type ChannelChanges = z.infer<typeof channelChangesSchema>;

const deliveryResultSchema = z.object({
  isDelivered: z.boolean().describe('The receiving server accepted the message.'),
  error: z.string().optional().describe('The cause of a failure, as text for the user.'),
});
export type DeliveryResult = z.infer<typeof deliveryResultSchema>;

const lastResultSchema = deliveryResultSchema
  .extend({ attemptedAt: timestampSchema, isTest: z.boolean() })
  .nullable();

const channelSchema = z.object({
  id: idSchema,
  type: z.enum(['email', 'webPush', 'ntfy', 'webhook']),
  url: z.string().optional().describe('Of `ntfy` and `webhook`.'),
  clientName: z.string().optional().describe("Of `webPush`: the name of the browser's session."),
  isCurrent: z.boolean().optional().describe("Of `webPush`: it is the calling session's."),
  isEnabled: z.boolean(),
  isFallback: isFallbackSchema,
  lastResult: lastResultSchema,
  version: z.int(),
});
export type Channel = z.infer<typeof channelSchema>;

const createdChannelSchema = channelSchema.extend({
  secret: z.string().optional().describe('Of `webhook`: the key of its signatures.'),
});
export type CreatedChannel = z.infer<typeof createdChannelSchema>;

export const channelEndpoints = {
  listChannels: {
    method: 'GET',
    path: '/api/account/channels',
    summary: 'List the notification channels of the account, oldest first',
    successStatus: 200,
    response: z.object({ channels: z.array(channelSchema) }),
  },
  createChannel: {
    method: 'POST',
    path: '/api/account/channels',
    summary: "Add a channel, or replace the account's e-mail or the session's Web Push channel",
    body: channelRequestSchema,
    successStatus: 201,
    response: createdChannelSchema,
  },
  getChannel: {
    method: 'GET',
    path: '/api/account/channels/:id',
    summary: 'Get a notification channel',
    params: idPathSchema,
    successStatus: 200,
    response: channelSchema,
  },
  updateChannel: {
    method: 'PATCH',
    path: '/api/account/channels/:id',
    summary: 'Change a notification channel',
    params: idPathSchema,
    body: channelChangesSchema,
    successStatus: 200,
    response: channelSchema,
  },
  deleteChannel: {
    method: 'DELETE',
    path: '/api/account/channels/:id',
    summary: 'Remove a notification channel',
    params: idPathSchema,
    successStatus: 204,
  },
  testChannel: {
    method: 'POST',
    path: '/api/account/channels/:id/test',
    summary: 'Send a test message once and wait for the result',
    params: idPathSchema,
    successStatus: 200,
    response: deliveryResultSchema,
  },
  getPhoneResult: {
    method: 'GET',
    path: '/api/account/push-token/result',
    summary: "Get the result of the last message to the current session's push token",
    successStatus: 200,
    response: z.object({ lastResult: lastResultSchema }),
  },
  testPhone: {
    method: 'POST',
    path: '/api/account/push-token/test',
    summary: "Send a test message to the current session's push token and wait for the result",
    successStatus: 200,
    response: deliveryResultSchema,
  },
  getWebPushKey: {
    method: 'GET',
    path: '/api/web-push-key',
    summary: 'Get the `applicationServerKey` with which a browser subscribes',
    successStatus: 200,
    response: z.object({ publicKey: z.base64url() }),
  },
} as const satisfies EndpointTable;
