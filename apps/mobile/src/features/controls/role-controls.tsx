import {
  getLockDirection,
  getLockValue,
  getPositionValue,
  PERCENT_BOUNDS,
  readOpenPercent,
  snapToBounds,
  type Device,
} from '@sdc/contracts';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { Chip, spacing } from '../../ui';
import type { ControlProps } from './control-props';
import { ControlStack } from './control-row';
import { formatControlValue } from './last-known';
import { isWriteOnly } from './param-selection';
import { SliderControl } from './range-controls';
import { getValueWording } from './value-wording';

type RoleControlProps = ControlProps & { device: Device };

/** A chip per value, named after its action. The state beside the label is the reported one. */
function ActionChoice({ values, ...props }: RoleControlProps & { values: (boolean | number)[] }) {
  const { device, param, value, isLastKnown, isFormField, isBusy, disabled, onChange } = props;
  const hasState = !isFormField && !isWriteOnly(param);
  const stateText = hasState ? formatControlValue({ ...props, value: param.value }) : undefined;
  return (
    <ControlStack param={param} isBusy={isBusy} valueText={stateText}>
      <View role="radiogroup" aria-label={param.label} style={styles.chips}>
        {values.map((option) => (
          <Chip
            key={String(option)}
            label={getValueWording(device, param, option)?.action ?? String(option)}
            isSelected={option === value && !isLastKnown}
            disabled={disabled}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </ControlStack>
  );
}

export function LockControl(props: RoleControlProps) {
  const { device, param } = props;
  const direction = getLockDirection(device, param) ?? device;
  const states = ['locked', 'unlocked'] as const;
  return (
    <ActionChoice
      {...props}
      values={states.map((state) => getLockValue(direction, param, state))}
    />
  );
}

/** Runs from closed to open, whatever the param's own range and direction. */
export function PositionControl({ device, ...props }: RoleControlProps) {
  const { param, value, onChange } = props;
  const toValue = (percent: number) => getPositionValue(device, param, percent);
  if (param.dataType === 'bool') {
    return <ActionChoice {...props} device={device} values={[100, 0].map(toValue)} />;
  }
  const { min, max, step } = param.bounds ?? PERCENT_BOUNDS;
  const bounds = { ...PERCENT_BOUNDS, step: Math.max(1, (100 * step) / (max - min)) };
  const percent = readOpenPercent(device, param, value);
  const label = t('controls.openPercent');
  return (
    <SliderControl
      {...props}
      param={{ ...param, label, bounds, dataType: 'float', unit: '%', decimalCount: 0 }}
      value={percent === null ? null : snapToBounds(percent, bounds)}
      onChange={(newPercent) => onChange(toValue(Number(newPercent)))}
    />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: -spacing.xs },
});
