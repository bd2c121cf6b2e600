import {
  listRuleProblems,
  ruleFieldsSchema,
  type Rule,
  type RuleDefinition,
  type RuleFields,
  type RuleProblem,
} from '@sdc/contracts';
import { t } from '../../../i18n';
import type { Coordinates } from '../sentence/phrase';
import type { RuleContext } from '../sentence/rule-context';
import { UNSET_COORDINATES } from '../sentence/time-phrases';

/** The fields that the editor changes. The list's switch changes `isEnabled`. */
export type RuleDraft = Omit<RuleFields, 'isEnabled'>;
export type DraftProblem = Omit<RuleProblem, 'code'>;

const ruleDraftSchema = ruleFieldsSchema.omit({ isEnabled: true });

export function getRuleDraft(rule: Rule): RuleDraft {
  const { name, timeZone, triggers, conditions, actions, cooldownSeconds } = rule;
  return { name, timeZone, triggers, conditions, actions, cooldownSeconds };
}

export function areDraftsEqual(first: RuleDraft, second: RuleDraft): boolean {
  // Parsing puts the keys in the schema's order.
  const serializeDraft = (draft: RuleDraft) =>
    JSON.stringify(ruleDraftSchema.safeParse(draft).data ?? draft);
  return serializeDraft(first) === serializeDraft(second);
}

/** Lists what the server would refuse. */
export function listDraftProblems(draft: RuleDraft, context: RuleContext): DraftProblem[] {
  const { nodesById, scenes, userId } = context;
  const issues = ruleDraftSchema.safeParse(draft).error?.issues ?? [];
  return [
    ...issues.map(({ path, message }) => ({
      field: path.join('.'),
      message: path.at(-1) === 'latitude' ? t('rules.editor.noLocation') : message,
    })),
    ...listRuleProblems(draft, {
      findNode: (nodeId) => nodesById.get(nodeId),
      isOwnScene: (id) => scenes.some((scene) => scene.id === id && scene.creatorId === userId),
      currentTimeMs: Date.now(),
    }),
  ];
}

/** Returns the location of the last of `rules` that has one, so that it is entered only once. */
export function findCoordinates(rules: RuleDefinition[]): Coordinates {
  const { latitude, longitude } =
    rules
      .flatMap(({ triggers, conditions }) => [...triggers, ...conditions])
      .flatMap((part) => (part.type === 'sun' && !Number.isNaN(part.latitude) ? [part] : []))
      .at(-1) ?? UNSET_COORDINATES;
  return { latitude, longitude };
}
