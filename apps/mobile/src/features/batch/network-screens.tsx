import type { BatchQueue, WifiCredentials } from '@sdc/provisioning';
import { t } from '../../i18n';
import { Button, ButtonRow, Screen } from '../../ui';
import {
  closeFlow,
  NetworkChooser,
  NetworkEntry,
  useNetworkForm,
  type CredentialsPrompt,
} from '../provisioning';

const PROMPT_WITHOUT_DEVICE: CredentialsPrompt = {
  type: 'credentials',
  networks: [],
  canScan: false,
  isRescanning: false,
  errorCode: null,
};

interface NetworkEntryScreenProps {
  onSubmit: (credentials: WifiCredentials) => void;
  onBack: () => void;
}

/** Takes the network before any device is connected. */
export function NetworkEntryScreen({ onSubmit, onBack }: NetworkEntryScreenProps) {
  const form = useNetworkForm(PROMPT_WITHOUT_DEVICE, onSubmit);
  return (
    <Screen
      title={t('batch.title')}
      width="form"
      onBack={onBack}
      footer={<Button label={t('common.continue')} onPress={form.fields.submitForm} />}
    >
      <NetworkEntry form={form} />
    </Screen>
  );
}

interface NetworkPromptScreenProps {
  queue: BatchQueue;
  prompt: CredentialsPrompt & { deviceName: string };
}

/** Takes the network while the queue is paused at a device. */
export function NetworkPromptScreen({ queue, prompt }: NetworkPromptScreenProps) {
  const form = useNetworkForm(prompt, (credentials) => queue.submitCredentials(credentials));
  return (
    <Screen
      title={t('batch.title')}
      subtitle={t('batch.paused')}
      width="form"
      variant="close"
      onBack={closeFlow}
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            label={t('batch.skipDevice')}
            disabled={prompt.isRescanning}
            onPress={() => queue.dismissPrompt()}
          />
          <Button
            label={t('provisioning.connect')}
            disabled={!form.canSubmit}
            onPress={form.fields.submitForm}
          />
        </ButtonRow>
      }
    >
      <NetworkChooser
        form={form}
        prompt={prompt}
        deviceName={prompt.deviceName}
        onRescan={() => queue.rescanNetworks()}
      />
    </Screen>
  );
}
