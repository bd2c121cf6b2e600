import type { Flash } from '../board/flash';

/** The response of `proto-ver`. The firmware builds it at boot, so `claim` outlasts a claim. */
export function formatVersionInfo({ firmware, pop, credentials }: Flash): string {
  const { securityVersion, securityPatchVersion, reportsSecurityVersion } = firmware;
  const cap = Object.entries({
    no_sec: securityVersion === 0,
    no_pop: securityVersion !== 0 && pop === null,
    wifi_prov: reportsSecurityVersion,
    wifi_scan: firmware.hasWifiScan,
  }).flatMap(([capability, isPresent]) => (isPresent ? capability : []));

  return JSON.stringify({
    rmaker: credentials ? undefined : { ver: '1.0', cap: ['claim'] },
    rmaker_extra:
      firmware.associationMethod === 'challenge' ? { ver: '1.0', cap: ['ch_resp'] } : undefined,
    prov: reportsSecurityVersion
      ? { ver: 'netprov-v1.2', sec_ver: securityVersion, sec_patch_ver: securityPatchVersion, cap }
      : { ver: 'v1.1', cap },
  });
}
