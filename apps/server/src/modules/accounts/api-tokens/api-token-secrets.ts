import { createHmac, hash, randomBytes } from 'node:crypto';
import { deriveKey } from '../../../platform/config/config';

/** Distinguishes an API token from an access token, also for secret scanners. */
export const API_TOKEN_PREFIX = 'sdc_';
const CHECKSUM_LENGTH = 12;

/** A secret is hexadecimal, so that a double click selects all of it. */
export class ApiTokenSecrets {
  private readonly key: Uint8Array;

  constructor(appSecret: string) {
    this.key = deriveKey(appSecret, 'api-token');
  }

  generateSecret(): string {
    return this.appendChecksum(API_TOKEN_PREFIX + randomBytes(24).toString('hex'));
  }

  /** Spares the database the query for a secret that this server never issued. */
  hasValidChecksum(secret: string): boolean {
    return secret === this.appendChecksum(secret.slice(0, -CHECKSUM_LENGTH));
  }

  hashSecret(secret: string): Buffer {
    return hash('sha256', secret, 'buffer');
  }

  private appendChecksum(text: string): string {
    const digest = createHmac('sha256', this.key).update(text).digest('hex');
    return text + digest.slice(0, CHECKSUM_LENGTH);
  }
}
