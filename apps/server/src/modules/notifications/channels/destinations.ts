import { ECDH, randomBytes } from 'node:crypto';
import type { ChannelRequest } from '@sdc/contracts';
import { ServiceError } from '../../../platform/errors';
import { SecretCipher } from '../../../platform/secret-cipher';

export type Destination = { url: string } & (
  | { type: 'ntfy' }
  | { type: 'webhook'; secret: string }
  | { type: 'webPush'; keys: { p256dh: string; auth: string } }
);
export type DestinationOfType<Type> = Extract<Destination, { type: Type }>;

function requireCurvePoint(publicKey: string): void {
  try {
    ECDH.convertKey(publicKey, 'prime256v1', 'base64url');
  } catch (cause) {
    throw new ServiceError('invalid_request', 'body.keys.p256dh: Not a P-256 key', { cause });
  }
}

export function createDestination(
  request: Exclude<ChannelRequest, { type: 'email' }>,
): Destination {
  const { type, url } = request;
  switch (type) {
    case 'ntfy':
      return { type, url };
    case 'webhook':
      return { type, url, secret: `whsec_${randomBytes(32).toString('base64')}` };
    case 'webPush':
      requireCurvePoint(request.keys.p256dh);
      return { type, url, keys: request.keys };
  }
}

/** Destinations are stored encrypted, because a URL is often a credential too. */
export class DestinationCodec {
  private readonly cipher: SecretCipher;

  constructor(appSecret: string) {
    this.cipher = new SecretCipher(appSecret, 'notification-channels');
  }

  encryptDestination(destination: Destination): Promise<string> {
    return this.cipher.encryptText(JSON.stringify(destination));
  }

  async decryptDestination(encryptedDestination: string | null): Promise<Destination | null> {
    if (encryptedDestination === null) return null;
    return JSON.parse(await this.cipher.decryptText(encryptedDestination)) as Destination;
  }
}
