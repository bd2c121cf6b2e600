import { getRandomValues } from 'expo-crypto';

/** expo-crypto's own getRandomBytes can fall back to Math.random in a development build. */
export function getRandomBytes(byteCount: number): Uint8Array {
  return getRandomValues(new Uint8Array(byteCount));
}
