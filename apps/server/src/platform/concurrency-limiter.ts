import { ServiceError } from './errors';

const RETRY_AFTER_MS = 1000;

interface ConcurrencyLimit {
  name: string;
  limit: number;
}

interface Resource {
  once(eventName: 'close', listener: () => void): unknown;
}

export function createConcurrencyError({ name, limit }: ConcurrencyLimit): ServiceError {
  const detail = `Concurrency limit exceeded: name=${name}, limit=${limit}`;
  return new ServiceError('rate_limited', detail, {
    userMessage: 'Too many requests at once. Try again in a moment.',
    retryAfterMs: RETRY_AFTER_MS,
  });
}

/** Counts the resources that each client holds in this process. */
export class ConcurrencyLimiter {
  private readonly countsByKey = new Map<string, number>();
  private readonly keysByResource = new WeakMap<Resource, string>();

  constructor(private readonly limit: number) {}

  /** Counts `resource` until it emits `close`. Returns false instead if the limit is reached. */
  admitResource(clientKey: string, resource: Resource): boolean {
    const count = this.countsByKey.get(clientKey) ?? 0;
    if (count === this.limit) return false;
    this.countsByKey.set(clientKey, count + 1);
    this.keysByResource.set(resource, clientKey);
    resource.once('close', () => this.releaseResource(resource));
    return true;
  }

  releaseResource(resource: Resource): void {
    const clientKey = this.keysByResource.get(resource);
    if (clientKey === undefined) return;
    this.keysByResource.delete(resource);
    const remainingCount = (this.countsByKey.get(clientKey) ?? 1) - 1;
    if (remainingCount === 0) this.countsByKey.delete(clientKey);
    else this.countsByKey.set(clientKey, remainingCount);
  }
}
