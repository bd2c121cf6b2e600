import {
  getLockDirection,
  type Device,
  type Param,
  type ParamValue,
  type UiType,
} from '@sdc/contracts';
import { useState, type ComponentType } from 'react';
import { useDeviceAppearance } from '../../ui';
import { PushButtonControl, ToggleControl, TriggerControl } from './boolean-controls';
import type { ControlProps } from './control-props';
import { ControlRow } from './control-row';
import { DropdownControl } from './dropdown-control';
import { formatControlValue } from './last-known';
import { SliderControl, StepperControl } from './range-controls';
import { LockControl, PositionControl } from './role-controls';
import { TextControl } from './text-control';
import { canWriteUnlock, UnlockDialog } from './unlock-confirmation';
import { useParamControl } from './use-param-control';
import { useValueFormat } from './use-value-format';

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

/** The labelled control of the param's role, or else of its `uiType`. It writes nothing itself. */
export function ParamControl(ownProps: ControlProps) {
  const { temperatureUnit } = useValueFormat();
  const props = { ...ownProps, temperatureUnit };
  const { device, param } = props;
  if (device?.roles.position === param.name) return <PositionControl {...props} device={device} />;
  if (device && getLockDirection(device, param)) return <LockControl {...props} device={device} />;
  const Control = CONTROL_BY_UI_TYPE[param.uiType];
  // New firmware may change the data type, which invalidates text that is being edited.
  return Control && <Control key={param.dataType} {...props} />;
}

/** A `ParamControl` that shows the live value of `param` and writes changes to the node. */
export function ConnectedParamControl({ device, param }: { device: Device; param: Param }) {
  const binding = useParamControl(device, param);
  const palette = useDeviceAppearance(device);
  const [unlockValue, setUnlockValue] = useState<ParamValue>(null);

  function changeValue(value: ParamValue, onFailure?: () => void) {
    if (canWriteUnlock(device, param, value)) setUnlockValue(value);
    else binding.onChange(value, onFailure);
  }

  return (
    <>
      <ParamControl
        {...binding}
        device={device}
        param={param}
        palette={palette}
        onChange={changeValue}
      />
      {unlockValue !== null && (
        <UnlockDialog
          device={device}
          param={param}
          onConfirm={() => binding.onChange(unlockValue)}
          onClose={() => setUnlockValue(null)}
        />
      )}
    </>
  );
}
