import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { t } from '../../../i18n';
import { DateTimeField, SegmentedControl } from '../../../ui';
import { WeekdayPicker } from '../../schedules';
import type { Days } from '../sentence/phrase';
import { EVERY_WEEKDAY, parseLocalDate, parseLocalTime } from '../sentence/time-phrases';
import { DraftDialog, type ValueDialogProps } from './value-dialogs';

const REPETITIONS = ['weekly', 'once'] as const;

const getWeekdayBit = (weekday: number) => 1 << (weekday - 1);
const formatLocalDate = (date: Date) => lightFormat(date, 'yyyy-MM-dd');

export function TimeDialog({ title, value, onSubmit, onClose }: ValueDialogProps<string>) {
  const [time, setTime] = useState(() => parseLocalTime(value));
  return (
    <DraftDialog
      title={title}
      onDone={() => onSubmit(lightFormat(time, 'HH:mm'))}
      onClose={onClose}
    >
      <DateTimeField mode="time" label={title} isLabelHidden value={time} onValueChange={setTime} />
    </DraftDialog>
  );
}

export function DaysDialog(props: ValueDialogProps<Days> & { canHaveDate: boolean }) {
  const { title, value, canHaveDate, onSubmit, onClose } = props;
  const [today] = useState(() => new Date());
  const [isOnce, setIsOnce] = useState(value.date !== undefined);
  const [date, setDate] = useState(value.date === undefined ? today : parseLocalDate(value.date));
  const [weekdays, setWeekdays] = useState(value.weekdays ?? EVERY_WEEKDAY);

  function findError(): string | null {
    if (!isOnce) return weekdays.length === 0 ? t('rules.fields.errors.noDays') : null;
    return formatLocalDate(date) < formatLocalDate(today)
      ? t('rules.fields.errors.pastDate')
      : null;
  }

  function submitDays() {
    if (isOnce) onSubmit({ weekdays: undefined, date: formatLocalDate(date) });
    else onSubmit({ weekdays, ...(canHaveDate && { date: undefined }) });
  }

  return (
    <DraftDialog title={title} error={findError()} onDone={submitDays} onClose={onClose}>
      {canHaveDate && (
        <SegmentedControl
          label={t('rules.fields.repeat')}
          options={REPETITIONS.map((name) => ({ value: name, label: t(`rules.fields.${name}`) }))}
          value={isOnce ? 'once' : 'weekly'}
          onValueChange={(repetition) => setIsOnce(repetition === 'once')}
        />
      )}
      {isOnce ? (
        <DateTimeField
          mode="date"
          label={t('rules.fields.date')}
          minimumDate={today}
          value={date}
          onValueChange={setDate}
        />
      ) : (
        <WeekdayPicker
          weekdayMask={weekdays.reduce((mask, weekday) => mask | getWeekdayBit(weekday), 0)}
          onChange={(mask) => setWeekdays(EVERY_WEEKDAY.filter((day) => mask & getWeekdayBit(day)))}
        />
      )}
    </DraftDialog>
  );
}
