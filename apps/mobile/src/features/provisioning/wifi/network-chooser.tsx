import { StyleSheet } from 'react-native';
import { t } from '../../../i18n';
import { Button, ListCard, Notice, Section, spacing } from '../../../ui';
import { StepHeading } from '../step-heading';
import { CredentialFields } from './credential-fields';
import { NetworkList } from './network-list';
import type { CredentialsPrompt, NetworkForm } from './use-network-form';

interface NetworkChooserProps {
  form: NetworkForm;
  prompt: CredentialsPrompt;
  deviceName: string;
  onRescan: () => void;
}

/** Asks for the SSID where no list of networks is available. */
export function NetworkEntry({ form }: { form: NetworkForm }) {
  return (
    <>
      <StepHeading
        title={t('provisioning.wifi.manualTitle')}
        message={t('provisioning.wifi.message')}
      />
      <ListCard style={styles.entryCard}>
        <CredentialFields form={form} />
      </ListCard>
    </>
  );
}

export function NetworkChooser({ form, prompt, deviceName, onRescan }: NetworkChooserProps) {
  if (!prompt.canScan) return <NetworkEntry form={form} />;
  return (
    <>
      <StepHeading title={t('provisioning.wifi.title')} message={t('provisioning.wifi.message')} />
      <Section
        title={t('provisioning.wifi.foundBy', { deviceName })}
        action={
          <Button
            variant="text"
            size="small"
            icon="refresh"
            label={t('provisioning.wifi.rescan')}
            isLoading={prompt.isRescanning}
            onPress={onRescan}
          />
        }
      >
        {prompt.networks.length === 0 && (
          <Notice
            title={t('provisioning.wifi.empty.title')}
            message={t('provisioning.wifi.empty.message')}
          />
        )}
        <NetworkList networks={prompt.networks} form={form} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ entryCard: { paddingTop: spacing.lg } });
