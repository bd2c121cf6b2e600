import { getMessagePath, type ChannelMessage } from '@sdc/contracts';
import { Webhook } from 'standardwebhooks';
import type { OutboundRequest } from '../../../platform/outbound/outbound-http-client';
import type { DestinationOfType } from '../channels/destinations';

export function buildWebhookRequest(
  { url, secret }: DestinationOfType<'webhook'>,
  message: ChannelMessage,
  currentTime: Date,
): OutboundRequest {
  const body = JSON.stringify(message);
  const headers = {
    'content-type': 'application/json',
    'webhook-id': message.id,
    'webhook-timestamp': String(Math.floor(currentTime.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(message.id, currentTime, body),
  };
  return { url, headers, body };
}

/** ntfy decodes RFC 2047 words, so text that looks like one is encoded too. */
function encodeHeaderText(text: string): string {
  return /[^ -~]|=\?/.test(text) ? `=?UTF-8?B?${Buffer.from(text).toString('base64')}?=` : text;
}

export function buildNtfyRequest(
  destination: DestinationOfType<'ntfy'>,
  message: ChannelMessage,
  publicUrl: string,
): OutboundRequest {
  const url = new URL(destination.url);
  url.pathname = url.pathname.replace(/\/$/, '');
  const headers = {
    'content-type': 'text/plain; charset=utf-8',
    title: encodeHeaderText(message.title),
    click: publicUrl + getMessagePath(message),
  };
  return { url: url.href, headers, body: message.body };
}
