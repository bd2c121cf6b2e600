import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { t } from '../../i18n';
import {
  Button,
  IconButton,
  LeaveGuard,
  navigateBack,
  Notice,
  Screen,
  Text,
  useSnackbar,
} from '../../ui';
import type { EntryKey } from './automation-list';
import type { OperationPlanner } from './automation-writer';
import { DeleteDialog, SaveResultDialog } from './result-dialogs';
import { useNodeWrites } from './use-node-writes';

interface EditorScreenProps<Input extends FieldValues, Output> {
  entryKey: EntryKey;
  /** The stored name of the entry, or undefined for a new one. */
  storedName: string | undefined;
  subtitle?: string;
  parentHref: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** An error that belongs to no single field. */
  formError: string | undefined;
  /** Prevents saving while the entry conflicts with a change that was made elsewhere. */
  conflictNotice?: ReactElement;
  createSavePlanner: (values: Output) => OperationPlanner;
  planDeletion: OperationPlanner;
}

/** The frame of the scene and schedule forms: saving, deleting and their results per node. */
export function EditorScreen<Input extends FieldValues, Output>({
  entryKey,
  storedName,
  subtitle,
  parentHref,
  form,
  formError,
  conflictNotice,
  createSavePlanner,
  planDeletion,
  children,
}: PropsWithChildren<EditorScreenProps<Input, Output>>) {
  const { kind } = entryKey;
  const showSnackbar = useSnackbar();
  const { isDirty } = useFormState({ control: form.control });
  const [phase, setPhase] = useState<'editing' | 'deleting' | 'finished'>('editing');
  const writes = useNodeWrites(entryKey, () => finishEditing(t(`automations.saved.${kind}`)));
  const saveEntry = form.handleSubmit((values) => writes.startWrites(createSavePlanner(values)));
  const hasConflict = conflictNotice !== undefined && phase === 'editing' && !writes.isPending;

  function finishEditing(message?: string) {
    if (message !== undefined) showSnackbar(message);
    setPhase('finished');
  }

  // The navigation follows the render that deactivates `LeaveGuard`.
  useEffect(() => {
    if (phase === 'finished') navigateBack(parentHref);
  }, [phase, parentHref]);

  return (
    <Screen
      variant="close"
      width="form"
      isScrollable={false}
      title={t(`automations.${storedName === undefined ? 'create' : 'edit'}.${kind}`)}
      subtitle={subtitle}
      parentHref={parentHref}
      actions={
        storedName !== undefined && (
          <IconButton
            icon="delete-outline"
            label={t(`automations.delete.labels.${kind}`)}
            disabled={writes.isPending}
            onPress={() => setPhase('deleting')}
          />
        )
      }
      footer={
        <>
          {hasConflict && conflictNotice}
          <Notice tone="error" message={formError ?? null} />
          {writes.hasProgress && (
            <Text color="onSurfaceVariant" align="center">
              {t('automations.results.partlySaved', writes.counts)}
            </Text>
          )}
          <Button
            label={t('common.save')}
            disabled={hasConflict}
            isLoading={writes.isPending}
            onPress={() => void saveEntry()}
          />
        </>
      }
    >
      {children}
      {phase === 'editing' && writes.hasFailed && !hasConflict && (
        <SaveResultDialog writes={writes} onFinish={finishEditing} />
      )}
      {phase === 'deleting' && (
        <DeleteDialog
          entryKey={entryKey}
          name={storedName || t('automations.unnamed')}
          planOperations={planDeletion}
          onFinish={finishEditing}
          onCancel={() => setPhase('editing')}
        />
      )}
      <LeaveGuard
        isActive={isDirty && phase !== 'finished'}
        title={t('automations.discard.title')}
        message={t('automations.discard.message')}
        confirmLabel={t('automations.discard.confirm')}
        cancelLabel={t('automations.keepEditing')}
      />
    </Screen>
  );
}
