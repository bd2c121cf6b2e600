import type { ActivityEntry } from '@sdc/contracts';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { selectDevice, useAuthState, useNodeStore, type NodeStoreState } from '../../services';
import { formatTime, spacing, Text, Touchable } from '../../ui';
import { getDeviceHref, getNodeHref } from '../device-links';
import { formatShareTerms } from '../sharing';
import { EntryDisc } from './entry-disc';
import { describeEntry } from './entry-sentence';

function selectEntryHref(state: NodeStoreState, { nodeId, detail }: ActivityEntry): string {
  const address = detail.type === 'param.changed' && { nodeId, deviceName: detail.deviceName };
  return address && selectDevice(state, address) ? getDeviceHref(address) : getNodeHref(nodeId);
}

/** Selects only text from the store, so that a report of the node does not render the row again. */
export function ActivityRow({ entry }: { entry: ActivityEntry }) {
  const { nodeId, createdAt, detail } = entry;
  const viewerId = useAuthState().user?.id;
  const href = useNodeStore((state) => selectEntryHref(state, entry));
  const room = useNodeStore((state) => state.nodesById.get(nodeId)?.room);
  const sentence = useNodeStore((state) => {
    const node = state.nodesById.get(nodeId);
    return node && describeEntry(entry, node, viewerId);
  });
  const captionParts = [
    formatTime(createdAt),
    'terms' in detail ? formatShareTerms(detail.terms) : room,
  ];

  return (
    <Touchable onPress={() => router.navigate(href)} style={styles.row}>
      <EntryDisc entry={entry} />
      <View style={styles.texts}>
        <Text variant="bodyMedium" weight="medium">
          {sentence}
        </Text>
        <Text variant="labelMedium" color="onSurfaceVariant">
          {captionParts.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    outlineOffset: -4,
  },
  texts: { flex: 1, gap: 2 },
});
