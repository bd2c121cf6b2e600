import { mdiWifi, mdiWifiLock } from '@mdi/js';
import { DEFAULT_NETWORKS } from '../board/wifi-networks';
import { CopyButton, Icon } from './controls';

const NETWORK_BY_SSID = new Map(DEFAULT_NETWORKS.map((network) => [network.ssid, network]));

export function NetworkList() {
  return (
    <section className="panel">
      <h2>Wi-Fi networks</h2>
      <ul className="networks">
        {[...NETWORK_BY_SSID.values()].map(({ ssid, password, isHidden }) => (
          <li key={ssid}>
            <Icon path={password === '' ? mdiWifi : mdiWifiLock} />
            <div>
              <strong>{ssid}</strong> {isHidden && '(hidden)'}
              <p className="caption">
                {password === null && 'Enterprise: boards cannot join it'}
                {password === '' && 'No password'}
                {password && <code className="selectable">{password}</code>}
              </p>
            </div>
            {password && (
              <CopyButton label={`Copy the password of ${ssid}`} text={password} isIconOnly />
            )}
          </li>
        ))}
      </ul>
    </section>
  );
}
