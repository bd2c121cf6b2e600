import { useMutation } from '@tanstack/react-query';
import type { z } from 'zod';
import { t } from '../../../i18n';
import type { DirectoryEntry } from '../../../services';
import { Button, getErrorMessage, Notice } from '../../../ui';
import { NodePickerScreen } from './node-picker-screen';
import { useNodeSelection } from './use-node-selection';

interface NodeSelectionStepProps {
  title: string;
  nodes: readonly DirectoryEntry[];
  initialNodeIds: string[];
  /** Validates the selected ids. */
  schema: z.ZodType;
  /** The step awaits the result, then closes. It stays open and shows a rejection. */
  onSelect: (nodes: DirectoryEntry[]) => unknown;
  onClose: () => void;
}

export function NodeSelectionStep({
  title,
  nodes,
  initialNodeIds,
  schema,
  onSelect,
  onClose,
}: NodeSelectionStepProps) {
  const picker = useNodeSelection(nodes, initialNodeIds);
  const { selectedNodes } = picker;
  const { error } = schema.safeParse(selectedNodes.map(({ id }) => id));
  const submission = useMutation({
    mutationFn: async () => {
      await onSelect(selectedNodes);
      onClose();
    },
  });

  return (
    <NodePickerScreen
      title={title}
      picker={picker}
      onBack={onClose}
      footer={
        <>
          {selectedNodes.length > 0 && (
            <Notice tone="error" message={error?.issues[0]?.message ?? null} />
          )}
          <Notice tone="error" message={submission.error && getErrorMessage(submission.error)} />
          <Button
            label={t('common.done')}
            disabled={error !== undefined}
            isLoading={submission.isPending}
            onPress={() => submission.mutate()}
          />
        </>
      }
    />
  );
}
