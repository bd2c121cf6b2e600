import { getMessagePath, type ChannelMessage } from '@sdc/contracts';
import { DAY_MS } from '../../../platform/clock';
import type { OutboundRequest } from '../../../platform/outbound/outbound-http-client';
import type { Platform } from '../../../platform/platform';
import { SecretCipher } from '../../../platform/secret-cipher';
import type { DestinationOfType } from '../channels/destinations';

/** Imported on first use, so that a server without subscriptions does not hold it in memory. */
function importWebPush() {
  return import('web-push');
}

/** Encrypts messages for browsers (RFC 8291) and signs them with the server's key (RFC 8292). */
export class WebPushEncoder {
  private readonly cipher: SecretCipher;

  constructor(private readonly dependencies: Pick<Platform, 'config' | 'database'>) {
    this.cipher = new SecretCipher(dependencies.config.appSecret, 'web-push');
  }

  async getPublicKey(): Promise<string> {
    return (await this.loadKeys()).publicKey;
  }

  async buildRequest(
    { url, keys }: DestinationOfType<'webPush'>,
    message: ChannelMessage,
  ): Promise<OutboundRequest> {
    const webPush = await importWebPush();
    const { publicKey, encryptedPrivateKey } = await this.loadKeys();
    const privateKey = await this.cipher.decryptText(encryptedPrivateKey);
    // The subject must be an https: or mailto: URL.
    const subject = this.dependencies.config.publicUrl.replace(/^http:/, 'https:');
    const { headers, body } = webPush.generateRequestDetails(
      { endpoint: url, keys },
      JSON.stringify({ ...message, path: getMessagePath(message) }),
      { TTL: DAY_MS / 1000, urgency: 'high', vapidDetails: { subject, publicKey, privateKey } },
    );
    return { url, headers, body };
  }

  /** Creates the key pair at its first use. Of two processes that do so at once, the first wins. */
  private async loadKeys() {
    const { database } = this.dependencies;
    const query = database.selectFrom('webPushKeys').select(['publicKey', 'encryptedPrivateKey']);
    const storedKeys = await query.executeTakeFirst();
    if (storedKeys !== undefined) return storedKeys;
    const { publicKey, privateKey } = (await importWebPush()).generateVAPIDKeys();
    await database
      .insertInto('webPushKeys')
      .values({ publicKey, encryptedPrivateKey: await this.cipher.encryptText(privateKey) })
      .onConflict((builder) => builder.doNothing())
      .execute();
    return query.executeTakeFirstOrThrow();
  }
}
