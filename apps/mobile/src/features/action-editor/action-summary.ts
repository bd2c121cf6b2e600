import { PARAM_TYPES } from '@sdc/contracts';
import { t } from '../../i18n';
import { selectDevice, selectParam, useNodeStore, type NodeStoreState } from '../../services';
import { getValueWording, useValueFormat, type ValueFormat } from '../controls';
import type { DeviceAction } from './device-actions';

const MAX_DEVICE_COUNT = 3;
const MAX_SETTING_COUNT = 2;

function describeDeviceAction(
  state: NodeStoreState,
  { settings, ...address }: DeviceAction,
  { formatValue }: ValueFormat,
) {
  const device = selectDevice(state, address);
  const texts = settings.slice(0, MAX_SETTING_COUNT).map(({ name, value }) => {
    const param = selectParam(state, { ...address, param: name });
    if (param === undefined || param.uiType === 'trigger') return param?.label ?? name;
    const wording = device && getValueWording(device, param, value);
    if (wording) return wording.action;
    const valueText = formatValue(param, value);
    const isParamNameRedundant =
      param.type === PARAM_TYPES.power || param.type === PARAM_TYPES.brightness;
    return isParamNameRedundant
      ? valueText
      : t('automations.actions.setting', { name: param.label, value: valueText });
  });
  return t('automations.actions.summary', {
    name: device?.displayName ?? address.deviceName,
    settings: texts.join(', ') + (settings.length > MAX_SETTING_COUNT ? '…' : ''),
  });
}

/** Returns a line per device, such as "Floor lamp: On, 30%". */
export function useActionSummary(deviceActions: DeviceAction[]): string {
  const valueFormat = useValueFormat();
  return useNodeStore((state) => {
    const lines: string[] = deviceActions
      .slice(0, MAX_DEVICE_COUNT)
      .map((deviceAction) => describeDeviceAction(state, deviceAction, valueFormat));
    const count = deviceActions.length - lines.length;
    if (count > 0) lines.push(t('automations.actions.moreDevices', { count }));
    return lines.join('\n') || t('automations.actions.empty');
  });
}
