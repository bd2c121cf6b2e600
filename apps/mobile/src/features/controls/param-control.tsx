import type { Device, Param, UiType } from '@sdc/contracts';
import type { ComponentType } from 'react';
import { useDeviceAppearance } from '../../ui';
import { PushButtonControl, ToggleControl, TriggerControl } from './boolean-controls';
import type { ControlProps } from './control-props';
import { ControlRow } from './control-row';
import { DropdownControl } from './dropdown-control';
import { formatControlValue } from './last-known';
import { SliderControl, StepperControl } from './range-controls';
import { TextControl } from './text-control';
import { useParamControl } from './use-param-control';

function LabelControl(props: ControlProps) {
  return <ControlRow param={props.param} valueText={formatControlValue(props)} />;
}

const CONTROL_BY_UI_TYPE: Record<UiType, ComponentType<ControlProps> | null> = {
  toggle: ToggleControl,
  pushButton: PushButtonControl,
  trigger: TriggerControl,
  slider: SliderControl,
  hue: SliderControl,
  stepper: StepperControl,
  dropdown: DropdownControl,
  text: TextControl,
  label: LabelControl,
  hidden: null,
};

/** The labelled control of `param.uiType`. It has no access to the store. */
export function ParamControl(props: ControlProps) {
  const { uiType, dataType } = props.param;
  const Control = CONTROL_BY_UI_TYPE[uiType];
  // New firmware may change the data type, which invalidates text that is being edited.
  return Control && <Control key={dataType} {...props} />;
}

/** A `ParamControl` that shows the live value of `param` and writes changes to the node. */
export function ConnectedParamControl({ device, param }: { device: Device; param: Param }) {
  const binding = useParamControl(device, param);
  const palette = useDeviceAppearance(device.type);
  return <ParamControl param={param} palette={palette} {...binding} />;
}
