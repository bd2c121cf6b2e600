import { router } from 'expo-router';
import { t } from '../../i18n';
import { Button, EmptyState, ErrorState, getErrorMessage, ListSkeleton, Screen } from '../../ui';
import { getAutomationsHref } from '../device-links';
import { useRulesQuery } from './rule-queries';
import type { UseQueryResult } from '@tanstack/react-query';

/** The loading or error state of a query that has no data. */
export function QueryPlaceholder({ query, title }: { query: UseQueryResult; title: string }) {
  if (!query.isError) return <ListSkeleton />;
  return (
    <ErrorState
      title={title}
      message={getErrorMessage(query.error)}
      isRetrying={query.isFetching}
      onRetry={() => void query.refetch()}
    />
  );
}

/** Replaces the screen of a rule that is not loaded or does not exist. */
export function MissingRuleScreen({ title }: { title: string }) {
  const query = useRulesQuery();
  const rulesHref = getAutomationsHref('rules');
  return (
    <Screen title={title} parentHref={rulesHref}>
      {query.data && !query.isFetching ? (
        <EmptyState
          illustration="icon"
          icon="delete-outline"
          title={t('rules.missing.title')}
          action={
            <Button label={t('rules.missing.action')} onPress={() => router.dismissTo(rulesHref)} />
          }
        />
      ) : (
        <QueryPlaceholder query={query} title={t('rules.loadFailed')} />
      )}
    </Screen>
  );
}
