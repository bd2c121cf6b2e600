export interface ByteRange {
  startOffset: number;
  /** Exclusive. */
  endOffset: number;
}

/**
 * Returns null for a `header` that RFC 9110 lets a server ignore: a malformed one, or one with
 * several ranges. A range that is not satisfiable has `startOffset >= endOffset`.
 */
export function parseByteRange(header: string | undefined, size: number): ByteRange | null {
  const [, first = '', last = ''] = /^bytes=(\d*)-(\d*)$/i.exec(header ?? '') ?? [];
  if (first === '') {
    return last === '' ? null : { startOffset: Math.max(size - Number(last), 0), endOffset: size };
  }
  const endOffset = last === '' ? size : Math.min(Number(last) + 1, size);
  return { startOffset: Number(first), endOffset };
}
