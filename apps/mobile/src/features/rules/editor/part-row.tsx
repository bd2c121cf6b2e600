import type { RulePart, RuleSection } from '@sdc/contracts';
import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../../../i18n';
import { createThemedStyles, Dialog, IconButton, ListRow, spacing } from '../../../ui';
import { buildPartPhrases } from '../sentence/part-phrases';
import { capitalizeText, joinPhrases, type Choice } from '../sentence/phrase';
import type { RuleContext } from '../sentence/rule-context';
import { listRevertCommands } from '../sentence/write-actions';
import { StatusLine } from '../status-line';
import { LiveValue, ProtectionNote } from './part-notes';
import { PhraseLine } from './phrase-line';

interface PartRowProps {
  section: RuleSection;
  parts: RulePart[];
  part: RulePart;
  index: number;
  problem: string | undefined;
  context: RuleContext;
  onChange: (parts: RulePart[]) => void;
}

function replacePart({ parts, index }: PartRowProps, newPart: RulePart): RulePart[] {
  return parts.map((part, partIndex) => (partIndex === index ? newPart : part));
}

function listCommands(props: PartRowProps): Choice<RulePart[]>[] {
  const { section, parts, part, index } = props;
  const otherParts = parts.filter((_, partIndex) => partIndex !== index);
  const moves = [
    { label: t('rules.editor.moveUp'), newIndex: index - 1 },
    { label: t('rules.editor.moveDown'), newIndex: index + 1 },
  ].filter(({ newIndex }) => section === 'actions' && newIndex in parts);
  return [
    ...(part.type === 'write' ? listRevertCommands(part) : []).map(({ label, result }) => ({
      label,
      result: replacePart(props, result),
    })),
    ...moves.map(({ label, newIndex }) => ({
      label,
      result: [...otherParts.slice(0, newIndex), part, ...otherParts.slice(newIndex)],
    })),
    { label: t('rules.editor.remove'), result: otherParts },
  ];
}

/** One trigger, condition or action. */
export function PartRow(props: PartRowProps) {
  const { section, part, index, problem, context, onChange } = props;
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const phrases = buildPartPhrases(part, context, { isTrigger: section === 'triggers' });
  const text = joinPhrases(phrases);

  return (
    <View style={[styles.part, index > 0 && styles.laterPart]}>
      <View style={styles.sentence}>
        <PhraseLine phrases={phrases} onChange={(result) => onChange(replacePart(props, result))} />
        <IconButton
          icon="dots-vertical"
          color="onSurfaceVariant"
          label={t('rules.editor.menu', { text })}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {part.type === 'param' && <LiveValue comparison={part} context={context} />}
      {part.type === 'write' && part.revert && !problem && <ProtectionNote nodeId={part.nodeId} />}
      {problem !== undefined && <StatusLine icon="alert-circle" color="error" text={problem} />}
      {isMenuOpen && (
        <Dialog
          title={capitalizeText(text)}
          contentType="rows"
          onClose={() => setIsMenuOpen(false)}
        >
          {listCommands(props).map(({ label, result }) => (
            <ListRow
              key={label}
              tone="primary"
              title={label}
              onPress={() => {
                setIsMenuOpen(false);
                onChange(result);
              }}
            />
          ))}
        </Dialog>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  part: { gap: spacing.xs, paddingBottom: spacing.sm },
  laterPart: { paddingTop: spacing.xs, borderTopWidth: 1, borderColor: colors.outlineVariant },
  sentence: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginRight: -spacing.md,
  },
}));
