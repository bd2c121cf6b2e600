import { PARAM_TYPES } from '@sdc/contracts';
import { useState } from 'react';
import { t } from '../../i18n';
import { IconButton, Stepper, type IconName } from '../../ui';
import { Slider } from '../../ui/gestures';
import type { ControlProps } from './control-props';
import { ControlRow, ControlStack } from './control-row';
import { DropdownControl } from './dropdown-control';
import { ExactValueDialog } from './exact-value-dialog';
import { formatControlValue } from './last-known';
import { formatParamValue } from './param-format';
import { isWriteOnly } from './param-selection';
import { TextControl } from './text-control';

const ICON_BY_PARAM_TYPE = new Map<string | null, IconName>([
  [PARAM_TYPES.brightness, 'white-balance-sunny'],
  [PARAM_TYPES.intensity, 'white-balance-sunny'],
  [PARAM_TYPES.saturation, 'invert-colors'],
  [PARAM_TYPES.colorTemperature, 'sun-thermometer'],
  [PARAM_TYPES.speed, 'fan'],
  [PARAM_TYPES.temperature, 'thermometer'],
]);

export function SliderControl(props: ControlProps) {
  const { param, value, onChange, disabled, isBusy, palette } = props;
  const [dragValue, setDragValue] = useState<number | null>(null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (param.bounds === null) return <TextControl {...props} />;
  const handleValue = typeof value === 'number' ? value : param.bounds.min;
  const valueText = formatControlValue({ ...props, value: dragValue ?? value });

  function changeValue(newValue: number) {
    setDragValue((previousValue) => (previousValue === null ? null : newValue));
    onChange(newValue);
  }

  return (
    <ControlStack
      param={param}
      isBusy={isBusy}
      valueText={valueText}
      action={
        <IconButton
          icon="keyboard-outline"
          color="onSurfaceVariant"
          label={t('controls.typeValue', { label: param.label })}
          disabled={disabled}
          onPress={() => setIsDialogOpen(true)}
        />
      }
    >
      <Slider
        variant={param.uiType === 'hue' ? 'hue' : 'fill'}
        label={param.label}
        icon={ICON_BY_PARAM_TYPE.get(param.type)}
        bounds={param.bounds}
        value={handleValue}
        valueText={valueText}
        onValueChange={changeValue}
        onDraggingChange={(isDragging) => setDragValue(isDragging ? handleValue : null)}
        fillColor={palette?.fillColor}
        disabled={disabled}
      />
      {isDialogOpen && <ExactValueDialog {...props} onClose={() => setIsDialogOpen(false)} />}
    </ControlStack>
  );
}

export function StepperControl(props: ControlProps) {
  const { param, value, onChange, disabled, isBusy } = props;
  if (param.bounds === null) return <TextControl {...props} />;
  // A step is relative to the current value, which must therefore be known.
  if (isWriteOnly(param) || props.isUnconfirmed) return <DropdownControl {...props} />;
  return (
    <ControlRow param={param} isBusy={isBusy}>
      <Stepper
        label={param.label}
        bounds={param.bounds}
        value={typeof value === 'number' ? value : null}
        valueText={formatParamValue(param, value, props)}
        onValueChange={onChange}
        disabled={disabled}
      />
    </ControlRow>
  );
}
