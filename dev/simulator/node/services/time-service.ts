import type { DeviceDefinition, NodeHandle, ParamDefinition } from '../definitions';
import { parsePosixTimeZone, type UtcOffsetGetter } from './posix-time-zone';
import { findPosixTimeZone } from './time-zone-names';

/** Asia/Shanghai. The clock uses it until a zone is written, while both params read "". */
const DEFAULT_POSIX_TIME_ZONE = 'CST-8';

function defineZoneParam(name: string, type: string): ParamDefinition {
  return {
    name,
    type,
    dataType: 'string',
    properties: ['read', 'write'],
    initialValue: '',
    isPersistent: true,
  };
}

export function getNodeTimeZone(node: NodeHandle): UtcOffsetGetter {
  const posixTimeZone = String(node.getDevice('Time').getValue('TZ-POSIX'));
  return parsePosixTimeZone(posixTimeZone || DEFAULT_POSIX_TIME_ZONE);
}

export function createTimeService(): DeviceDefinition {
  return {
    name: 'Time',
    type: 'esp.service.time',
    params: [
      defineZoneParam('TZ', 'esp.param.tz'),
      defineZoneParam('TZ-POSIX', 'esp.param.tz_posix'),
    ],
    handleWrite({ paramName, value }, _service, node) {
      const year = new Date(node.clock.getTime()).getUTCFullYear();
      const posixTimeZone = paramName === 'TZ' ? findPosixTimeZone(String(value), year) : value;
      if (!posixTimeZone) return;
      node.reportValue('Time', 'TZ-POSIX', posixTimeZone);
      if (paramName === 'TZ') node.reportValue('Time', 'TZ', value);
    },
  };
}
