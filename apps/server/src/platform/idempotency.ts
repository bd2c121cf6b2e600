import { hash, randomUUID } from 'node:crypto';

/** Returns the id of the object that a request creates. It is random without `idempotencyKey`. */
export function deriveObjectId(userId: string, idempotencyKey: string = randomUUID()): string {
  return hash('sha256', `${userId}/${idempotencyKey}`).slice(0, 32);
}
