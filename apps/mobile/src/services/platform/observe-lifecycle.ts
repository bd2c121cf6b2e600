import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createEmitter, type Subscribe } from '../observable';
import type { LifecycleEvent } from './app-platform';

/** Omits signal strength and bandwidth, whose changes do not affect open sockets. */
function getNetworkId({ type, isConnected, details }: NetInfoState): string {
  const ipAddress = details !== null && 'ipAddress' in details ? details.ipAddress : null;
  return JSON.stringify([type, isConnected, ipAddress]);
}

export function observeLifecycle(): Subscribe<LifecycleEvent> {
  const { subscribe, emit } = createEmitter<LifecycleEvent>();

  // iOS passes through `inactive` for every system prompt, and sockets stay open then.
  let isInBackground = AppState.currentState === 'background';
  AppState.addEventListener('change', (appState) => {
    if (appState !== (isInBackground ? 'active' : 'background')) return;
    isInBackground = !isInBackground;
    emit(isInBackground ? 'background' : 'foreground');
  });

  // The server may be on a LAN without internet access, so the internet probe is irrelevant.
  // Provisioning on iOS needs the SSID of a hotspot that the user joined in the system settings.
  NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: true });
  let previousNetworkId: string | null = null;
  NetInfo.addEventListener((networkState) => {
    const networkId = getNetworkId(networkState);
    const hasChanged = previousNetworkId !== null && networkId !== previousNetworkId;
    previousNetworkId = networkId;
    if (hasChanged) emit(networkState.isConnected === false ? 'networkLost' : 'networkChanged');
  });

  return subscribe;
}
