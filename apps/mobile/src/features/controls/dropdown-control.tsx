import type { Param } from '@sdc/contracts';
import { Select } from '../../ui';
import type { ControlProps } from './control-props';
import { ControlStack } from './control-row';
import { formatControlValue } from './last-known';
import { formatParamValue } from './param-format';

function listAllowedValues({ validStrs, bounds }: Param): (string | number)[] {
  if (bounds === null) return validStrs ?? [];
  const { min, max, step } = bounds;
  const valueCount = Math.ceil((max - min) / step) + 1;
  return Array.from({ length: valueCount }, (_, index) => Math.min(max, min + index * step));
}

export function DropdownControl(props: ControlProps) {
  const { param, value, isLastKnown, onChange, disabled, isBusy } = props;
  const isSelected = !isLastKnown && (typeof value === 'string' || typeof value === 'number');
  const options = listAllowedValues(param).map((optionValue) => ({
    value: optionValue,
    label: formatParamValue(param, optionValue, props),
  }));
  return (
    <ControlStack param={param} isBusy={isBusy}>
      <Select
        label={param.label}
        isLabelHidden
        options={options}
        value={isSelected ? value : null}
        // Shows a reported value that is last known or not among the options.
        placeholder={formatControlValue(props) || undefined}
        onValueChange={onChange}
        disabled={disabled}
      />
    </ControlStack>
  );
}
