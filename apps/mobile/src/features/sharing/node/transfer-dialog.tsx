import { newShareRequestSchema, type Node } from '@sdc/contracts';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import {
  Button,
  ButtonRow,
  CheckboxRow,
  Dialog,
  Form,
  FormTextField,
  Icon,
  Notice,
  spacing,
  Text,
  useSnackbar,
  useZodForm,
} from '../../../ui';
import { RECIPIENT_FIELD_PROPS } from '../share-fields';

const transferFormSchema = newShareRequestSchema.pick({ toEmail: true });

const CONSEQUENCES = [
  { key: 'accessLoss', icon: 'account-remove-outline' },
  { key: 'dataLoss', icon: 'delete-outline' },
  { key: 'keptData', icon: 'wifi' },
  { key: 'localControl', icon: 'shield-alert' },
] as const;

function TransferConsequences({ name, email }: { name: string; email: string }) {
  return (
    <View role="alert" style={styles.consequences}>
      <Text weight="medium">{t('sharing.transfer.confirmation', { name, email })}</Text>
      {CONSEQUENCES.map(({ key, icon }) => (
        <View key={key} style={styles.consequence}>
          <Icon name={icon} />
          <Text color="onSurfaceVariant" style={styles.consequenceText}>
            {t(`sharing.transfer.${key}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function TransferDialog({ node, onClose }: { node: Node; onClose: () => void }) {
  const { sharingService } = useServices();
  const showSnackbar = useSnackbar();
  const [emailToConfirm, setEmailToConfirm] = useState<string | null>(null);
  // Transfer takes the position of Continue, so a double tap must not be enough to send it.
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const isConfirming = emailToConfirm !== null;

  function showEmailStep() {
    setEmailToConfirm(null);
    setIsAcknowledged(false);
  }

  async function requestTransfer(toEmail: string) {
    try {
      await sharingService.createShareRequest({ kind: 'transfer', nodeIds: [node.id], toEmail });
    } catch (error) {
      showEmailStep();
      throw error;
    }
    showSnackbar(t('sharing.transfer.sent', { email: toEmail }));
    onClose();
  }

  const form = useZodForm({
    schema: transferFormSchema,
    defaultValues: { toEmail: '' },
    onSubmit: async ({ toEmail }) => {
      if (isConfirming) await requestTransfer(toEmail);
      else setEmailToConfirm(toEmail);
    },
    fieldByErrorCode: { user_not_found: 'toEmail', share_request_pending: 'toEmail' },
  });

  return (
    <Dialog
      title={t('sharing.transfer.title')}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button
            variant="tonal"
            label={isConfirming ? t('common.back') : t('common.cancel')}
            disabled={form.isSubmitting}
            onPress={isConfirming ? showEmailStep : onClose}
          />
          <Button
            variant={isConfirming ? 'destructive' : 'filled'}
            label={isConfirming ? t('sharing.transfer.confirm') : t('common.continue')}
            disabled={isConfirming && !isAcknowledged}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </ButtonRow>
      }
    >
      {isConfirming ? (
        <>
          <TransferConsequences name={node.name} email={emailToConfirm} />
          <View style={styles.acknowledgement}>
            <CheckboxRow
              title={t('sharing.transfer.acknowledgement')}
              value={isAcknowledged}
              onValueChange={setIsAcknowledged}
            />
          </View>
        </>
      ) : (
        <Form>
          <Text color="onSurfaceVariant">
            {t('sharing.transfer.introduction', { name: node.name })}
          </Text>
          <FormTextField
            {...RECIPIENT_FIELD_PROPS}
            control={form.control}
            name="toEmail"
            autoFocus
            label={t('sharing.transfer.email')}
            onSubmitEditing={form.submitForm}
          />
          <Notice tone="error" message={form.submitError} />
        </Form>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  consequences: { gap: spacing.md },
  consequence: { flexDirection: 'row', gap: spacing.md },
  consequenceText: { flex: 1 },
  acknowledgement: { marginHorizontal: -spacing.lg },
});
