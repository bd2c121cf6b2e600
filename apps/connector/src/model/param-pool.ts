import {
  findRoleParam,
  isNumericParam,
  PARAM_TYPES,
  type Device,
  type Param,
  type ParamRole,
} from '@sdc/contracts';

/** Services are never read, but firmware may also declare these params on a device. */
const RESTRICTED_TYPES = new Set<string | null>([
  PARAM_TYPES.name,
  PARAM_TYPES.reboot,
  PARAM_TYPES.wifiReset,
  PARAM_TYPES.factoryReset,
  PARAM_TYPES.updateUrl,
  PARAM_TYPES.timeZone,
  PARAM_TYPES.posixTimeZone,
]);

/** The params of a device that may be exposed, and that its capability has not taken yet. */
export class ParamPool {
  private params: Param[];

  constructor(private readonly device: Device) {
    this.params = device.params.filter(
      ({ type, dataType }) =>
        !RESTRICTED_TYPES.has(type) && dataType !== 'object' && dataType !== 'array',
    );
  }

  findByRole(role: ParamRole): Param | undefined {
    return findRoleParam({ roles: this.device.roles, params: this.params }, role);
  }

  findNumericSetting(type: string): Param | undefined {
    return this.listVisibleParams().find(
      (param) => param.type === type && isNumericParam(param) && param.properties.includes('write'),
    );
  }

  takeByRole(role: ParamRole): Param | undefined {
    return this.takeParam(this.findByRole(role));
  }

  takeNumericSetting(type: string): Param | undefined {
    return this.takeParam(this.findNumericSetting(type));
  }

  listVisibleParams(): Param[] {
    return this.params.filter(({ isHidden }) => !isHidden);
  }

  private takeParam(param: Param | undefined): Param | undefined {
    this.params = this.params.filter((candidate) => candidate !== param);
    return param;
  }
}
