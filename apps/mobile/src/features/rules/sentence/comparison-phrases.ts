import { isNumericParam, type Comparison } from '@sdc/contracts';
import { t } from '../../../i18n';
import {
  describeValue,
  findDeviceParam,
  getTarget,
  getTargetName,
  listNamedValues,
  type DeviceParam,
} from './device-params';
import type { Phrase, PhraseInput } from './phrase';
import type { RuleContext } from './rule-context';

function createComparison(source: DeviceParam): Comparison {
  const { param } = source;
  const target = getTarget(source);
  const [namedValue] = listNamedValues(source) ?? [];
  if (namedValue !== undefined) return { ...target, operator: 'eq', value: namedValue };
  if (!isNumericParam(param)) {
    return { ...target, operator: 'eq', value: typeof param.value === 'string' ? param.value : '' };
  }
  const value = typeof param.value === 'number' ? Math.ceil(param.value) : (param.bounds?.min ?? 0);
  return { ...target, operator: 'gt', value };
}

export function buildSourceInput<Result>(
  applyComparison: (comparison: Comparison) => Result,
  source?: DeviceParam,
): PhraseInput<Result> {
  return {
    type: 'source',
    title: t('rules.fields.source'),
    value: source,
    applyValue: (newSource) => applyComparison(createComparison(newSource)),
  };
}

export function buildComparisonPhrases<Result>(
  comparison: Comparison,
  context: RuleContext,
  applyComparison: (comparison: Comparison) => Result,
): [source: Phrase<Result>, threshold: Phrase<Result>] {
  const { operator, value } = comparison;
  const source = findDeviceParam(comparison, context);
  const name = getTargetName(comparison, context);
  // The wording of an inverted position would reverse the meaning of "below" and "above".
  const valueText =
    source && operator !== 'eq' && operator !== 'ne'
      ? context.formatValue(source.param, value)
      : describeValue(comparison, value, context);
  return [
    { text: name, device: source?.device, input: buildSourceInput(applyComparison, source) },
    {
      word: 'is',
      text: t(`rules.sentence.operators.${operator}`, { value: valueText }),
      input: source && {
        type: 'comparison',
        title: name,
        source,
        value: { operator, value },
        applyValue: (changes) => applyComparison({ ...comparison, ...changes }),
      },
    },
  ];
}
