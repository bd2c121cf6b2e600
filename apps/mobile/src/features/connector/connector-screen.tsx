import { router } from 'expo-router';
import { t } from '../../i18n';
import { Button, EmptyState, ListCard, ListRow, Screen, Section, Text } from '../../ui';
import { TokenCard, TokensPlaceholder, useTokensQuery } from '../api-tokens';
import { CONNECTOR_TOKEN_NAME } from './connector-settings';

function openSetup() {
  router.navigate('/settings/connector/new');
}

function ConnectorList() {
  const query = useTokensQuery();
  const tokens = query.data?.filter(({ name }) => name === CONNECTOR_TOKEN_NAME);
  if (tokens === undefined) return <TokensPlaceholder query={query} />;
  if (tokens.length === 0) {
    return (
      <EmptyState
        illustration="icon"
        icon="hub-outline"
        title={t('connector.empty.title')}
        message={t('connector.empty.message')}
        action={<Button label={t('connector.setUp')} onPress={openSetup} />}
      />
    );
  }

  return (
    <>
      {tokens.map((token) => (
        <TokenCard
          key={token.id}
          token={token}
          currentTimeMs={query.dataUpdatedAt}
          catalogKey="connector"
        />
      ))}
      <Text variant="bodyMedium" color="onSurfaceVariant">
        {t('connector.changeHint')}
      </Text>
      <Button variant="tonal" label={t('connector.setUpAgain')} onPress={openSetup} />
    </>
  );
}

export function ConnectorScreen() {
  return (
    <Screen title={t('connector.title')} parentHref="/settings">
      <ConnectorList />
    </Screen>
  );
}

export function ConnectorSection() {
  return (
    <Section title={t('connector.section')}>
      <ListCard>
        <ListRow
          icon="hub-outline"
          title={t('connector.title')}
          subtitle={t('connector.description')}
          onPress={() => router.navigate('/settings/connector')}
        />
      </ListCard>
    </Section>
  );
}
