import {
  createWifiFormSchema,
  type ProvisioningPrompt,
  type WifiCredentials,
} from '@sdc/provisioning';
import { useState } from 'react';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { useSnackbar, useZodForm } from '../../../ui';
import { getInitialSelection, hasSameSsid, type NetworkSelection } from './network-selection';

const ERROR_MESSAGES = t('provisioning.wifi.errors', { returnObjects: true });

export type CredentialsPrompt = Extract<ProvisioningPrompt, { type: 'credentials' }>;
export type NetworkForm = ReturnType<typeof useNetworkForm>;

export function useNetworkForm(
  prompt: CredentialsPrompt,
  onSubmit: (credentials: WifiCredentials) => void,
) {
  const { wifiCredentialStore } = useServices();
  const showSnackbar = useSnackbar();
  const [{ lastNetwork }] = useState(wifiCredentialStore.state.getState);
  const [initialSelection] = useState(() => getInitialSelection(prompt, lastNetwork));
  const [userSelection, setUserSelection] = useState<NetworkSelection | null>(null);
  const [isRemembered, setIsRemembered] = useState(lastNetwork?.isRemembered ?? false);
  const selection = userSelection ?? initialSelection;

  const fields = useZodForm({
    schema: createWifiFormSchema(selection === 'other' ? null : selection, ERROR_MESSAGES),
    defaultValues: { ssid: lastNetwork?.ssid ?? '', password: lastNetwork?.password ?? '' },
    onSubmit: (credentials) => {
      // Saved before the result is known, so that a rejected password can be corrected.
      wifiCredentialStore
        .saveNetwork({ ...credentials, isRemembered })
        .catch(() => showSnackbar(t('provisioning.wifi.rememberFailed')));
      onSubmit(credentials);
    },
  });

  function selectNetwork(network: NetworkSelection) {
    const isLastNetwork = lastNetwork && network !== 'other' && hasSameSsid(network, lastNetwork);
    fields.reset({ ssid: '', password: isLastNetwork ? lastNetwork.password : '' });
    setUserSelection(network);
  }

  return {
    fields,
    selection,
    selectNetwork,
    /** Why the preselected network failed. */
    errorCode: userSelection === null ? prompt.errorCode : null,
    /** A preselected network is ready to submit, so it does not open the keyboard. */
    shouldFocus: userSelection !== null || prompt.errorCode !== null,
    canRemember: wifiCredentialStore.canRemember,
    isRemembered,
    setIsRemembered,
    canSubmit: selection !== null && !prompt.isRescanning,
  };
}
