import type { Node } from '@sdc/contracts';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { isNodeActionAllowed } from '../../../services';
import {
  Button,
  Card,
  EmptyState,
  Icon,
  ListCard,
  ListRow,
  Screen,
  spacing,
  Text,
} from '../../../ui';
import { getNodeHref } from '../../device-links';
import { NodeGuard } from '../../loading-states';
import { ShareDevicesRow } from '../picker/share-devices-row';
import { ShareFields } from '../share-fields';
import { useShareForm } from '../use-share-form';
import { PendingSection } from './pending-section';
import { SharesSection } from './shares-section';
import { TransferDialog } from './transfer-dialog';

function InvitationCard({ node }: { node: Node }) {
  const [sentCount, setSentCount] = useState(0);
  const form = useShareForm([node], () => {
    setSentCount((count) => count + 1);
    Keyboard.dismiss();
  });
  const { reset: resetForm } = form;
  useEffect(() => {
    if (sentCount > 0) resetForm();
  }, [sentCount, resetForm]);

  return (
    <Card style={styles.invitation}>
      <ShareFields form={form} nodes={[node]} />
      <Button
        label={t('sharing.form.submit')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Card>
  );
}

function PrimaryUserContent({ node }: { node: Node }) {
  const [isTransferOpen, setIsTransferOpen] = useState(false);
  return (
    <>
      <InvitationCard node={node} />
      <SharesSection node={node} />
      <PendingSection nodeId={node.id} />
      <ListCard dividerInset="icon" style={styles.links}>
        <ShareDevicesRow nodeId={node.id} />
        <ListRow
          icon="account-arrow-right-outline"
          title={t('sharing.transfer.title')}
          subtitle={t('sharing.transfer.description')}
          onPress={() => setIsTransferOpen(true)}
        />
      </ListCard>
      <View style={styles.note}>
        <Icon name="shield-check-outline" size={20} />
        <Text variant="bodyMedium" color="onSurfaceVariant" style={styles.noteText}>
          {t('sharing.ownerNote')}
        </Text>
      </View>
      {isTransferOpen && <TransferDialog node={node} onClose={() => setIsTransferOpen(false)} />}
    </>
  );
}

function NodeSharing({ node }: { node: Node }) {
  const canManage = isNodeActionAllowed(node, 'manage');
  return (
    <Screen
      title={t('sharing.title')}
      subtitle={t('sharing.subtitle', { name: node.name, count: node.devices.length })}
      width="form"
      parentHref={getNodeHref(node.id)}
    >
      {canManage ? (
        <PrimaryUserContent node={node} />
      ) : (
        <EmptyState
          illustration="icon"
          icon="shield-lock-outline"
          title={t('sharing.notOwner.title')}
          message={t('sharing.notOwner.message', { email: node.primaryEmail })}
        />
      )}
    </Screen>
  );
}

export function NodeSharingScreen() {
  return <NodeGuard title={t('sharing.title')}>{(node) => <NodeSharing node={node} />}</NodeGuard>;
}

const styles = StyleSheet.create({
  invitation: { gap: spacing.lg },
  links: { marginTop: spacing.sm },
  note: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  noteText: { flex: 1 },
});
