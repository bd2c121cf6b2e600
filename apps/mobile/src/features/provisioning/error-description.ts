import { ApiError } from '@sdc/contracts';
import { toProvisioningError, type ProvisioningErrorCode } from '@sdc/provisioning';
import { t } from '../../i18n';
import { getErrorMessage } from '../../ui';

interface ErrorDescription {
  /** What failed. */
  title: string;
  /** What to do next. */
  message: string;
}

export function describeErrorCode(code: ProvisioningErrorCode): ErrorDescription {
  return {
    title: t(`provisioning.errors.${code}.title`),
    message: t(`provisioning.errors.${code}.message`),
  };
}

/** Prefers the server's own reason for a refusal to the general advice. */
export function describeError(error: unknown): ErrorDescription {
  const { code, cause } = toProvisioningError(error, 'unexpected_error');
  const description = describeErrorCode(code);
  return cause instanceof ApiError
    ? { ...description, message: getErrorMessage(cause) }
    : description;
}
