import type { DeviceDefinition } from '../definitions';

export interface SystemActions {
  restartFirmware: () => void;
  resetToFactory: () => void;
  resetWifi: () => void;
}

const SYSTEM_PARAMS = [
  { name: 'Reboot', type: 'esp.param.reboot', action: 'restartFirmware' },
  { name: 'Factory-Reset', type: 'esp.param.factory-reset', action: 'resetToFactory' },
  { name: 'Wi-Fi-Reset', type: 'esp.param.wifi-reset', action: 'resetWifi' },
] as const;

export function createSystemService(systemActions: SystemActions): DeviceDefinition {
  return {
    name: 'System',
    type: 'esp.service.system',
    params: SYSTEM_PARAMS.map(({ name, type }) => ({
      name,
      type,
      dataType: 'bool',
      properties: ['read', 'write'],
      initialValue: false,
    })),
    handleWrite({ paramName, value }, _service, node) {
      node.reportValue('System', paramName, value);
      const param = SYSTEM_PARAMS.find(({ name }) => name === paramName);
      if (param && value === true) systemActions[param.action]();
    },
  };
}
