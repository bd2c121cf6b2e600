import type { WifiCredentials } from '@sdc/provisioning';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../observable';
import { ignoreError } from '../promises';
import type { SessionScope } from '../session/session-scope';
import { createStoredValue, type KeyValueStorage } from '../storage/stored-value';

interface LastNetwork extends WifiCredentials {
  /** Whether the network is in secure storage and so survives a restart. */
  isRemembered: boolean;
}

/** Holds the network of the last provisioning until sign-out. It never reaches the server. */
export interface WifiCredentialStore {
  state: ReadonlyStore<{ lastNetwork: LastNetwork | null }>;
  /** False in a browser, which has no secure storage. */
  canRemember: boolean;
  /** Replaces the last network; unless `isRemembered`, this also removes the stored one. */
  saveNetwork: (network: LastNetwork) => Promise<void>;
}

const storedNetworkSchema = z.object({
  accountKey: z.string(),
  ssid: z.string(),
  ssidBytes: z.array(z.int()),
  password: z.string(),
});

export function createWifiCredentialStore(
  secureStorage: KeyValueStorage | null,
  sessionScope: SessionScope,
): WifiCredentialStore {
  const state = createStore<{ lastNetwork: LastNetwork | null }>(() => ({ lastNetwork: null }));
  const storedNetwork =
    secureStorage && createStoredValue(secureStorage, 'wifi-network', storedNetworkSchema);
  const canRemember = storedNetwork !== null;

  async function restoreNetwork() {
    const network = await storedNetwork?.loadValue();
    if (!network || network.accountKey !== sessionScope.getSession()?.accountKey) return;
    const { ssid, password } = network;
    const ssidBytes = Uint8Array.from(network.ssidBytes);
    state.setState({ lastNetwork: { ssid, ssidBytes, password, isRemembered: true } });
  }

  sessionScope.addEffect(() => {
    void restoreNetwork();
    return () => {
      state.setState({ lastNetwork: null });
      storedNetwork?.saveValue(null).catch(ignoreError);
    };
  });

  return {
    state,
    canRemember,
    async saveNetwork({ isRemembered, ...credentials }) {
      const { accountKey } = sessionScope.requireSession();
      state.setState({
        lastNetwork: { ...credentials, isRemembered: isRemembered && canRemember },
      });
      await storedNetwork?.saveValue(
        isRemembered ? { ...credentials, ssidBytes: [...credentials.ssidBytes], accountKey } : null,
      );
    },
  };
}
