import type { Writable } from 'node:stream';

const MIN_CHUNK_BYTES = 64 * 1024;

/** Repeats `data` as fast as the peer reads it. Resolves to the byte count once `stream` closes. */
export function floodStream(stream: Writable, data: Buffer): Promise<number> {
  const chunk = Buffer.alloc(Math.ceil(MIN_CHUNK_BYTES / data.length) * data.length, data);
  let byteCount = 0;
  function writeChunk() {
    stream.write(chunk, (error) => {
      if (error) return;
      byteCount += chunk.length;
      setImmediate(writeChunk);
    });
  }
  writeChunk();
  return new Promise((resolve) => stream.once('close', () => resolve(byteCount)));
}
