import { t } from '../../../i18n';
import { Button } from '../../../ui';
import { FutureSharesNote } from '../../sharing';
import { useAddDeviceFlow } from '../flow-context';
import { NetworkChooser } from '../wifi/network-chooser';
import { useNetworkForm, type CredentialsPrompt } from '../wifi/use-network-form';
import { WizardScreen } from '../wizard-screen';

interface NetworkStepProps {
  prompt: CredentialsPrompt;
  deviceName: string;
}

export function NetworkStep({ prompt, deviceName }: NetworkStepProps) {
  const { actor } = useAddDeviceFlow();
  const form = useNetworkForm(prompt, (credentials) =>
    actor.send({ type: 'submitCredentials', credentials }),
  );

  return (
    <WizardScreen
      stepNumber={2}
      variant="back"
      footer={
        <Button
          label={t('provisioning.connect')}
          disabled={!form.canSubmit}
          onPress={form.fields.submitForm}
        />
      }
    >
      <NetworkChooser
        form={form}
        prompt={prompt}
        deviceName={deviceName}
        onRescan={() => actor.send({ type: 'rescan' })}
      />
      <FutureSharesNote />
    </WizardScreen>
  );
}
