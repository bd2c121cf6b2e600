import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import {
  Button,
  ButtonRow,
  FormDialog,
  getErrorMessage,
  IconButton,
  LeaveGuard,
  navigateBack,
  Notice,
  Screen,
  Text,
  useSnackbar,
} from '../../ui';

export type EditorKind = 'rule' | 'scene' | 'schedule';

/** Resolves with the reason for a failure, as text for the user, or with null. */
type Command<Input> = (input: Input) => Promise<string | null>;

interface EditorScreenProps<Input extends FieldValues, Output> {
  kind: EditorKind;
  /** The stored name of the entry, or undefined for a new one. */
  storedName: string | undefined;
  subtitle?: string;
  parentHref: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** An error that belongs to no single field. */
  formError: string | undefined;
  /** Prevents saving while the entry conflicts with a change that was made elsewhere. */
  conflictNotice?: ReactElement;
  /** Shown above Save, which stays enabled. */
  saveWarning?: string;
  /** The last save got no confirmation, but may have worked. */
  isSaveUnconfirmed?: boolean;
  /** Shown before Delete. */
  headerAction?: ReactElement;
  /** Shown beside Save. */
  footerAction?: ReactElement;
  onSave: Command<Output>;
  onDelete: Command<undefined>;
}

function useCommand<Input>(runCommand: Command<Input>, onSuccess: () => void) {
  const [failureText, setFailureText] = useState<string | null>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => runCommand(input).catch(getErrorMessage),
    onSuccess(text) {
      setFailureText(text);
      if (text === null) onSuccess();
    },
  });
  return { start: mutate, isPending, failureText, clearFailure: () => setFailureText(null) };
}

interface DeleteDialogProps {
  kind: EditorKind;
  name: string;
  onDelete: Command<undefined>;
  onFinish: () => void;
  onCancel: () => void;
}

function DeleteDialog({ kind, name, onDelete, onFinish, onCancel }: DeleteDialogProps) {
  const { start, isPending, failureText } = useCommand(onDelete, onFinish);
  return (
    <FormDialog
      isDestructive
      title={t('automations.delete.title', { name })}
      confirmLabel={t('automations.delete.confirm')}
      form={{
        isSubmitting: isPending,
        submitError: failureText,
        submitForm: () => start(undefined),
      }}
      onClose={onCancel}
    >
      <Text color="onSurfaceVariant">{t(`automations.delete.messages.${kind}`)}</Text>
    </FormDialog>
  );
}

/** The frame of the rule, scene and schedule forms: saving, deleting and their failures. */
export function EditorScreen<Input extends FieldValues, Output>({
  kind,
  storedName,
  subtitle,
  parentHref,
  form,
  formError,
  conflictNotice,
  saveWarning,
  isSaveUnconfirmed,
  headerAction,
  footerAction,
  onSave,
  onDelete,
  children,
}: PropsWithChildren<EditorScreenProps<Input, Output>>) {
  const showSnackbar = useSnackbar();
  const { isDirty } = useFormState({ control: form.control });
  const [phase, setPhase] = useState<'editing' | 'deleting' | 'finished'>('editing');
  const saving = useCommand(onSave, () => finishEditing(t(`automations.saved.${kind}`)));
  const saveEntry = () => void form.handleSubmit((values) => saving.start(values))();
  const hasConflict = conflictNotice !== undefined && phase === 'editing' && !saving.isPending;
  // The notice explains the failure, which must not appear once the conflict is resolved.
  if (hasConflict && saving.failureText !== null) saving.clearFailure();

  function finishEditing(message: string) {
    showSnackbar(message);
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
          <View style={styles.headerActions}>
            {headerAction}
            <IconButton
              icon="delete-outline"
              label={t(`automations.delete.labels.${kind}`)}
              disabled={saving.isPending}
              onPress={() => setPhase('deleting')}
            />
          </View>
        )
      }
      footer={
        <>
          {hasConflict && conflictNotice}
          <Notice tone="error" message={formError ?? saveWarning ?? null} />
          <ButtonRow>
            {footerAction}
            <Button
              label={t('common.save')}
              disabled={hasConflict}
              isLoading={saving.isPending}
              onPress={saveEntry}
            />
          </ButtonRow>
        </>
      }
    >
      {children}
      {saving.failureText !== null && (
        <FormDialog
          title={t(isSaveUnconfirmed ? 'automations.maybeSaved' : 'automations.notSaved')}
          confirmLabel={t('common.retry')}
          cancelLabel={t('automations.keepEditing')}
          form={{
            isSubmitting: saving.isPending,
            submitError: saving.failureText,
            submitForm: saveEntry,
          }}
          onClose={saving.clearFailure}
        />
      )}
      {phase === 'deleting' && (
        <DeleteDialog
          kind={kind}
          name={storedName || t('automations.unnamed')}
          onDelete={onDelete}
          onFinish={() => finishEditing(t(`automations.deleted.${kind}`))}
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

const styles = StyleSheet.create({ headerActions: { flexDirection: 'row' } });
