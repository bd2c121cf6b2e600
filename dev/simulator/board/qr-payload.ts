import type { Flash } from './flash';

export const SECURITY_2_USERNAME = 'wifiprov';

/** The Bluetooth name or hotspot SSID. */
export function getProvisioningName({ provisioningName, macAddress }: Flash): string {
  return provisioningName ?? `PROV_${macAddress.slice(-6).toLowerCase()}`;
}

export function formatQrPayload(flash: Flash): string {
  const { firmware, pop, transport } = flash;
  const name = getProvisioningName(flash);
  if (firmware.qrFormat === 'compact') return `NP:${name}|${pop ?? ''}|${transport.charAt(0)}`;
  const username = firmware.securityVersion === 2 && pop ? SECURITY_2_USERNAME : undefined;
  return JSON.stringify({ ver: 'v1', name, username, pop: pop ?? undefined, transport });
}
