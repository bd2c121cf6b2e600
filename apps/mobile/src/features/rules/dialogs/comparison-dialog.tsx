import { isNumericParam, listOperators, type Comparison, type Param } from '@sdc/contracts';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { t } from '../../../i18n';
import { Chip, spacing } from '../../../ui';
import { ExactValueDialog, useValueFormat } from '../../controls';
import { listNamedValues, type DeviceParam } from '../sentence/device-params';
import { DraftDialog, TextDialog, type ValueDialogProps } from './value-dialogs';

type Operator = Comparison['operator'];

interface ComparisonDialogProps extends ValueDialogProps<Pick<Comparison, 'operator' | 'value'>> {
  source: DeviceParam;
}

interface ChipGroupProps<Value> {
  label: string;
  values: Value[];
  getLabel: (value: Value) => string;
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

const EQUALITY_OPERATORS = listOperators('bool');
const OPERATOR_GROUP_PROPS = {
  label: t('rules.fields.comparison'),
  getLabel: (operator: Operator) => t(`rules.fields.operators.${operator}`),
};

function ChipGroup<Value extends Comparison['value']>(props: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.chips}>
      {props.values.map((value) => (
        <Chip
          key={String(value)}
          label={props.getLabel(value)}
          isSelected={value === props.selectedValue}
          onPress={() => props.onSelect(value)}
        />
      ))}
    </View>
  );
}

function StateDialog(props: ComparisonDialogProps & { values: Comparison['value'][] }) {
  const { title, source, values, onSubmit, onClose } = props;
  const { formatValue } = useValueFormat();
  const [comparison, setComparison] = useState(props.value);
  return (
    <DraftDialog title={title} onDone={() => onSubmit(comparison)} onClose={onClose}>
      <ChipGroup
        {...OPERATOR_GROUP_PROPS}
        values={EQUALITY_OPERATORS}
        selectedValue={comparison.operator}
        onSelect={(operator) => setComparison({ ...comparison, operator })}
      />
      <ChipGroup
        label={t('rules.fields.state')}
        values={values}
        getLabel={(value) => formatValue(source.param, value, source.device)}
        selectedValue={comparison.value}
        onSelect={(value) => setComparison({ ...comparison, value })}
      />
    </DraftDialog>
  );
}

/** A threshold may lie between two steps, as a whole °F does between two °C. */
function getThresholdParam(param: Param): Param {
  const bounds = param.bounds && { ...param.bounds, step: 0 };
  return { ...param, dataType: 'float', properties: ['read', 'write'], bounds };
}

function ThresholdDialog({ source, value, onSubmit, title, onClose }: ComparisonDialogProps) {
  const [operator, setOperator] = useState(value.operator);
  const dialogProps = {
    title,
    onClose,
    children: (
      <ChipGroup
        {...OPERATOR_GROUP_PROPS}
        values={listOperators(source.param.dataType)}
        selectedValue={operator}
        onSelect={setOperator}
      />
    ),
  };
  return isNumericParam(source.param) ? (
    <ExactValueDialog
      {...dialogProps}
      param={getThresholdParam(source.param)}
      value={Number(value.value)}
      onChange={(threshold) => onSubmit({ operator, value: Number(threshold) })}
    />
  ) : (
    <TextDialog
      {...dialogProps}
      schema={z.string().trim()}
      value={String(value.value)}
      onSubmit={(text) => onSubmit({ operator, value: text })}
    />
  );
}

export function ComparisonDialog(props: ComparisonDialogProps) {
  const values = listNamedValues(props.source);
  if (values && EQUALITY_OPERATORS.includes(props.value.operator)) {
    return <StateDialog {...props} values={values} />;
  }
  return <ThresholdDialog {...props} />;
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
