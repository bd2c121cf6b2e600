import { DAY_MS } from '../../../platform/clock';
import { getErrorMessage } from '../../../platform/errors';
import { TaskError } from '../task-error';

const REQUEST_TIMEOUT_MS = 30_000;
/** The longest period of a rate limit of Let's Encrypt. */
const MAX_RETRY_DELAY_MS = 7 * DAY_MS;
const MAX_QUOTED_BODY_LENGTH = 500;

/** `Retry-After` holds seconds or a date. Returns 0 if it is missing or malformed. */
export function parseRetryDelayMs(header: string | null): number {
  if (header === null) return 0;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_DELAY_MS) : 0;
}

async function fetchText(url: URL, init: RequestInit) {
  const timeoutSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const signal = init.signal ? AbortSignal.any([init.signal, timeoutSignal]) : timeoutSignal;
  try {
    const response = await fetch(url, { ...init, signal });
    return { status: response.status, headers: response.headers, text: await response.text() };
  } catch (error) {
    const cause = error instanceof Error ? (error.cause ?? error) : error;
    const reason = timeoutSignal.aborted ? 'timeout' : getErrorMessage(cause);
    throw new TaskError(`Request failed: host=${url.host}, reason=${reason}`, {
      remedy: `Check that the server can reach ${url.host}, and that its clock is right.`,
      cause,
    });
  }
}

/**
 * Sends a request to the CA or the DNS provider, and throws a `TaskError` if that is unavailable.
 * Messages omit the URL, which may hold a token.
 */
export async function sendRequest(url: URL, init: RequestInit) {
  const response = await fetchText(url, init);
  const { status, headers, text } = response;
  if (status !== 429 && status < 500) return response;
  const isProblemDocument = headers.get('content-type')?.startsWith('application/problem+json');
  const detail = isProblemDocument
    ? `, body=${text.replace(/\s+/g, ' ').slice(0, MAX_QUOTED_BODY_LENGTH)}`
    : '';
  throw new TaskError(`Request refused: host=${url.host}, status=${status}${detail}`, {
    remedy: `${url.host} is unavailable or limits requests. The server tries again by itself.`,
    minRetryDelayMs: parseRetryDelayMs(headers.get('retry-after')),
  });
}
