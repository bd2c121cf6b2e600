import type { UseQueryResult } from '@tanstack/react-query';
import { t } from '../../../i18n';
import { ErrorState, getErrorMessage, ListSkeleton } from '../../../ui';

interface PeoplePlaceholderProps {
  query: UseQueryResult;
  errorTitle?: string;
}

/** The loading or error state of a query without data. */
export function PeoplePlaceholder({
  query,
  errorTitle = t('people.loadFailed'),
}: PeoplePlaceholderProps) {
  if (query.error === null) return <ListSkeleton />;
  return (
    <ErrorState
      title={errorTitle}
      message={getErrorMessage(query.error)}
      isRetrying={query.isFetching}
      onRetry={() => void query.refetch()}
    />
  );
}
