import {
  getSafeRevertValue,
  getTargetKey,
  type Comparison,
  type ParamValue,
  type Revert,
  type WriteAction,
} from '@sdc/contracts';
import { t } from '../../../i18n';
import { getValueWording } from '../../controls';
import { buildComparisonPhrases, buildSourceInput } from './comparison-phrases';
import {
  describeValue,
  findDeviceParam,
  getTargetName,
  listNamedValues,
  type DeviceParam,
} from './device-params';
import { buildChoicePhrase, type Phrase } from './phrase';
import type { RuleContext } from './rule-context';
import { buildDurationPhrase, buildTimePhrase } from './time-phrases';
import {
  applyRevertTiming,
  canEditRevertValue,
  createWriteAction,
  DEFAULT_TIMEOUT_SECONDS,
  findRevertValue,
} from './write-actions';

type WritePhrase = Phrase<WriteAction>;

interface ValueField {
  title: string;
  value: ParamValue;
  applyValue: (value: ParamValue) => WriteAction;
}

function buildValuePhrase(action: WriteAction, field: ValueField, context: RuleContext) {
  const target = findDeviceParam(action, context);
  const text =
    field.value === null ? t('common.choose') : describeValue(action, field.value, context);
  if (target?.param.dataType !== 'bool') {
    return { text, input: target && { type: 'value', target, ...field } } satisfies WritePhrase;
  }
  const choices = (listNamedValues(target) ?? []).map((value) => ({
    label: describeValue(action, value, context),
    result: field.applyValue(value),
    isSelected: value === field.value,
  }));
  return { ...buildChoicePhrase(field.title, choices), text };
}

function chooseVerb(action: WriteAction, target: DeviceParam | undefined, context: RuleContext) {
  if (target?.param.uiType === 'trigger') return 'press';
  const wording = target && getValueWording(target.device, target.param, action.value);
  if (typeof action.value !== 'boolean' || wording) return 'set';
  const isAlreadySet = context.triggers?.every(
    (trigger) =>
      trigger.type === 'param' &&
      trigger.operator === 'eq' &&
      trigger.value === action.value &&
      getTargetKey(trigger) === getTargetKey(action),
  );
  return isAlreadySet && context.triggers?.length ? 'keep' : 'turn';
}

function buildRevertPhrases(action: WriteAction, revert: Revert, context: RuleContext) {
  const { stopCondition, endTime, timeoutSeconds = 0 } = revert;
  const applyChanges = (changes: Partial<Revert>) => ({
    ...action,
    revert: { ...revert, ...changes },
  });
  const applyStop = (comparison: Comparison) => applyChanges({ stopCondition: comparison });
  const phrases: WritePhrase[] = [];
  if (stopCondition) {
    const [source, threshold] = buildComparisonPhrases(stopCondition, context, applyStop);
    phrases.push({ ...source, word: 'until' }, threshold);
  }
  phrases.push(
    endTime === undefined
      ? {
          word: stopCondition ? 'atMost' : 'for',
          ...buildDurationPhrase(timeoutSeconds, (value) =>
            applyChanges({ timeoutSeconds: value }),
          ),
        }
      : {
          word: stopCondition ? 'atLatest' : 'until',
          ...buildTimePhrase('endTime', endTime, (time) => applyChanges({ endTime: time })),
        },
  );

  const target = findDeviceParam(action, context);
  const applyValue = (value: ParamValue) => applyChanges({ value });
  const field = { title: t('rules.fields.revertValue'), value: revert.value, applyValue };
  const { text, input } = buildValuePhrase(action, field, context);
  const isSafe =
    revert.value === (target ? getSafeRevertValue(target.device, target.param) : false);
  const isFixed = isSafe && target !== undefined && !canEditRevertValue(target, context);
  phrases.push({
    word: 'then',
    text,
    role: isSafe ? 'detail' : undefined,
    input: isFixed ? undefined : input,
  });
  if (!stopCondition) {
    const offer = t('rules.sentence.addStop');
    phrases.push({ role: 'offer', text: offer, input: buildSourceInput(applyStop) });
  }
  return phrases;
}

export function buildWritePhrases(action: WriteAction, context: RuleContext): WritePhrase[] {
  const { revert } = action;
  const target = findDeviceParam(action, context);
  const verb = chooseVerb(action, target, context);
  const phrases: WritePhrase[] = [
    {
      word: verb,
      text: getTargetName(action, context),
      device: target?.device,
      input: {
        type: 'target',
        title: t('rules.fields.target'),
        value: target,
        applyValue: (newTarget) => applyRevertTiming(createWriteAction(newTarget), revert, context),
      },
    },
  ];
  if (verb !== 'press') {
    const applyValue = (value: ParamValue) =>
      applyRevertTiming({ ...action, value }, revert, context);
    const field = { title: t('rules.fields.value'), value: action.value, applyValue };
    const word = verb === 'set' ? 'to' : undefined;
    phrases.push({ ...buildValuePhrase(action, field, context), word });
  }
  if (revert) return [...phrases, ...buildRevertPhrases(action, revert, context)];
  if (findRevertValue(action, context) === undefined) return phrases;
  const { input } = buildDurationPhrase(DEFAULT_TIMEOUT_SECONDS, (timeoutSeconds) =>
    applyRevertTiming(action, { timeoutSeconds }, context),
  );
  return [...phrases, { role: 'offer', text: t('rules.sentence.addRevert'), input }];
}
