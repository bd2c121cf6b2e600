import type { ShareTerms } from '@sdc/contracts';
import { addDays } from 'date-fns/addDays';
import { roundToNearestHours } from 'date-fns/roundToNearestHours';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { DateTimeField, Notice, spacing, SwitchRow } from '../../ui';

function getDefaultEndTime(): Date {
  return roundToNearestHours(addDays(new Date(), 1), { roundingMethod: 'ceil' });
}

interface TermsFieldsProps {
  terms: ShareTerms;
  error: string | undefined;
  onChange: (terms: ShareTerms) => void;
}

export function TermsFields({ terms, error, onChange }: TermsFieldsProps) {
  const { accessLevel, accessExpiresAt } = terms;

  function changeEndTime(endTime: Date | null) {
    onChange({ accessLevel, accessExpiresAt: endTime?.toISOString() ?? null });
  }

  return (
    <View style={styles.fields}>
      <View style={styles.switches}>
        <SwitchRow
          icon="eye-outline"
          title={t('sharing.terms.viewOnly')}
          value={accessLevel === 'view'}
          onValueChange={(isViewOnly) =>
            onChange({ accessLevel: isViewOnly ? 'view' : 'control', accessExpiresAt })
          }
        />
        <SwitchRow
          icon="calendar-clock-outline"
          title={t('sharing.terms.hasEnd')}
          value={accessExpiresAt !== null}
          onValueChange={(hasEnd) => changeEndTime(hasEnd ? getDefaultEndTime() : null)}
        />
      </View>
      {accessExpiresAt !== null && (
        <View style={styles.endTime}>
          <DateTimeField
            mode="date"
            label={t('sharing.terms.endDate')}
            value={new Date(accessExpiresAt)}
            minimumDate={new Date()}
            onValueChange={changeEndTime}
            style={styles.dateField}
          />
          <DateTimeField
            mode="time"
            label={t('sharing.terms.endTime')}
            value={new Date(accessExpiresAt)}
            onValueChange={changeEndTime}
            style={styles.timeField}
          />
        </View>
      )}
      <Notice tone="error" message={error ?? null} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  // The margins cancel the padding of the rows, which aligns them with the other fields.
  switches: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  endTime: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  dateField: { flexGrow: 3, flexBasis: 170 },
  timeField: { flexGrow: 2, flexBasis: 140 },
});
