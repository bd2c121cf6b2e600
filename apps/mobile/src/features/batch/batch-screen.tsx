import { findNextSequenceNumber, type BatchSettings } from '@sdc/provisioning';
import { useState } from 'react';
import { useNodeStore, useServices } from '../../services';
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
  const directory = useNodeStore((state) => state.directory);
  const { networkSource, namePattern, room } = draft;
  const existingNames = directory.flatMap(({ name, devices }) => [
    name,
    ...devices.map(({ displayName }) => displayName),
  ]);
  const firstSequenceNumber = findNextSequenceNumber(namePattern, existingNames);
  const labels = { namePattern, firstSequenceNumber, room };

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
      firstSequenceNumber={firstSequenceNumber}
      lastSsid={lastNetwork?.ssid}
      onChange={(changes) => setDraft({ ...draft, ...changes })}
      onSubmit={submitDraft}
    />
  );
}
