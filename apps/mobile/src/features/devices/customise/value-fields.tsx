import {
  COMMON_UNITS,
  isNumericParam,
  isTemperatureUnit,
  MAX_DECIMAL_COUNT,
  MAX_LABEL_LENGTH,
  MAX_UNIT_LENGTH,
  type Param,
  type ParamOverrides,
} from '@sdc/contracts';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { Select, spacing, SwitchRow, Text, TextField } from '../../../ui';

const NO_UNIT = 'none';
const CUSTOM_UNIT = 'custom';
const REPORTED_DECIMALS = -1;

interface ValueFieldsProps {
  param: Param;
  overrides: ParamOverrides | undefined;
  onEdit: (edit: Omit<ParamOverrides, 'name'>) => void;
}

function NumberFields({ param, overrides, onEdit }: ValueFieldsProps) {
  const hasUnlistedUnit = param.unit !== null && !COMMON_UNITS.includes(param.unit);
  const [isTypingUnit, setIsTypingUnit] = useState(hasUnlistedUnit);
  const isCustomUnit = hasUnlistedUnit || (isTypingUnit && typeof overrides?.unit === 'string');
  const unitOptions = [
    { value: NO_UNIT, label: t('customise.none') },
    { value: CUSTOM_UNIT, label: t('customise.otherUnit') },
    ...COMMON_UNITS.map((unit) => ({ value: unit, label: unit })),
  ];
  const decimalOptions = [
    { value: REPORTED_DECIMALS, label: t('customise.asSent') },
    ...Array.from({ length: MAX_DECIMAL_COUNT + 1 }, (_item, value) => ({
      value,
      label: String(value),
    })),
  ];

  function selectUnit(unit: string) {
    setIsTypingUnit(unit === CUSTOM_UNIT);
    onEdit({ unit: COMMON_UNITS.includes(unit) ? unit : '' });
  }

  return (
    <>
      <View style={styles.columns}>
        <Select
          label={t('customise.unit')}
          options={unitOptions}
          value={isCustomUnit ? CUSTOM_UNIT : (param.unit ?? NO_UNIT)}
          onValueChange={selectUnit}
          style={styles.column}
        />
        <Select
          label={t('customise.decimals')}
          options={decimalOptions}
          value={overrides?.decimalCount ?? REPORTED_DECIMALS}
          onValueChange={(count) =>
            onEdit({ decimalCount: count === REPORTED_DECIMALS ? null : count })
          }
          style={styles.column}
        />
      </View>
      {isTemperatureUnit(param.unit) && (
        <Text variant="bodyMedium" color="onSurfaceVariant">
          {t('customise.unitHint')}
        </Text>
      )}
      {isCustomUnit && (
        <TextField
          type="verbatim"
          label={t('customise.customUnit')}
          maxLength={MAX_UNIT_LENGTH}
          value={overrides?.unit ?? param.unit ?? ''}
          onChangeText={(unit) => onEdit({ unit })}
        />
      )}
    </>
  );
}

export function ValueFields(props: ValueFieldsProps) {
  const { param, overrides, onEdit } = props;
  const canBeCounter =
    isNumericParam(param) &&
    param.uiType === 'label' &&
    param.unit !== '%' &&
    !isTemperatureUnit(param.unit);
  return (
    <>
      <View style={styles.fields}>
        <TextField
          label={t('customise.label')}
          maxLength={MAX_LABEL_LENGTH}
          placeholder={param.label}
          value={overrides?.label ?? param.label}
          onChangeText={(label) => onEdit({ label })}
        />
        {isNumericParam(param) && <NumberFields {...props} />}
      </View>
      {(param.isCounter || canBeCounter) && (
        <SwitchRow
          title={t('customise.counter')}
          subtitle={t('customise.counterHint')}
          value={param.isCounter}
          onValueChange={(isCounter) => onEdit({ isCounter })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
});
