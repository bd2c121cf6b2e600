import type { Flash } from '../board/flash';
import type { DeviceDefinition, FirmwareValue, ParamDefinition } from './definitions';
import { formatObject } from './json-writer';
import { encodeParamValue } from './param-codec';

/** The param values of one device or service during one boot. */
export class DeviceState {
  private readonly values = new Map<string, FirmwareValue>();
  private readonly updatedParamNames = new Set<string>();

  constructor(
    readonly definition: DeviceDefinition,
    private readonly flash: Flash,
  ) {}

  getParam(paramName: string): ParamDefinition {
    const param = this.definition.params.find(({ name }) => name === paramName);
    if (param) return param;
    throw new Error(`Unknown param: deviceName=${this.definition.name}, paramName=${paramName}`);
  }

  getValue(paramName: string): FirmwareValue {
    return (
      this.values.get(paramName) ??
      this.flash.nvs.params[this.getQualifiedName(paramName)] ??
      this.getParam(paramName).initialValue
    );
  }

  getQualifiedName(paramName: string): string {
    return `${this.definition.name}.${paramName}`;
  }

  /** Marks the param for the next report, also if its value is unchanged. */
  updateValue(paramName: string, value: FirmwareValue): void {
    if (this.getParam(paramName).isPersistent) {
      this.flash.nvs.params[this.getQualifiedName(paramName)] = value;
    }
    this.values.set(paramName, value);
    this.updatedParamNames.add(paramName);
  }

  omitFromReport(paramName: string): void {
    this.updatedParamNames.delete(paramName);
  }

  /** Returns the JSON text of the params in `scope`, if there are any, and clears their marks. */
  takeReport(scope: 'all' | 'updated'): string | undefined {
    const params = this.definition.params.filter(
      ({ name }) => scope === 'all' || this.updatedParamNames.has(name),
    );
    this.updatedParamNames.clear();
    if (params.length === 0) return undefined;
    return formatObject(
      params.map((param) => [
        param.name,
        encodeParamValue(param, this.getValue(param.name), this.flash.firmware),
      ]),
    );
  }
}
