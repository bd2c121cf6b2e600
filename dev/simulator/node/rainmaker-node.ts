import type { BoardClock } from '../board/board-clock';
import type { Flash } from '../board/flash';
import type { TopicSuffix } from '../mqtt/topics';
import type { BoardModel, DeviceDefinition, FirmwareValue, Sample } from './definitions';
import { DeviceState } from './device-state';
import { JsonReader } from './json-reader';
import { formatArray, formatObject, type JsonMember } from './json-writer';
import { formatNodeConfig } from './node-config';
import { decodeParamValue, encodeParamValue } from './param-codec';

const MAX_ALERT_BYTES = 100;

interface NodeOptions {
  model: BoardModel;
  services: DeviceDefinition[];
  flash: Flash;
  clock: BoardClock;
  publishMessage: (topicSuffix: TopicSuffix, payload: string | Buffer) => void;
}

/** The firmware's data model during one boot. It also runs without a network. */
export class RainMakerNode {
  readonly clock: BoardClock;
  private readonly devices: DeviceState[];

  constructor(private readonly options: NodeOptions) {
    const { model, services, flash, clock } = options;
    this.clock = clock;
    this.devices = [...model.devices, ...services].map((device) => new DeviceState(device, flash));
    for (const device of this.devices) device.definition.handleBoot?.(device, this);
  }

  getDevice(deviceName: string): DeviceState {
    const device = this.devices.find(({ definition }) => definition.name === deviceName);
    if (!device) throw new Error(`Unknown device: deviceName=${deviceName}`);
    return device;
  }

  /** Applies a write, a scene or a schedule's action. Whatever is invalid is skipped silently. */
  applyWrite(jsonText: string): void {
    const request = JsonReader.parseText(jsonText);
    for (const device of this.devices) {
      const values = request?.getMember(device.definition.name, 'object');
      if (!values) continue;
      for (const param of device.definition.params) {
        const value = decodeParamValue(param, values, this.options.flash.firmware);
        if (value === undefined) continue;
        if (param.type === 'esp.param.name') device.updateValue(param.name, value);
        else this.runWriteCallback(device, param.name, value);
      }
      this.reportParams('params/local', 'updated');
    }
  }

  /** Updates a param and reports it at once, after its sample if it is a time series. */
  reportValue(deviceName: string, paramName: string, value: FirmwareValue): void {
    const device = this.getDevice(deviceName);
    device.updateValue(paramName, value);
    this.reportCurrentSample(device, paramName);
    this.reportParams('params/local', 'updated');
  }

  reportConfig(nodeId: string): void {
    const { flash, model, services, publishMessage } = this.options;
    const projectName = flash.firmware.projectName ?? model.projectName;
    const { version } = flash.application;
    publishMessage(
      'config',
      formatNodeConfig(nodeId, { ...model, projectName, version }, services),
    );
  }

  reportInitialState(): void {
    this.reportParams('params/local/init', 'all');
    for (const device of this.devices) {
      for (const { name } of device.definition.params) this.reportCurrentSample(device, name);
    }
  }

  reportSamples(deviceName: string, paramName: string, samples: Sample[]): void {
    const { header, encodeSample } = this.describeSeries(this.getDevice(deviceName), paramName);
    const records = formatArray(samples.map((sample) => formatObject(encodeSample(sample))));
    const series = formatObject([...header, ['records', records]]);
    this.options.publishMessage('tsdata', `{"ts_data_version":"2021-09-13","ts_data":[${series}]}`);
  }

  /** The firmware truncates `text` by bytes and does not escape it, so the JSON can be invalid. */
  raiseAlert(text: string): void {
    const truncatedText = Buffer.from(text).subarray(0, MAX_ALERT_BYTES);
    const parts = [Buffer.from('{"esp.alert.str":"'), truncatedText, Buffer.from('"}')];
    this.options.publishMessage('alert', Buffer.concat(parts));
  }

  private runWriteCallback(device: DeviceState, paramName: string, value: FirmwareValue): void {
    const { flash, model } = this.options;
    device.definition.handleWrite?.({ paramName, value }, device, this);
    if (flash.firmware.omitsWriteReports && model.devices.includes(device.definition)) {
      device.omitFromReport(paramName);
    }
  }

  private reportParams(topicSuffix: TopicSuffix, scope: 'all' | 'updated'): void {
    const report = formatObject(
      this.devices.map((device) => [device.definition.name, device.takeReport(scope)]),
    );
    if (report !== '{}') this.options.publishMessage(topicSuffix, report);
  }

  private reportCurrentSample(device: DeviceState, paramName: string): void {
    const { properties } = device.getParam(paramName);
    const sample = {
      epochSeconds: this.clock.getEpochSeconds(),
      value: device.getValue(paramName),
    };
    if (properties.includes('time_series')) {
      this.reportSamples(device.definition.name, paramName, [sample]);
    } else if (properties.includes('simple_ts')) {
      const { header, encodeSample } = this.describeSeries(device, paramName);
      const payload = formatObject([...header, ...encodeSample(sample)]);
      this.options.publishMessage('simple_tsdata', payload);
    }
  }

  private describeSeries(device: DeviceState, paramName: string) {
    const param = device.getParam(paramName);
    const header: JsonMember[] = [
      ['name', JSON.stringify(device.getQualifiedName(paramName))],
      ['type', param.type && JSON.stringify(param.type)],
      ['dt', JSON.stringify(param.dataType)],
    ];
    const encodeSample = ({ epochSeconds, value }: Sample): JsonMember[] => [
      ['t', String(epochSeconds)],
      ['v', encodeParamValue(param, value, this.options.flash.firmware)],
    ];
    return { header, encodeSample };
  }
}
