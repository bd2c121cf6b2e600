import { apiTokenRequestSchema, type CreatedApiToken } from '@sdc/contracts';
import { useState } from 'react';
import { t } from '../../i18n';
import { useNodeStore, type DirectoryEntry } from '../../services';
import { Button, LeaveGuard, Notice, Screen, SubmitButton } from '../../ui';
import { NodePickerScreen, useNodeSelection } from '../sharing';
import { CreatedTokenScreen } from './created-token-screen';
import { TokenFields } from './token-fields';
import { useTokenForm } from './use-token-form';

interface NodeStepProps {
  initialNodes: DirectoryEntry[];
  onSelect: (nodes: DirectoryEntry[]) => void;
  onClose: () => void;
}

function NodeStep({ initialNodes, onSelect, onClose }: NodeStepProps) {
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

export function NewTokenScreen() {
  const hasNodes = useNodeStore((state) => state.directory.length > 0);
  const [nodes, setNodes] = useState<DirectoryEntry[] | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [createdToken, setCreatedToken] = useState<CreatedApiToken | null>(null);
  const form = useTokenForm(nodes, setCreatedToken);
  const hasInput = form.formState.isDirty || nodes !== null;
  if (createdToken) return <CreatedTokenScreen token={createdToken} />;

  return (
    <>
      {isPickerOpen ? (
        <NodeStep
          initialNodes={nodes ?? []}
          onSelect={setNodes}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : (
        <Screen
          title={t('apiTokens.add')}
          width="form"
          parentHref="/settings/tokens"
          footer={<SubmitButton form={form} label={t('apiTokens.form.submit')} />}
        >
          <TokenFields
            form={form}
            nodes={nodes}
            canPickNodes={hasNodes}
            onSelectAllNodes={() => setNodes(null)}
            onPickNodes={() => setIsPickerOpen(true)}
          />
        </Screen>
      )}
      <LeaveGuard
        isActive={hasInput}
        title={t('apiTokens.discard.title')}
        message={t('apiTokens.discard.message')}
        confirmLabel={t('apiTokens.discard.confirm')}
        cancelLabel={t('apiTokens.discard.cancel')}
      />
    </>
  );
}
