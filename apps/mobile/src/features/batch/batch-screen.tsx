import type { BatchSettings } from '@sdc/provisioning';
import { useState } from 'react';
import { useServices } from '../../services';
import { BatchSettingsScreen, type SettingsDraft } from './batch-settings-screen';
import { NetworkEntryScreen } from './network-screens';
import { RunningBatch } from './running-batch';

export function BatchScreen() {
  const [{ lastNetwork }] = useState(useServices().wifiCredentialStore.state.getState);
  const [draft, setDraft] = useState<SettingsDraft>({
    networkSource: lastNetwork ? 'last' : 'listed',
    namePattern: '',
    room: '',
  });
  const [isEnteringNetwork, setIsEnteringNetwork] = useState(false);
  const [settings, setSettings] = useState<BatchSettings | null>(null);
  const { networkSource, ...labels } = draft;

  function submitDraft() {
    if (networkSource === 'typed') setIsEnteringNetwork(true);
    else setSettings({ ...labels, credentials: networkSource === 'last' ? lastNetwork : null });
  }

  if (settings) return <RunningBatch settings={settings} />;
  return isEnteringNetwork ? (
    <NetworkEntryScreen
      onSubmit={(credentials) => setSettings({ ...labels, credentials })}
      onBack={() => setIsEnteringNetwork(false)}
    />
  ) : (
    <BatchSettingsScreen
      draft={draft}
      lastSsid={lastNetwork?.ssid}
      onChange={(changes) => setDraft({ ...draft, ...changes })}
      onSubmit={submitDraft}
    />
  );
}
