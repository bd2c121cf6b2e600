import type { ErrorCode, ErrorResponse } from '@sdc/contracts';

const USER_MESSAGE_BY_CODE: Record<ErrorCode, string> = {
  invalid_request: 'Check what you entered and try again',
  invalid_code: 'This code is wrong or has expired',
  invalid_param_value: "The device doesn't accept this value",
  invalid_credentials: 'Wrong e-mail or password',
  unauthenticated: 'Sign in again to continue',
  forbidden: "You don't have access to this",
  incorrect_password: "That isn't your current password",
  signup_not_allowed: 'This server is closed to new accounts. Ask the person who runs it.',
  account_disabled: 'This account is disabled. Ask the person who runs this server.',
  route_not_found: "This page doesn't exist",
  user_not_found: 'No user with this e-mail',
  request_timeout: 'The request took too long. Check your connection and try again.',
  node_offline: 'The device is offline',
  already_shared: 'This person already has access',
  share_request_pending: 'This person already has a pending request',
  share_request_closed: 'This request is no longer available',
  last_administrator: 'The server needs an administrator. Make someone else one first.',
  user_exists: 'This e-mail address already has an account',
  version_conflict: 'This was changed elsewhere in the meantime',
  update_in_progress: 'The update has already started',
  payload_too_large: 'That is too much data to send at once',
  unsupported_media_type: 'The server accepts only JSON',
  rate_limited: 'Too many attempts. Try again in a moment.',
  headers_too_large: "The request is too large. Clear this site's cookies and try again.",
  internal_error: 'Something went wrong on the server. Try again.',
  mail_not_configured: "This server can't send e-mail. Ask the person who runs it for help.",
  mail_not_sent:
    "The server can't send e-mail right now. Try again in a few minutes, or tell the person who runs it.",
  service_unavailable: 'The server is temporarily unavailable. Try again in a moment.',
};

interface ServiceErrorOptions extends ErrorOptions {
  /** Replaces the default text of the error code. */
  userMessage?: string;
  retryAfterMs?: number;
}

/** A refusal with a stable code. `detail` names parameters and values, but never a secret. */
export class ServiceError extends Error {
  override readonly name = 'ServiceError';
  readonly code: ErrorCode;
  readonly userMessage: string;
  readonly retryAfterMs: number | undefined;

  constructor(code: ErrorCode, detail: string, options: ServiceErrorOptions = {}) {
    super(detail, options);
    this.code = code;
    this.userMessage = options.userMessage ?? USER_MESSAGE_BY_CODE[code];
    this.retryAfterMs = options.retryAfterMs;
  }

  formatResponse(): ErrorResponse {
    return { code: this.code, message: this.userMessage, detail: this.message };
  }
}

export function getErrorMessage(error: unknown): string {
  // A connection to a host with several addresses fails with an AggregateError without a message.
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join('; ');
  return error instanceof Error ? error.message.trim() : String(error);
}
