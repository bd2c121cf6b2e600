/** One code per outcome that needs its own message in the app; see docs/provisioning.md. */
export type ProvisioningErrorCode =
  // Raised by a DeviceConnector
  | 'bluetooth_off'
  | 'permission_denied'
  | 'transport_unavailable'
  | 'device_not_found'
  | 'device_selection_cancelled'
  | 'hotspot_join_failed'
  // Session
  | 'connection_timeout'
  | 'connection_lost'
  | 'pop_required'
  | 'handshake_failed'
  | 'unsupported_device'
  | 'invalid_response'
  // Claiming
  | 'claim_declined'
  | 'claim_failed'
  | 'claim_requires_server'
  // Wi-Fi
  | 'wifi_authentication_failed'
  | 'wifi_network_not_found'
  | 'wifi_timeout'
  | 'wifi_reset_required'
  | 'wifi_result_unknown'
  | 'wifi_selection_skipped'
  // Association
  | 'challenge_requires_server'
  | 'association_conflict'
  | 'association_timeout'
  | 'association_expired'
  | 'server_mismatch'
  | 'server_rejected'
  | 'unexpected_error';

/** Programs branch on `code`. `message` is for developers and never contains a secret. */
export class ProvisioningError extends Error {
  override readonly name = 'ProvisioningError';
  readonly code: ProvisioningErrorCode;

  constructor(code: ProvisioningErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** Returns a `ProvisioningError` unchanged and wraps any other error with `fallbackCode`. */
export function toProvisioningError(
  error: unknown,
  fallbackCode: ProvisioningErrorCode,
): ProvisioningError {
  return error instanceof ProvisioningError
    ? error
    : new ProvisioningError(fallbackCode, String(error), { cause: error });
}

export function hasErrorCode(error: unknown, ...codes: ProvisioningErrorCode[]): boolean {
  return error instanceof ProvisioningError && codes.includes(error.code);
}

/** Whether a different proof of possession could resolve the error. */
export function isPopError(code: ProvisioningErrorCode | null): boolean {
  return code === 'handshake_failed' || code === 'pop_required';
}
