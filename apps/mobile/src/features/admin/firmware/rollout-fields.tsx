import { lightFormat } from 'date-fns/lightFormat';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { getViewerTimeZone } from '../../../services';
import {
  Card,
  DateTimeField,
  FormTextField,
  ListCard,
  Section,
  spacing,
  SwitchRow,
} from '../../../ui';
import type { RolloutForm } from './use-rollout-form';

const COUNT_FIELD_NAMES = [
  'canaryCount',
  'observationMinutes',
  'maxFailureCount',
  'maxDownloadCount',
] as const;
const TIME_FIELD_NAMES = ['startTime', 'endTime'] as const;
const NIGHT_WINDOW = { startTime: '02:00', endTime: '05:00' };

export function SafetyFields({ form }: { form: RolloutForm }) {
  return (
    <Section title={t('rollouts.form.safety')}>
      <Card style={styles.fields}>
        {COUNT_FIELD_NAMES.map((name) => (
          <FormTextField
            key={name}
            control={form.control}
            name={name}
            label={t(`rollouts.form.${name}.label`)}
            hint={t(`rollouts.form.${name}.hint`)}
            inputMode="numeric"
            style={styles.countField}
          />
        ))}
      </Card>
    </Section>
  );
}

export function TimingFields({ form: { control } }: { form: RolloutForm }) {
  const { field: approval } = useController({ control, name: 'requiresApproval' });
  const { field, formState } = useController({ control, name: 'timeWindow' });
  const { value: timeWindow, onChange: setTimeWindow } = field;
  const timeZone = getViewerTimeZone();
  return (
    <Section title={t('rollouts.form.timing')}>
      <ListCard>
        <SwitchRow
          title={t('rollouts.form.requiresApproval')}
          subtitle={t('rollouts.form.approvalHint')}
          value={approval.value}
          onValueChange={approval.onChange}
        />
        <SwitchRow
          title={t('rollouts.form.hasTimeWindow')}
          subtitle={t('rollouts.form.timeWindowHint', { timeZone })}
          value={timeWindow !== null}
          onValueChange={(isOn) => setTimeWindow(isOn ? { ...NIGHT_WINDOW, timeZone } : null)}
        />
        {timeWindow && (
          <View style={styles.fields}>
            {TIME_FIELD_NAMES.map((name) => (
              <DateTimeField
                key={name}
                mode="time"
                label={t(`rollouts.form.${name}`)}
                error={formState.errors.timeWindow?.[name]?.message}
                value={new Date(`2001-01-01T${timeWindow[name]}:00`)}
                onValueChange={(time) =>
                  setTimeWindow({ ...timeWindow, [name]: lightFormat(time, 'HH:mm') })
                }
                style={styles.timeField}
              />
            ))}
          </View>
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg, padding: spacing.lg },
  countField: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  timeField: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
