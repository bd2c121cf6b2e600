import type { Node } from '@sdc/contracts';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { t } from '../../i18n';
import { useNode, useNodeStore } from '../../services';
import { Screen, useSnackbar } from '../../ui';
import { SnapshotPlaceholder } from './snapshot-gate';

interface NodePlaceholderProps {
  /** Replaces the message that explains why the screen closed. */
  closeMessage?: string;
  onClose?: () => void;
}

/**
 * Stands in for a node or device that is not in the store. It waits for a snapshot, since cached
 * data may be incomplete, and then closes the screen with a message.
 */
export function NodePlaceholder({
  closeMessage = t('nodes.unavailable'),
  onClose = () => router.dismissTo('/'),
}: NodePlaceholderProps) {
  const showSnackbar = useSnackbar();
  const isFocused = useIsFocused();
  const hasSnapshot = useNodeStore((state) => state.dataStatus === 'live');

  // A covered screen closes without a message, because the screen above it has shown one.
  const showCloseMessage = useEffectEvent(() => {
    if (isFocused) showSnackbar(closeMessage);
  });
  const closeScreen = useEffectEvent(onClose);
  useEffect(() => {
    if (hasSnapshot) showCloseMessage();
  }, [hasSnapshot]);
  useEffect(() => {
    if (hasSnapshot && isFocused) closeScreen();
  }, [hasSnapshot, isFocused]);

  return <SnapshotPlaceholder errorTitle={t('nodes.loadFailed')} />;
}

interface NodePlaceholderScreenProps extends Pick<NodePlaceholderProps, 'closeMessage'> {
  title: string;
}

export function NodePlaceholderScreen({ title, closeMessage }: NodePlaceholderScreenProps) {
  return (
    <Screen title={title}>
      <NodePlaceholder closeMessage={closeMessage} />
    </Screen>
  );
}

interface NodeGuardProps extends NodePlaceholderScreenProps {
  children: (node: Node) => ReactNode;
}

/** Renders a screen under `/nodes/[nodeId]` while the user has access to that node. */
export function NodeGuard({ children, ...placeholderProps }: NodeGuardProps) {
  const { nodeId } = useLocalSearchParams<{ nodeId: string }>();
  const node = useNode(nodeId);
  return node ? children(node) : <NodePlaceholderScreen {...placeholderProps} />;
}
