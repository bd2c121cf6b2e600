import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { t } from '../../i18n';
import { useServerState } from '../../services';
import {
  Button,
  EmptyState,
  ErrorState,
  getErrorMessage,
  ListSkeleton,
  Screen,
  Text,
} from '../../ui';
import { TokenCard } from './token-card';
import { useTokensQuery } from './token-queries';

function NewTokenButton(buttonProps: Pick<ComponentProps<typeof Button>, 'variant' | 'size'>) {
  return (
    <Button
      {...buttonProps}
      icon="plus"
      label={t('apiTokens.add')}
      onPress={() => router.navigate('/settings/tokens/new')}
    />
  );
}

interface TokensQueryProps {
  query: ReturnType<typeof useTokensQuery>;
}

export function TokensPlaceholder({ query: { isPending, error, refetch } }: TokensQueryProps) {
  if (isPending) return <ListSkeleton />;
  return (
    <ErrorState
      title={t('apiTokens.loadFailed')}
      message={getErrorMessage(error)}
      onRetry={() => void refetch()}
    />
  );
}

function TokenList({ query }: TokensQueryProps) {
  const { data: tokens, dataUpdatedAt } = query;
  const serverUrl = useServerState().url ?? '';
  if (tokens === undefined) return <TokensPlaceholder query={query} />;
  if (tokens.length === 0) {
    return (
      <EmptyState
        illustration="icon"
        icon="key-outline"
        title={t('apiTokens.empty.title')}
        message={t('apiTokens.empty.message')}
        action={<NewTokenButton />}
      />
    );
  }

  return (
    <>
      {tokens.map((token) => (
        <TokenCard
          key={token.id}
          token={token}
          currentTimeMs={dataUpdatedAt}
          catalogKey="apiTokens"
        />
      ))}
      <Text selectable variant="bodyMedium" color="onSurfaceVariant">
        {t('apiTokens.usage', { serverUrl })}
      </Text>
    </>
  );
}

export function TokensScreen() {
  const query = useTokensQuery();
  const hasTokens = Boolean(query.data?.length);
  return (
    <Screen
      title={t('apiTokens.title')}
      parentHref="/settings"
      actions={hasTokens && <NewTokenButton variant="tonal" size="small" />}
    >
      <TokenList query={query} />
    </Screen>
  );
}
