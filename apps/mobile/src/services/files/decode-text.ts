function decodeUtf16(bytes: Uint8Array, { isLittleEndian }: { isLittleEndian: boolean }): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return Array.from({ length: Math.floor(bytes.length / 2) }, (_unused, index) =>
    String.fromCharCode(view.getUint16(index * 2, isLittleEndian)),
  ).join('');
}

/** Decodes the encodings that spreadsheets save. `TextDecoder` on phones has only UTF-8. */
export function decodeText(bytes: Uint8Array): string {
  const isLittleEndian = bytes[0] === 0xff && bytes[1] === 0xfe;
  const isBigEndian = bytes[0] === 0xfe && bytes[1] === 0xff;
  if (isLittleEndian || isBigEndian) return decodeUtf16(bytes.subarray(2), { isLittleEndian });
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  }
}
