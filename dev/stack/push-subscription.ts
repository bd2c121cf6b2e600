import { createDecipheriv, createECDH, hkdfSync, randomBytes } from 'node:crypto';

const TAG_LENGTH = 16;

/** The browser's side of Web Push encryption (RFC 8291), independent of the server's library. */
export function createPushSubscription() {
  const keyPair = createECDH('prime256v1');
  const publicKey = keyPair.generateKeys();
  const authSecret = randomBytes(16);

  function decryptMessage(body: Buffer): unknown {
    const salt = body.subarray(0, 16);
    const recordOffset = 21 + body.readUInt8(20);
    const senderKey = body.subarray(21, recordOffset);
    const keyInfo = Buffer.concat([Buffer.from('WebPush: info\0'), publicKey, senderKey]);
    const secret = hkdfSync('sha256', keyPair.computeSecret(senderKey), authSecret, keyInfo, 32);
    const deriveBytes = (label: string, length: number) =>
      Buffer.from(
        hkdfSync('sha256', Buffer.from(secret), salt, `Content-Encoding: ${label}\0`, length),
      );
    const decipher = createDecipheriv(
      'aes-128-gcm',
      deriveBytes('aes128gcm', 16),
      deriveBytes('nonce', 12),
    ).setAuthTag(body.subarray(-TAG_LENGTH));
    const record = decipher.update(body.subarray(recordOffset, -TAG_LENGTH));
    decipher.final();
    // The byte 2 separates the last record's content from its padding.
    return JSON.parse(record.subarray(0, record.lastIndexOf(2)).toString());
  }

  const keys = { p256dh: publicKey.toString('base64url'), auth: authSecret.toString('base64url') };
  return { keys, decryptMessage };
}
