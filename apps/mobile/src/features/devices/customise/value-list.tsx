import { DEVICE_KINDS, PARAM_TYPES, type Param } from '@sdc/contracts';
import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../../../i18n';
import {
  Button,
  createThemedStyles,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../../../ui';
import { useValueFormat } from '../../controls';
import type { CustomisationProps } from './use-customisation';
import { ValueFields } from './value-fields';

function ValueRow({ preview, param, onEdit }: CustomisationProps & { param: Param }) {
  const styles = useStyles();
  const { formatValue } = useValueFormat();
  const { name, label, value, isHidden } = param;
  const [isExpanded, setIsExpanded] = useState(name === preview.roles.reading);
  const { mainRole = 'reading' } = DEVICE_KINDS[preview.kind];
  const isRequired = mainRole !== 'reading' && preview.roles[mainRole] === name;
  const summary = isHidden ? t('customise.hidden') : formatValue(param, value, preview);
  const reportedText = formatValue({ ...param, unit: null, decimalCount: null }, value);

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} />
          <View style={styles.texts}>
            <Text variant="labelLarge" color={isHidden ? 'onSurfaceVariant' : 'onSurface'}>
              {label}
            </Text>
            <Text variant="labelMedium" color="onSurfaceVariant" numberOfLines={2}>
              {isExpanded ? t('customise.sentAs', { name, value: reportedText }) : summary}
            </Text>
          </View>
        </Touchable>
        {(isHidden || !isRequired) && (
          <Button
            variant="text"
            size="small"
            icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
            label={t(isHidden ? 'customise.show' : 'customise.hide')}
            aria-label={t(isHidden ? 'customise.showValue' : 'customise.hideValue', { label })}
            onPress={() => onEdit({ params: [{ name, isHidden: !isHidden }] })}
          />
        )}
      </View>
      {isExpanded && (
        <ValueFields
          param={param}
          overrides={preview.overrides.params?.find((item) => item.name === name)}
          onEdit={(edit) => onEdit({ params: [{ name, ...edit }] })}
        />
      )}
    </View>
  );
}

export function ValueList({ preview, onEdit }: CustomisationProps) {
  const styles = useStyles();
  const params = preview.params.filter(
    ({ type, uiType }) => type !== PARAM_TYPES.name && uiType !== 'hidden',
  );
  if (params.length === 0) return null;
  return (
    <View style={styles.field}>
      <Text variant="labelLarge">{t('customise.values')}</Text>
      <View style={styles.list}>
        {params.map((param) => (
          <ValueRow key={param.name} preview={preview} param={param} onEdit={onEdit} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  list: {
    gap: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.outlineVariant,
  },
  row: { backgroundColor: colors.nodeGroup },
  header: { flexDirection: 'row', alignItems: 'center' },
  toggle: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
}));
