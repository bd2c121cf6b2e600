import {
  ruleMessageSchema,
  type RuleDefinition,
  type RulePart,
  type RuleTrigger,
} from '@sdc/contracts';
import { t } from '../../../i18n';
import { buildComparisonPhrases } from './comparison-phrases';
import {
  buildChoicePhrase,
  capitalizeText,
  joinPhrases,
  type Phrase,
  type PhraseInput,
} from './phrase';
import type { RuleContext } from './rule-context';
import {
  buildDaysPhrase,
  buildDurationPhrase,
  buildLocationPhrase,
  buildSunPhrases,
  buildTimePhrase,
} from './time-phrases';
import { buildWritePhrases } from './write-phrases';

type PartPhrase = Phrase<RulePart>;
type PartOfType<Type> = Extract<RulePart, { type: Type }>;

function buildHoldPhrase(
  trigger: Extract<RuleTrigger, { type: 'param' | 'presence' }>,
): PartPhrase {
  const phrase = buildDurationPhrase(
    trigger.durationSeconds ?? 0,
    (durationSeconds) => ({ ...trigger, durationSeconds }),
    { minSeconds: 0 },
  );
  return trigger.durationSeconds
    ? { ...phrase, word: 'for' }
    : { ...phrase, role: 'offer', text: t('rules.sentence.addDuration') };
}

function buildNodePhrase(part: PartOfType<'presence' | 'alert'>, { nodesById }: RuleContext) {
  const listChoices = () =>
    [...nodesById.values()].map(({ id, name, room }) => ({
      label: [name, room].filter(Boolean).join(' · '),
      result: { ...part, nodeId: id },
      isSelected: id === part.nodeId,
    }));
  const node = nodesById.get(part.nodeId);
  return {
    text: node?.name ?? t('rules.sentence.missingNode'),
    device: node?.devices[0],
    input: { type: 'choice', title: t('rules.fields.node'), listChoices },
  } satisfies PartPhrase;
}

function buildPresencePhrase(part: PartOfType<'presence'>): PartPhrase {
  const choices = [false, true].map((online) => ({
    label: t(`rules.sentence.${online ? 'online' : 'offline'}`),
    result: { ...part, online },
    isSelected: online === part.online,
  }));
  return { ...buildChoicePhrase(t('rules.fields.state'), choices), word: 'is' };
}

function buildDaylightPhrase(part: Extract<RulePart, { isDaylight: boolean }>): PartPhrase {
  const choices = [false, true].map((isDaylight) => ({
    label: t(`rules.sentence.${isDaylight ? 'daylight' : 'dark'}`),
    result: { ...part, isDaylight },
    isSelected: isDaylight === part.isDaylight,
  }));
  return { ...buildChoicePhrase(t('rules.fields.state'), choices), word: 'itIs' };
}

function buildTimeRangePhrases(part: PartOfType<'timeRange'>): PartPhrase[] {
  const buildLimit = (field: 'startTime' | 'endTime') =>
    buildTimePhrase(field, part[field], (time) => ({ ...part, [field]: time }));
  return [
    { ...buildLimit('startTime'), word: 'timeBetween' },
    { ...buildLimit('endTime'), word: 'and' },
    buildDaysPhrase(part),
  ];
}

function buildScenePhrase(part: PartOfType<'scene'>, { scenes, userId }: RuleContext): PartPhrase {
  const listChoices = () =>
    scenes
      .filter(({ creatorId }) => creatorId === userId)
      .map(({ id, name }) => ({
        label: name,
        result: { ...part, sceneId: id },
        isSelected: id === part.sceneId,
      }));
  return {
    word: 'runScene',
    text: scenes.find(({ id }) => id === part.sceneId)?.name ?? t('rules.sentence.missingScene'),
    input: { type: 'choice', title: t('rules.fields.scene'), listChoices },
  };
}

function buildMessagePhrase(part: PartOfType<'notify'>): PartPhrase {
  const input: PhraseInput<RulePart> = {
    type: 'text',
    title: t('rules.fields.message'),
    schema: ruleMessageSchema,
    value: part.message,
    applyValue: (message) => ({ ...part, message }),
  };
  return { word: 'notify', text: t('rules.sentence.message', { message: part.message }), input };
}

/** A condition has the fields of a trigger without a duration, so only `isTrigger` offers one. */
export function buildPartPhrases(
  part: RulePart,
  context: RuleContext,
  { isTrigger = 'durationSeconds' in part } = {},
): PartPhrase[] {
  switch (part.type) {
    case 'param':
      return [
        ...buildComparisonPhrases(part, context, (comparison) => ({ ...part, ...comparison })),
        ...(isTrigger ? [buildHoldPhrase(part)] : []),
      ];
    case 'presence':
      return [buildNodePhrase(part, context), buildPresencePhrase(part), buildHoldPhrase(part)];
    case 'alert':
      return [{ ...buildNodePhrase(part, context), word: 'alertFrom' }];
    case 'time':
      return [
        { ...buildTimePhrase('time', part.time, (time) => ({ ...part, time })), word: 'at' },
        buildDaysPhrase(part),
      ];
    case 'sun':
      if ('event' in part) return buildSunPhrases(part);
      return [buildDaylightPhrase(part), buildLocationPhrase(part)];
    case 'timeRange':
      return buildTimeRangePhrases(part);
    case 'write':
      return buildWritePhrases(part, context);
    case 'scene':
      return [buildScenePhrase(part, context)];
    case 'notify':
      return [buildMessagePhrase(part)];
    case 'delay': {
      const applyValue = (durationSeconds: number) => ({ ...part, durationSeconds });
      return [{ ...buildDurationPhrase(part.durationSeconds, applyValue), word: 'wait' }];
    }
  }
}

export function describePart(part: RulePart, context: RuleContext): string {
  return joinPhrases(buildPartPhrases(part, context));
}

/** Returns the whole rule as one sentence, in which "…" stands for an empty section. */
export function describeRule(rule: RuleDefinition, baseContext: RuleContext): string {
  const context = { ...baseContext, triggers: rule.triggers };
  const describeParts = (parts: RulePart[]) => parts.map((part) => describePart(part, context));
  const triggerTexts = rule.triggers.map((trigger) => {
    const text = describePart(trigger, context);
    const isMoment = trigger.type === 'time' || trigger.type === 'sun';
    return isMoment ? text : t('rules.sentence.when', { text });
  });
  const texts = {
    triggers: triggerTexts.join(t('rules.sentence.or')) || t('rules.sentence.when', { text: '…' }),
    conditions: describeParts(rule.conditions).join(t('rules.sentence.and')),
    actions: describeParts(rule.actions).join(t('rules.sentence.next')) || '…',
  };
  const key = rule.conditions.length > 0 ? 'ruleWithConditions' : 'rule';
  return capitalizeText(t(`rules.sentence.${key}`, texts));
}
