export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Invalid sequences become U+FFFD. */
export function decodeUtf8(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}
