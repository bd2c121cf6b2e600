import { hash, verify } from 'argon2';
import { FairQueue } from '../../../platform/tasks/fair-queue';

// One of OWASP's equivalent Argon2id configurations. glibc always returns a block above 32 MiB to
// the system, whereas each hashing thread would keep a smaller one resident.
const ARGON2_OPTIONS = { memoryCost: 46 * 1024, timeCost: 1, parallelism: 1 };

// Hashes run on libuv's four threads, which DNS lookups and token signatures also need. With all
// four busy, new database connections would time out. One client leaves a thread to the others.
const hashQueue = new FairQueue({
  name: 'password-hashes',
  totalConcurrency: 2,
  concurrencyPerClient: 1,
});

export function hashPassword(password: string, clientKey: string): Promise<string> {
  return hashQueue.runTask(clientKey, () => hash(password, ARGON2_OPTIONS));
}

/**
 * Takes the same time without a `passwordHash`, so that timing does not reveal who is registered.
 * `requireQuota` runs after the wait for a thread, and cancels the verification by throwing.
 */
export function verifyPassword(
  passwordHash: string | undefined,
  password: string,
  { clientKey, requireQuota }: { clientKey: string; requireQuota: () => Promise<void> },
): Promise<boolean> {
  return hashQueue.runTask(clientKey, async () => {
    await requireQuota();
    if (passwordHash !== undefined) return verify(passwordHash, password);
    await hash(password, ARGON2_OPTIONS);
    return false;
  });
}
