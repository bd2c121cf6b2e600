import { STATUS_CODES } from 'node:http';
import { z } from 'zod';
import { ServiceError } from '../../../platform/errors';
import { OUTBOUND_TIMEOUT_MS } from '../../../platform/outbound/outbound-http-client';

const errorCodeSchema = z.object({ code: z.string() });

const TEXT_BY_CODE_PATTERN: [RegExp, string][] = [
  [
    /^address_not_allowed$/,
    'The address is in a private network. The person who runs the server can allow it with OUTBOUND_ALLOWED_NETWORKS.',
  ],
  [/^response_timeout$/, `The address didn't answer within ${OUTBOUND_TIMEOUT_MS / 1000} seconds.`],
  [/^host_not_found$/, "The address wasn't found. Check it for typos."],
  [/^ECONNREFUSED$/, 'Nothing is listening at the address. Check its port.'],
  [/CERT|SIGNATURE/, "The address's certificate isn't valid."],
  [/^EPROTO$|SSL/, "A secure connection wasn't possible. Check that the address supports https."],
];

function getStatusAdvice(status: number): string {
  if (status >= 300 && status < 400) return ' Enter the address that it redirects to.';
  if (status === 401 || status === 403) return ' Check its password or token.';
  return status === 404 ? ' Check it for typos.' : '';
}

/** Uses the standard reason phrase, so that no text of the receiver reaches the user. */
export function describeStatus(status: number): string {
  const statusText = `${status} ${STATUS_CODES[status] ?? ''}`.trim();
  return `The address answered “${statusText}”.${getStatusAdvice(status)}`;
}

export function describeError(error: unknown): string {
  if (error instanceof ServiceError) return error.userMessage;
  const code = errorCodeSchema.safeParse(error).data?.code ?? '';
  const [, text] = TEXT_BY_CODE_PATTERN.find(([pattern]) => pattern.test(code)) ?? [];
  return text ?? "The server couldn't reach the address.";
}
