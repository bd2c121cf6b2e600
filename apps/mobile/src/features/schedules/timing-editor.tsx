import { parseTrigger } from '@sdc/contracts';
import { minutesInHour } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { Button, Card, DateTimeField, SegmentedControl, spacing, Text, TextField } from '../../ui';
import { buildTiming, type TimingFields } from './schedule-form';
import type { ScheduleEntry } from './schedule-list';
import { createTimeOfDay, describeTiming } from './timing-text';
import { WeekdayPicker } from './weekday-picker';

const MODES = ['weekly', 'date', 'delay'] as const;

interface FieldGroupProps {
  fields: TimingFields;
  onChange: (changes: Partial<TimingFields>) => void;
}

function WeekdayFields({ fields, onChange }: FieldGroupProps) {
  return (
    <WeekdayPicker
      weekdayMask={fields.weekdayMask}
      onChange={(weekdayMask) => onChange({ weekdayMask })}
    />
  );
}

function DateFields({ fields, onChange }: FieldGroupProps) {
  return (
    <DateTimeField
      mode="date"
      label={t('schedules.form.date')}
      value={fields.date}
      onValueChange={(date) => onChange({ date })}
    />
  );
}

function DelayFields({ fields, onChange }: FieldGroupProps) {
  return (
    <View style={styles.row}>
      {(['delayHours', 'delayMinutes'] as const).map((name) => (
        <TextField
          key={name}
          inputMode="numeric"
          selectTextOnFocus
          label={t(`schedules.form.${name}`)}
          value={fields[name]}
          onChangeText={(text) => onChange({ [name]: text })}
          style={styles.cell}
        />
      ))}
    </View>
  );
}

const FIELD_GROUP_BY_MODE = { weekly: WeekdayFields, date: DateFields, delay: DelayFields };

function describeCountdown(entry: ScheduleEntry | undefined): string {
  if (entry?.enabled === false) return t('schedules.form.delayHints.disabled');
  const isRunning = entry?.triggers[0]?.rsec !== undefined;
  return t(`schedules.form.delayHints.${isRunning ? 'running' : 'new'}`);
}

interface TimingEditorProps extends FieldGroupProps {
  /** What the node holds, whose timing the mode `unchanged` keeps. */
  entry: ScheduleEntry | undefined;
  timeZoneText: string;
  error: string | undefined;
}

export function TimingEditor({ fields, onChange, entry, timeZoneText, error }: TimingEditorProps) {
  const { mode } = fields;
  const description = describeTiming(buildTiming(fields) ?? parseTrigger(entry?.triggers[0]));
  if (mode === 'unchanged') {
    return (
      <Card>
        <View>
          <Text variant="titleMedium">{description}</Text>
          <Text variant="bodyMedium" color={error ? 'error' : 'onSurfaceVariant'}>
            {error ?? t('schedules.form.unchanged')}
          </Text>
        </View>
        <Button
          variant="tonal"
          size="small"
          label={t('schedules.form.replace')}
          onPress={() => onChange({ mode: 'weekly' })}
        />
      </Card>
    );
  }

  const FieldGroup = FIELD_GROUP_BY_MODE[mode];
  const hint =
    mode === 'delay'
      ? describeCountdown(entry)
      : t('schedules.form.timeHint', { description, timeZone: timeZoneText });
  return (
    <Card>
      <SegmentedControl
        label={t('schedules.form.when')}
        options={MODES.map((value) => ({ value, label: t(`schedules.form.modes.${value}`) }))}
        value={mode}
        onValueChange={(newMode) => onChange({ mode: newMode })}
      />
      {mode !== 'delay' && (
        <DateTimeField
          mode="time"
          label={t('schedules.form.time')}
          value={createTimeOfDay(fields.minuteOfDay)}
          onValueChange={(time) =>
            onChange({ minuteOfDay: time.getHours() * minutesInHour + time.getMinutes() })
          }
        />
      )}
      <FieldGroup fields={fields} onChange={onChange} />
      <Text aria-live="polite" variant="bodyMedium" color={error ? 'error' : 'onSurfaceVariant'}>
        {error ?? hint}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cell: { flex: 1 },
});
