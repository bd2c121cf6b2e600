import { compactDecrypt, CompactEncrypt } from 'jose';
import { deriveKey } from './config/config';

/** Encrypts stored secrets under a key that is derived from APP_SECRET for one `purpose`. */
export class SecretCipher {
  private readonly key: Uint8Array;

  constructor(appSecret: string, purpose: string) {
    this.key = deriveKey(appSecret, purpose);
  }

  encryptText(text: string): Promise<string> {
    return new CompactEncrypt(Buffer.from(text))
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .encrypt(this.key);
  }

  async decryptText(ciphertext: string): Promise<string> {
    const { plaintext } = await compactDecrypt(ciphertext, this.key);
    return Buffer.from(plaintext).toString();
  }
}
