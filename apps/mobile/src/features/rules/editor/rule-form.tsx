import { RULE_SECTIONS, type Rule } from '@sdc/contracts';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { t } from '../../../i18n';
import { Button, IconButton, spacing, Text, useColumnStyle } from '../../../ui';
import { EditConflictNotice, EditorScreen } from '../../action-editor';
import { getAutomationsHref, getRuleHref } from '../../device-links';
import { getRuleStatus } from '../log/run-text';
import { describeRule } from '../sentence/part-phrases';
import { useRuleContext } from '../sentence/rule-context';
import { StatusLine } from '../status-line';
import { listDraftProblems, type RuleDraft } from './rule-draft';
import { SectionCard } from './section-card';
import { SettingsCard } from './settings-card';
import { TestDialog } from './test-dialog';
import { useRuleForm } from './use-rule-form';

/** The notice is pinned above Save, where the sentence of a long rule would fill the screen. */
const MAX_CONFLICT_TEXT_LENGTH = 240;

interface RuleFormProps {
  initialDraft: RuleDraft;
  /** The stored rule. Undefined for a new or a deleted one. */
  rule?: Rule;
  isDeleted?: boolean;
}

function shortenText(text: string): string {
  return text.length > MAX_CONFLICT_TEXT_LENGTH
    ? `${text.slice(0, MAX_CONFLICT_TEXT_LENGTH)}…`
    : text;
}

export function RuleForm({ initialDraft, rule, isDeleted }: RuleFormProps) {
  const columnStyle = useColumnStyle('form');
  const context = useRuleContext();
  const editor = useRuleForm(initialDraft, rule, context);
  const { form, draft, changeDraft, conflictingDraft } = editor;
  const [isTesting, setIsTesting] = useState(false);
  const problems = listDraftProblems(draft, context);

  return (
    <EditorScreen
      kind="rule"
      storedName={rule?.name}
      subtitle={draft.name}
      parentHref={getAutomationsHref('rules')}
      form={form}
      formError={editor.formError}
      saveWarning={isDeleted ? t('rules.editor.deleted') : undefined}
      conflictNotice={
        conflictingDraft && (
          <EditConflictNotice
            {...editor.resolutions}
            storedTexts={[
              conflictingDraft.name,
              shortenText(describeRule(conflictingDraft, context)),
            ]}
          />
        )
      }
      headerAction={
        rule && (
          <IconButton
            icon="history"
            label={t('rules.runs.title')}
            onPress={() => router.push(getRuleHref(rule.id, 'runs'))}
          />
        )
      }
      footerAction={
        <Button
          variant="tonal"
          icon="flask-outline"
          label={t('rules.runs.test.action')}
          onPress={() => void form.handleSubmit(() => setIsTesting(true))()}
        />
      }
      onSave={editor.saveRule}
      onDelete={editor.deleteRule}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[columnStyle, styles.content]}
      >
        <Text variant="bodyMedium" color="onSurfaceVariant">
          {describeRule(draft, context)}
        </Text>
        {rule && <StatusLine {...getRuleStatus(rule)} />}
        {RULE_SECTIONS.map((section) => (
          <SectionCard
            key={section}
            section={section}
            draft={draft}
            problems={problems}
            context={{ ...context, triggers: draft.triggers }}
            onChange={changeDraft}
          />
        ))}
        <SettingsCard draft={draft} onChange={changeDraft} />
      </ScrollView>
      {isTesting && (
        <TestDialog
          draft={draft}
          rule={rule}
          isSaved={editor.isSaved}
          onClose={() => setIsTesting(false)}
        />
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm, paddingBottom: spacing.lg } });
