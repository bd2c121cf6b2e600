import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { formatDate, formatTime } from '../formatting/date-time';
import { Dialog } from '../overlays/dialog';
import { Button } from '../primitives/button';
import { useTheme } from '../theme';
import type { DateTimeFieldProps } from './date-time-field-props';
import { PickerField } from './picker-field';

export function DateTimeField({
  mode,
  value,
  onValueChange,
  minimumDate,
  ...fieldProps
}: DateTimeFieldProps) {
  const { colors } = useTheme();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);
  const pickerProps = {
    mode,
    value,
    minimumDate,
    onValueChange: (_event: unknown, date: Date) => onValueChange(date),
  };

  function openPicker() {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsDialogOpen(true);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={mode === 'date' ? formatDate(value) : formatTime(value)}
        icon={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
        onPress={openPicker}
      />
      {isDialogOpen && (
        <Dialog
          title={fieldProps.label}
          onClose={closeDialog}
          actions={<Button label={t('common.done')} onPress={closeDialog} />}
        >
          <DateTimePicker
            {...pickerProps}
            display={mode === 'date' ? 'inline' : 'spinner'}
            accentColor={colors.primary}
            style={styles.picker}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
