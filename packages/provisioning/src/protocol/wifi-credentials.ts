import { z } from 'zod';
import { encodeUtf8 } from '../utf8';
import type { WifiNetwork } from './wifi-networks';

const MAX_SSID_BYTE_LENGTH = 32;
const MAX_PASSWORD_BYTE_LENGTH = 63;

export interface WifiCredentials extends Pick<WifiNetwork, 'ssid' | 'ssidBytes'> {
  /** Empty for an open network. */
  password: string;
}

type WifiFormError = 'ssidRequired' | 'ssidTooLong' | 'passwordRequired' | 'passwordTooLong';

function createBoundedTextSchema(maxByteLength: number, message: string | undefined) {
  return z.string().refine((text) => encodeUtf8(text).length <= maxByteLength, message);
}

/**
 * Rules of the Wi-Fi form for a listed `network`, whose `ssid` field is then ignored, or for a
 * typed SSID (null), which may name an open network. Nothing is trimmed.
 */
export function createWifiFormSchema(
  network: WifiNetwork | null,
  messages: Partial<Record<WifiFormError, string>> = {},
) {
  const ssidSchema = createBoundedTextSchema(MAX_SSID_BYTE_LENGTH, messages.ssidTooLong);
  const passwordSchema = createBoundedTextSchema(
    MAX_PASSWORD_BYTE_LENGTH,
    messages.passwordTooLong,
  );
  return z
    .object({
      ssid: network === null ? ssidSchema.min(1, messages.ssidRequired) : z.string(),
      password:
        network === null || network.security === 'open'
          ? passwordSchema
          : passwordSchema.min(1, messages.passwordRequired),
    })
    .transform(({ ssid, password }): WifiCredentials => ({
      ssid: network?.ssid ?? ssid,
      ssidBytes: network?.ssidBytes ?? encodeUtf8(ssid),
      password: network?.security === 'open' ? '' : password,
    }));
}

/** Such whitespace is sent, but is usually a typing mistake, so the form points it out. */
export function hasOuterWhitespace(text: string): boolean {
  return text !== text.trim();
}
