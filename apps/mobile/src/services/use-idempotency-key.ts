import { hex } from '@scure/base';
import { useState } from 'react';
import { useServices } from './services';

const KEY_BYTE_COUNT = 16;

/** With this key, saving a new entry again after a lost response creates no second one. */
export function useIdempotencyKey(): string {
  const { getRandomBytes } = useServices();
  const [idempotencyKey] = useState(() => hex.encode(getRandomBytes(KEY_BYTE_COUNT)));
  return idempotencyKey;
}
