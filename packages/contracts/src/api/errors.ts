import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_param_value: 400,
  invalid_credentials: 401,
  unauthenticated: 401,
  forbidden: 403,
  incorrect_password: 403,
  signup_not_allowed: 403,
  account_disabled: 403,
  route_not_found: 404,
  user_not_found: 404,
  request_timeout: 408,
  node_offline: 409,
  already_shared: 409,
  share_request_pending: 409,
  share_request_closed: 409,
  last_administrator: 409,
  user_exists: 409,
  version_conflict: 409,
  update_in_progress: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  headers_too_large: 431,
  internal_error: 500,
  mail_not_configured: 503,
  mail_not_sent: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  code: z.string().describe('Stable identifier for programs.'),
  message: z.string().describe("Text for the app's users."),
  detail: z.string().describe('Parameters and values, for developers.'),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
