import { ApiError } from '@sdc/contracts';
import { ProvisioningError } from '../provisioning-error';
import { raceWithTimeout, throwIfAborted, TIMEOUTS_MS } from '../timing';
import type { StepScope } from './step-scope';

export function isServerUnreachable(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.code === 'server_unreachable' || error.code === 'service_unavailable')
  );
}

/** Sends a request that cannot wait, leaving the device's hotspot first if it blocks the server. */
export async function callServer<Result>(
  { connector, backend, link, target, signal }: StepScope,
  unreachableCode: 'claim_requires_server' | 'challenge_requires_server',
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  const createError = () =>
    new ProvisioningError(unreachableCode, `Server is unreachable: transport=${target.transport}`);

  if (connector.blocksServerAccess(target.transport)) {
    await link.disconnect();
    const reachability = backend.waitUntilReachable(signal);
    await raceWithTimeout(reachability, TIMEOUTS_MS.networkSwitch, createError);
    throwIfAborted(signal);
  }
  try {
    return await sendRequest();
  } catch (error) {
    throw isServerUnreachable(error) ? createError() : error;
  }
}
