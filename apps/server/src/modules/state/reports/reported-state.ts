import {
  nestParamValues,
  PARAM_TYPES,
  type ParamValue,
  type ParamValues,
  type WriteRequest,
} from '@sdc/contracts';
import type { Clock } from '../../../platform/clock';
import {
  computeParamKey,
  isValueOfDataType,
  listParamKeys,
  type DeviceConfig,
  type NodeConfig,
  type ParamConfig,
} from '../../nodes';
import type { Erasure } from './erasures';
import { listTimerStopOperations } from './schedule-list';

/** Limit for the JSON text of all values of one node, in characters. */
const MAX_STATE_SIZE = 256 * 1024;
/** Added to the size of each value, so that the limit also bounds their number. */
const VALUE_OVERHEAD_SIZE = 64;

export interface ReportedParam {
  deviceName: string;
  paramName: string;
  paramKey: number;
  /** Undefined, like `definition`, while the node has no config. */
  device: DeviceConfig | undefined;
  definition: ParamConfig['definition'] | undefined;
  value: ParamValue;
  valueJson: string;
  previousJson: string | undefined;
  isChanged: boolean;
}

/** Sends the writes that a report calls for because of a defect of the firmware. */
interface CorrectionSender {
  clock: Clock;
  sendWrites: (writes: WriteRequest[]) => void;
}

const serviceParamKeysByConfig = new WeakMap<NodeConfig, Map<string | null, number>>();

/** Returns the keys of the service params by param type. */
function getServiceParamKeys(config: NodeConfig): Map<string | null, number> {
  let paramKeys = serviceParamKeysByConfig.get(config);
  if (paramKeys === undefined) {
    const services = [...config.devices.values()].filter(({ isService }) => isService);
    const params = services.flatMap((service) => [...service.params.values()]);
    paramKeys = new Map(params.map(({ key, definition }) => [definition.type, key]));
    serviceParamKeysByConfig.set(config, paramKeys);
  }
  return paramKeys;
}

function getValueSize(valueJson: string | undefined): number {
  return valueJson === undefined ? 0 : valueJson.length + VALUE_OVERHEAD_SIZE;
}

/** The stored config and values of a connected node, in memory so that a report needs no query. */
export class ReportedState {
  private readonly valueJsonByKey = new Map<number, string>();
  private size = 0;
  /** The schedule list's key, if the list was unconfirmed at connection and has had no report. */
  private unconfirmedListKey: number | undefined;
  /** Set by the node's connection. */
  correctionSender?: CorrectionSender;

  constructor(
    readonly nodeId: string,
    public config: NodeConfig,
    storedValues: [paramKey: number, valueJson: string, isUnconfirmed: boolean][],
    /** Those that the node had not acknowledged when the state was loaded. */
    readonly erasures: Erasure[],
  ) {
    const listKey = getServiceParamKeys(config).get(PARAM_TYPES.schedules);
    for (const [paramKey, valueJson, isUnconfirmed] of storedValues) {
      this.storeValue(paramKey, valueJson);
      if (isUnconfirmed && paramKey === listKey) this.unconfirmedListKey = paramKey;
    }
  }

  replaceConfig(config: NodeConfig): void {
    this.config = config;
    const declaredKeys = new Set(listParamKeys(config));
    for (const [paramKey, valueJson] of this.valueJsonByKey) {
      if (declaredKeys.has(paramKey)) continue;
      this.valueJsonByKey.delete(paramKey);
      this.size -= getValueSize(valueJson);
    }
  }

  /**
   * Returns the params to store, as a list and nested. It omits those that the config does not
   * declare or that exceed `MAX_STATE_SIZE`, and reads a value of another data type as unknown.
   */
  mergeValues(values: ParamValues): { params: ReportedParam[]; values: ParamValues } {
    const params: ReportedParam[] = [];
    let isUnaltered = true;
    for (const [deviceName, deviceValues] of Object.entries(values)) {
      const device = this.config.devices.get(deviceName);
      const entries = Object.entries(deviceValues);
      let unalteredCount = 0;
      for (const [paramName, reportedValue] of entries) {
        const param = device?.params.get(paramName);
        if (param === undefined && this.config.hash !== null) continue;
        const definition = param?.definition;
        const paramKey = param?.key ?? computeParamKey(deviceName, paramName);
        const isUnknown = definition && !isValueOfDataType(reportedValue, definition.dataType);
        const value = isUnknown ? null : reportedValue;
        const valueJson = JSON.stringify(value);
        const previousJson = this.valueJsonByKey.get(paramKey);
        const isChanged = valueJson !== previousJson;
        if (!this.storeValue(paramKey, valueJson)) continue;
        if (isChanged && definition?.type === PARAM_TYPES.schedules) {
          this.stopFinishedTimers(
            { deviceName, param: paramName },
            previousJson ?? '[]',
            valueJson,
          );
        }
        if (!isUnknown) unalteredCount++;
        params.push({
          deviceName,
          paramName,
          paramKey,
          device,
          definition,
          value,
          valueJson,
          previousJson,
          isChanged,
        });
      }
      isUnaltered &&= unalteredCount > 0 && unalteredCount === entries.length;
    }
    return {
      params,
      values: isUnaltered
        ? values
        : nestParamValues(params.map((entry) => ({ ...entry, param: entry.paramName }))),
    };
  }

  clearValues(): void {
    this.valueJsonByKey.clear();
    this.size = 0;
    this.unconfirmedListKey = undefined;
  }

  getValue(paramKey: number): unknown {
    return JSON.parse(this.valueJsonByKey.get(paramKey) ?? 'null');
  }

  findServiceValueJson(paramType: string): string | undefined {
    const paramKey = getServiceParamKeys(this.config).get(paramType);
    return paramKey === undefined ? undefined : this.valueJsonByKey.get(paramKey);
  }

  /** The firmware answers an empty list of operations with its schedules. No other value has this. */
  listRefreshWrites(): WriteRequest[] {
    if (this.unconfirmedListKey === undefined) return [];
    return [...this.config.devices.values()].flatMap(({ name: deviceName, params }) =>
      [...params.values()]
        .filter(({ key }) => key === this.unconfirmedListKey)
        .map(({ definition }) => ({ deviceName, param: definition.name, value: [] })),
    );
  }

  private stopFinishedTimers(
    address: Omit<WriteRequest, 'value'>,
    previousJson: string,
    listJson: string,
  ): void {
    if (this.correctionSender === undefined) return;
    const { clock, sendWrites } = this.correctionSender;
    const value = listTimerStopOperations(previousJson, listJson, clock.getTimeMs());
    if (value.length > 0) sendWrites([{ ...address, value }]);
  }

  private storeValue(paramKey: number, valueJson: string): boolean {
    const previousSize = getValueSize(this.valueJsonByKey.get(paramKey));
    const size = this.size - previousSize + getValueSize(valueJson);
    if (size > MAX_STATE_SIZE) return false;
    this.size = size;
    if (paramKey === this.unconfirmedListKey) this.unconfirmedListKey = undefined;
    this.valueJsonByKey.set(paramKey, valueJson);
    return true;
  }
}
