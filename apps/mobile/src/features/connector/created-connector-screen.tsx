import { t } from '../../i18n';
import { useServerState } from '../../services';
import { Card, Section, Text } from '../../ui';
import { CreatedTokenScreen } from '../api-tokens';
import { formatSettings, type Adapter } from './connector-settings';

export interface CreatedConnector {
  token: string;
  adapters: Adapter[];
}

export function CreatedConnectorScreen({ token, adapters }: CreatedConnector) {
  const serverUrl = useServerState().url ?? '';
  const steps = [
    ...(adapters.includes('homeAssistant') ? [t('connector.steps.broker')] : []),
    t('connector.steps.start'),
    ...adapters.map((adapter) => t(`connector.adapters.${adapter}.lastStep`)),
  ];
  return (
    <CreatedTokenScreen
      name={t('connector.title')}
      secretText={formatSettings(serverUrl, token, adapters)}
      usage={t('connector.steps.save')}
      parentHref="/settings/connector"
    >
      <Section title={t('connector.steps.title')}>
        <Card>
          {steps.map((step, index) => (
            <Text key={step} selectable>
              {`${index + 1}. ${step}`}
            </Text>
          ))}
        </Card>
      </Section>
    </CreatedTokenScreen>
  );
}
