import { hkdfSync } from 'node:crypto';

type KeyPurpose = 'access-token' | 'verification-code' | 'certificate-authority';

/** Derives an independent 256-bit key for each purpose from APP_SECRET. */
export function deriveKey(appSecret: string, purpose: KeyPurpose): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', appSecret, 'smart-device-control', purpose, 32));
}
