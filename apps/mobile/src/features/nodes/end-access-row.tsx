import type { Node } from '@sdc/contracts';
import { useState } from 'react';
import { t } from '../../i18n';
import { isNodeActionAllowed, useServices } from '../../services';
import { ConfirmationDialog, ListRow, Notice, Text } from '../../ui';

export interface EndAccessRowProps {
  node: Node;
  /**
   * Receives the message with which the screen will close, or undefined after a failure. It is
   * called before the request, because the `node.removed` event can precede the response.
   */
  onCloseMessageChange: (message: string | undefined) => void;
}

/** Remove node for the primary user, Leave for a secondary user. */
export function EndAccessRow({ node, onCloseMessageChange }: EndAccessRowProps) {
  const { nodeStore, sharingService } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const action = isNodeActionAllowed(node, 'manage') ? 'remove' : 'leave';
  const textValues = { name: node.name, email: node.primaryEmail };

  async function endAccess() {
    onCloseMessageChange(t(`nodes.${action}.done`, textValues));
    try {
      await (action === 'remove'
        ? nodeStore.removeNode(node.id)
        : sharingService.leaveNode(node.id));
    } catch (error) {
      onCloseMessageChange(undefined);
      throw error;
    }
  }

  return (
    <>
      <ListRow
        tone="error"
        icon={action === 'remove' ? 'trash-can-outline' : 'exit-to-app'}
        title={t(`nodes.${action}.label`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          isDestructive
          title={t(`nodes.${action}.title`, textValues)}
          message={t(`nodes.${action}.message`, textValues)}
          confirmLabel={t(`nodes.${action}.confirm`)}
          onConfirm={endAccess}
          onClose={() => setIsConfirming(false)}
        >
          {action === 'remove' && (
            <>
              <Text color="onSurfaceVariant">
                {t(node.online ? 'nodes.remove.onlineEffect' : 'nodes.remove.offlineEffect')}
              </Text>
              <Notice message={t('nodes.remove.reset')} />
            </>
          )}
        </ConfirmationDialog>
      )}
    </>
  );
}
