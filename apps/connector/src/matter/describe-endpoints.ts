import type { Capability, DeviceModel } from '../model/device-model';
import { describeCover } from './cover';
import type { EndpointDescription } from './endpoint-description';
import { describeFan } from './fan';
import { describeLight } from './light';
import { describeLock } from './lock';
import { describePlug } from './on-off';
import { describeBinarySensor, describeReading } from './sensors';
import { describeThermostat } from './thermostat';

function describeCapability(capability: Capability): EndpointDescription | undefined {
  switch (capability.type) {
    case 'switch':
      return describePlug(capability);
    case 'light':
      return describeLight(capability);
    case 'fan':
      return describeFan(capability);
    case 'lock':
      return describeLock(capability);
    case 'cover':
      return describeCover(capability);
    case 'thermostat':
      return describeThermostat(capability);
    case 'binarySensor':
      return describeBinarySensor(capability);
  }
}

/** Returns an endpoint for the capability and for each reading that Matter has a device type for. */
export function describeEndpoints(device: DeviceModel): EndpointDescription[] {
  const { capability, params, mainParam } = device;
  const readings = params.map((param) => {
    const description = describeReading(param);
    return description && { ...description, label: param === mainParam ? null : param.label };
  });
  return [capability && describeCapability(capability), ...readings].filter(
    (description) => description !== undefined,
  );
}
