import type { CreatedApiToken } from '@sdc/contracts';
import { useState } from 'react';
import { t } from '../../i18n';
import { useNodeStore, type DirectoryEntry } from '../../services';
import { LeaveGuard, Screen, SubmitButton } from '../../ui';
import { CreatedTokenScreen } from './created-token-screen';
import { NodeStep } from './node-step';
import { TokenFields } from './token-fields';
import { useTokenForm } from './use-token-form';

export function NewTokenScreen() {
  const hasNodes = useNodeStore((state) => state.directory.length > 0);
  const [nodes, setNodes] = useState<DirectoryEntry[] | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [createdToken, setCreatedToken] = useState<CreatedApiToken | null>(null);
  const form = useTokenForm(nodes, setCreatedToken);
  const hasInput = form.formState.isDirty || nodes !== null;
  if (createdToken) {
    return (
      <CreatedTokenScreen
        name={createdToken.name}
        secretText={createdToken.token}
        usage={t('apiTokens.created.usage')}
        parentHref="/settings/tokens"
      />
    );
  }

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
