import { ApiError } from '@sdc/contracts';
import { t } from '../../i18n';
import { ServerSelectionError } from '../../services';
import { getErrorMessage } from '../../ui';

export function getAuthErrorMessage(error: unknown): string {
  if (error instanceof ServerSelectionError) return t(`auth.server.errors.${error.code}`);
  const isUnreachable = error instanceof ApiError && error.code === 'server_unreachable';
  return isUnreachable ? t('auth.unreachable') : getErrorMessage(error);
}
