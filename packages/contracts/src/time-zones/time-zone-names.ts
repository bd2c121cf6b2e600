// The firmware accepts only the names that the geographic IANA zones had in 2019.

const GEOGRAPHIC_ZONE_PATTERN =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

/** Browsers and Android still report these names, which were already obsolete in 2019. */
const CURRENT_NAME_BY_OBSOLETE_NAME = new Map([
  ['Africa/Asmera', 'Africa/Asmara'],
  ['America/Buenos_Aires', 'America/Argentina/Buenos_Aires'],
  ['America/Catamarca', 'America/Argentina/Catamarca'],
  ['America/Coral_Harbour', 'America/Atikokan'],
  ['America/Cordoba', 'America/Argentina/Cordoba'],
  ['America/Indianapolis', 'America/Indiana/Indianapolis'],
  ['America/Jujuy', 'America/Argentina/Jujuy'],
  ['America/Louisville', 'America/Kentucky/Louisville'],
  ['America/Mendoza', 'America/Argentina/Mendoza'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['Asia/Katmandu', 'Asia/Kathmandu'],
  ['Asia/Rangoon', 'Asia/Yangon'],
  ['Asia/Saigon', 'Asia/Ho_Chi_Minh'],
  ['Atlantic/Faeroe', 'Atlantic/Faroe'],
  ['Pacific/Ponape', 'Pacific/Pohnpei'],
  ['Pacific/Truk', 'Pacific/Chuuk'],
]);

/** Zones that were renamed, or created with no former name, after the firmware's table. */
const NEWER_ZONES = [
  { name: 'America/Nuuk', firmwareName: 'America/Godthab' },
  { name: 'Europe/Kyiv', firmwareName: 'Europe/Kiev' },
  { name: 'Pacific/Kanton', firmwareName: 'Pacific/Enderbury' },
  { name: 'America/Ciudad_Juarez', firmwareName: null, equivalentName: 'America/Denver' },
  { name: 'America/Coyhaique', firmwareName: null, equivalentName: 'America/Punta_Arenas' },
  { name: 'Asia/Qostanay', firmwareName: null, equivalentName: 'Asia/Aqtobe' },
];

export function getCurrentZoneName(timeZone: string): string {
  return (
    CURRENT_NAME_BY_OBSOLETE_NAME.get(timeZone) ??
    NEWER_ZONES.find(({ firmwareName }) => firmwareName === timeZone)?.name ??
    timeZone
  );
}

/** Returns the name under which the firmware knows `timeZone`, or null if it has none. */
export function getFirmwareZoneName(timeZone: string): string | null {
  const currentName = getCurrentZoneName(timeZone);
  const newerZone = NEWER_ZONES.find(({ name }) => name === currentName);
  if (newerZone) return newerZone.firmwareName;
  return GEOGRAPHIC_ZONE_PATTERN.test(currentName) ? currentName : null;
}

/** Returns a zone with the same current rules that Android 8 knows; Hermes throws for others. */
export function getPortableZoneName(timeZone: string): string {
  const newerZone = NEWER_ZONES.find(({ name }) => name === timeZone);
  return newerZone?.firmwareName ?? newerZone?.equivalentName ?? timeZone;
}

export function getViewerTimeZone(): string {
  return getCurrentZoneName(new Intl.DateTimeFormat().resolvedOptions().timeZone);
}
