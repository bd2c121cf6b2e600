import type { FieldProps } from './field';

export interface DateTimeFieldProps extends FieldProps {
  /** The part of `value` that the field edits, in the local time zone. The other part is kept. */
  mode: 'date' | 'time';
  value: Date;
  onValueChange: (value: Date) => void;
  /** The first date that the picker offers. A browser still accepts an earlier typed date. */
  minimumDate?: Date;
}
