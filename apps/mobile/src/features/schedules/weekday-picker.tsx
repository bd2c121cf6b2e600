import { useWindowDimensions, View } from 'react-native';
import { t } from '../../i18n';
import { createThemedStyles, radii, sizes, spacing, Text, Touchable } from '../../ui';
import { formatWeekday } from './timing-text';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

interface WeekdayPickerProps {
  weekdayMask: number;
  onChange: (weekdayMask: number) => void;
}

/** The seven days on one line, which wraps only for large text. */
export function WeekdayPicker({ weekdayMask, onChange }: WeekdayPickerProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View role="group" aria-label={t('schedules.form.days')} style={styles.days}>
      {WEEKDAY_INDEXES.map((index) => {
        const isSelected = (weekdayMask & (1 << index)) !== 0;
        const color = isSelected ? 'inverseOnSurface' : 'onSurfaceVariant';
        return (
          <Touchable
            key={index}
            role="checkbox"
            aria-label={formatWeekday(index, 'long')}
            aria-checked={isSelected}
            onPress={() => onChange(weekdayMask ^ (1 << index))}
            stateLayerColor={color}
            style={[styles.target, { minWidth: sizes.chip * fontScale }]}
          >
            <View style={[styles.day, isSelected && styles.selectedDay]}>
              <Text variant="labelMedium" weight="semibold" color={color}>
                {formatWeekday(index, 'short')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  days: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  target: { flexGrow: 1, padding: 2, borderRadius: radii.field },
  day: {
    minHeight: sizes.touchTarget - spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.outlineVariant,
  },
  selectedDay: { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface },
}));
