/** The rule of `DeviceConnector.searchDevices`: letter case and outer spaces are ignored. */
export function hasNamePrefix(deviceName: string, prefix: string): boolean {
  return deviceName.toLowerCase().startsWith(prefix.trim().toLowerCase());
}
