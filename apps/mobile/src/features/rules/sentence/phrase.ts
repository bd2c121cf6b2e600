import type { Comparison, Device, ParamValue } from '@sdc/contracts';
import type { z } from 'zod';
import { t } from '../../../i18n';
import type { ruleSentences } from '../../../i18n/en/rule-sentences';
import type { DeviceParam } from './device-params';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Days {
  weekdays?: number[];
  date?: string;
}

export interface Choice<Result> {
  label: string;
  result: Result;
  isSelected?: boolean;
}

interface Input<Type, Value, Result> {
  type: Type;
  title: string;
  value: Value;
  applyValue: (value: Value) => Result;
}

/** Describes the dialog that edits a phrase. `Result` is the changed part of the rule. */
export type PhraseInput<Result> =
  | { type: 'choice'; title: string; listChoices: () => Choice<Result>[] }
  | (Omit<Input<'source' | 'target', DeviceParam, Result>, 'value'> & { value?: DeviceParam })
  | (Input<'comparison', Pick<Comparison, 'operator' | 'value'>, Result> & { source: DeviceParam })
  | (Input<'value', ParamValue, Result> & { target: DeviceParam })
  | (Input<'duration', number, Result> & { minSeconds?: number; maxSeconds?: number })
  | (Input<'days', Days, Result> & { canHaveDate: boolean })
  | (Input<'text', string, Result> & { schema: z.ZodType<string, string> })
  | Input<'time' | 'timeZone', string, Result>
  | Input<'location', Coordinates, Result>;

/** One editable value of a sentence, with the word before it. */
export interface Phrase<Result> {
  word?: keyof typeof ruleSentences.words;
  text: string;
  /** Undefined if the value cannot be edited. */
  input: PhraseInput<Result> | undefined;
  /** Supplies the chip's icon and tint. */
  device?: Device;
  /** Only the editor shows a `detail`, and an `offer` to add something. */
  role?: 'detail' | 'offer';
}

export function joinPhrases(phrases: Phrase<unknown>[]): string {
  return phrases
    .filter(({ role }) => role === undefined)
    .flatMap(({ word, text }) => (word ? [t(`rules.sentence.words.${word}`), text] : [text]))
    .join(' ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** A phrase that shows the selected one of `choices`. */
export function buildChoicePhrase<Result>(
  title: string,
  choices: Choice<Result>[],
): Phrase<Result> {
  const listChoices = () =>
    choices.map((choice) => ({ ...choice, label: capitalizeText(choice.label) }));
  return {
    text: choices.find(({ isSelected }) => isSelected)?.label ?? '',
    input: { type: 'choice', title, listChoices },
  };
}
