import type { RulePart, RuleSection } from '@sdc/contracts';
import { t } from '../../../i18n';
import type { rules } from '../../../i18n/en/rules';
import { buildSourceInput } from '../sentence/comparison-phrases';
import { buildPartPhrases } from '../sentence/part-phrases';
import type { Coordinates, Phrase, PhraseInput } from '../sentence/phrase';
import type { RuleContext } from '../sentence/rule-context';
import { createWriteAction } from '../sentence/write-actions';

type PartTypeName = keyof typeof rules.editor.partTypes;

function buildOffer(name: PartTypeName, input: PhraseInput<RulePart> | undefined) {
  return { role: 'offer', text: t(`rules.editor.partTypes.${name}`), input } as const;
}

/** Lists the parts that `section` can get. Each asks for the first value of its sentence. */
export function listPartOffers(
  section: RuleSection,
  context: RuleContext,
  coordinates: Coordinates,
): Phrase<RulePart>[] {
  function offerPart(name: PartTypeName, part: RulePart) {
    const input = buildPartPhrases(part, context)[0]?.input;
    if (input?.type !== 'choice') return buildOffer(name, input);
    const listChoices = () => input.listChoices().map(({ label, result }) => ({ label, result }));
    return buildOffer(name, { ...input, listChoices });
  }

  const comparisonOffer = buildOffer(
    'param',
    buildSourceInput((comparison) => ({ type: 'param', ...comparison })),
  );
  switch (section) {
    case 'triggers':
      return [
        comparisonOffer,
        offerPart('time', { type: 'time', time: '07:00' }),
        offerPart('sun', { type: 'sun', event: 'sunset', ...coordinates }),
        offerPart('presence', {
          type: 'presence',
          nodeId: '',
          online: false,
          durationSeconds: 300,
        }),
        offerPart('alert', { type: 'alert', nodeId: '' }),
      ];
    case 'conditions':
      return [
        comparisonOffer,
        offerPart('timeRange', { type: 'timeRange', startTime: '06:00', endTime: '22:00' }),
        offerPart('daylight', { type: 'sun', isDaylight: false, ...coordinates }),
      ];
    case 'actions':
      return [
        buildOffer('write', {
          type: 'target',
          title: t('rules.fields.target'),
          applyValue: createWriteAction,
        }),
        offerPart('scene', { type: 'scene', sceneId: '' }),
        offerPart('notify', { type: 'notify', message: '' }),
        offerPart('delay', { type: 'delay', durationSeconds: 60 }),
      ];
  }
}
