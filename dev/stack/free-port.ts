import getPort, { portNumbers } from 'get-port';
import { randomInt } from 'node:crypto';

const MIN_PORT = 11_000;
const MAX_PORT = 32_000;
const CANDIDATE_COUNT = 100;

/** Avoids the ephemeral ports, which any new connection could take before the caller listens. */
export function findFreePort(): Promise<number> {
  const firstPort = randomInt(MIN_PORT, MAX_PORT - CANDIDATE_COUNT);
  return getPort({ host: '127.0.0.1', port: portNumbers(firstPort, firstPort + CANDIDATE_COUNT) });
}
