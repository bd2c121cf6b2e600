import type { Rule } from '@sdc/contracts';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useIdempotencyKey, useServices } from '../../../services';
import { useRuleCache } from '../rule-queries';
import type { RuleContext } from '../sentence/rule-context';
import { areDraftsEqual, getRuleDraft, listDraftProblems, type RuleDraft } from './rule-draft';

/** Saves only over a version of `rule` that the user has seen, and creates a rule without one. */
export function useRuleForm(initialDraft: RuleDraft, rule: Rule | undefined, context: RuleContext) {
  const { ruleService } = useServices();
  const { applyEvent, reloadRules } = useRuleCache();
  const idempotencyKey = useIdempotencyKey();
  const [seenDraft, setSeenDraft] = useState(initialDraft);
  // The form treats the draft as one value, whose parts the editor replaces.
  const form = useForm<{ draft: unknown }>({ defaultValues: { draft: initialDraft } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'draft',
    rules: { validate: (value) => listDraftProblems(value as RuleDraft, context)[0]?.message },
  });
  const draft = field.value as RuleDraft;
  const storedDraft = rule ? getRuleDraft(rule) : seenDraft;
  const isSaved = rule !== undefined && areDraftsEqual(storedDraft, draft);

  async function saveRule() {
    try {
      const savedRule = await (rule
        ? ruleService.updateRule(rule.id, { ...draft, version: rule.version })
        : ruleService.createRule({ ...draft, idempotencyKey }));
      await applyEvent({ type: 'rule.updated', rule: savedRule });
      return null;
    } catch (error) {
      // A 409 or 403 means that the event of a change was missed.
      void reloadRules();
      throw error;
    }
  }

  return {
    form,
    draft,
    changeDraft: (newDraft: RuleDraft) => field.onChange(newDraft),
    formError: fieldState.error?.message,
    isSaved,
    /** The stored rule, if it has changed since the form was filled. */
    conflictingDraft: isSaved || areDraftsEqual(storedDraft, seenDraft) ? undefined : storedDraft,
    resolutions: {
      keepEdits: () => setSeenDraft(storedDraft),
      discardEdits: () => {
        form.reset({ draft: storedDraft });
        setSeenDraft(storedDraft);
      },
    },
    saveRule,
    deleteRule: async () => {
      if (rule === undefined) return null;
      await ruleService.deleteRule(rule.id);
      await applyEvent({ type: 'rule.removed', ruleId: rule.id });
      return null;
    },
  };
}
