import { apiTokenRequestSchema } from '@sdc/contracts';
import { t } from '../../i18n';
import { useNodeStore, type DirectoryEntry } from '../../services';
import { Button, Notice } from '../../ui';
import { NodePickerScreen, useNodeSelection } from '../sharing';

interface NodeStepProps {
  initialNodes: DirectoryEntry[];
  onSelect: (nodes: DirectoryEntry[]) => void;
  onClose: () => void;
}

export function NodeStep({ initialNodes, onSelect, onClose }: NodeStepProps) {
  const directory = useNodeStore((state) => state.directory);
  const picker = useNodeSelection(
    directory,
    initialNodes.map(({ id }) => id),
  );
  const nodes = picker.selectedNodes;
  const { error } = apiTokenRequestSchema.shape.nodeIds.safeParse(nodes.map(({ id }) => id));

  function confirmSelection() {
    onSelect(nodes);
    onClose();
  }

  return (
    <NodePickerScreen
      title={t('apiTokens.form.pickerTitle')}
      picker={picker}
      onBack={onClose}
      footer={
        <>
          {nodes.length > 0 && <Notice tone="error" message={error?.issues[0]?.message ?? null} />}
          <Button
            label={t('common.done')}
            disabled={error !== undefined}
            onPress={confirmSelection}
          />
        </>
      }
    />
  );
}
