import { apiTokenRequestSchema } from '@sdc/contracts';
import { t } from '../../i18n';
import { useNodeStore, type DirectoryEntry } from '../../services';
import { NodeSelectionStep } from '../sharing';

interface NodeStepProps {
  initialNodes: DirectoryEntry[];
  onSelect: (nodes: DirectoryEntry[]) => void;
  onClose: () => void;
}

export function NodeStep({ initialNodes, onSelect, onClose }: NodeStepProps) {
  const directory = useNodeStore((state) => state.directory);
  return (
    <NodeSelectionStep
      title={t('apiTokens.form.pickerTitle')}
      nodes={directory}
      initialNodeIds={initialNodes.map(({ id }) => id)}
      schema={apiTokenRequestSchema.shape.nodeIds}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
