import {
  toProvisioningError,
  type ProvisioningErrorCode,
} from '@sdc/provisioning/provisioning-error';

import { PROVISIONING_SERVICE_UUIDS } from './gatt-transport';

const MAX_FILTER_COUNT = 256;

const ERROR_CODE_BY_EXCEPTION_NAME = new Map<string, ProvisioningErrorCode>([
  ['NotFoundError', 'device_selection_cancelled'],
  ['SecurityError', 'permission_denied'],
  ['NotAllowedError', 'permission_denied'],
]);

/**
 * `namePrefix` is case-sensitive, so each spelling needs its own filter. Past `MAX_FILTER_COUNT`
 * the prefix is shortened, which lists more devices and never fewer.
 */
export function createPrefixFilters(prefix: string): BluetoothLEScanFilter[] {
  if (prefix === '') return PROVISIONING_SERVICE_UUIDS.map((uuid) => ({ services: [uuid] }));

  let spellings = [''];
  for (const character of prefix) {
    const variants = [...new Set([character.toUpperCase(), character.toLowerCase()])];
    if (spellings.length * variants.length > MAX_FILTER_COUNT) break;
    spellings = spellings.flatMap((spelling) => variants.map((variant) => spelling + variant));
  }
  return spellings.map((namePrefix) => ({ namePrefix }));
}

/** Shows the browser's chooser, which requires a user gesture. */
export async function chooseDevice(filters: BluetoothLEScanFilter[]): Promise<BluetoothDevice> {
  try {
    return await navigator.bluetooth.requestDevice({
      filters,
      optionalServices: PROVISIONING_SERVICE_UUIDS,
    });
  } catch (error) {
    const code = error instanceof Error ? ERROR_CODE_BY_EXCEPTION_NAME.get(error.name) : undefined;
    throw toProvisioningError(error, code ?? 'transport_unavailable');
  }
}
