import { ApiError } from '@sdc/contracts';
import { t } from '../../i18n';

const MESSAGE_BY_CODE: Partial<Record<ApiError['code'], string>> = t('common.clientErrors', {
  returnObjects: true,
});

/** Returns text for the user. `Error.message` is written for developers and is never shown. */
export function getErrorMessage(error: unknown): string {
  const message =
    error instanceof ApiError ? (error.userMessage ?? MESSAGE_BY_CODE[error.code]) : undefined;
  return message ?? t('common.unexpectedError');
}
