import { ApiError } from '@sdc/contracts';
import { t } from '../../i18n';

/** Returns text for the user. `Error.message` is written for developers and is never shown. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.userMessage : t('common.unexpectedError');
}
