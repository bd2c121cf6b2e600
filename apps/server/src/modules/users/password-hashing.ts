import { hash, verify } from 'argon2';

// One of OWASP's equivalent Argon2id configurations. glibc always returns a block above 32 MiB to
// the system, whereas each hashing thread would keep a smaller one resident.
const ARGON2_OPTIONS = { memoryCost: 46 * 1024, timeCost: 1, parallelism: 1 };

export function hashPassword(password: string): Promise<string> {
  return hash(password, ARGON2_OPTIONS);
}

/** Takes the same time without a `passwordHash`, so that timing does not reveal who is registered. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
