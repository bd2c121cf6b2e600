import type { ActivityEntry } from '@sdc/contracts';
import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectDevice, useAuthState, useNodeStore, type NodeStoreState } from '../../services';
import { formatTime, sizes, spacing, Text, Touchable } from '../../ui';
import { useValueFormat } from '../controls';
import { getDeviceHref, getNodeHref } from '../device-links';
import { formatShareTerms } from '../sharing';
import { EntryDisc } from './entry-disc';
import { describeEntry } from './entry-sentence';

function selectEntryHref(state: NodeStoreState, { nodeId, detail }: ActivityEntry): string {
  const address = detail.type === 'param.changed' && { nodeId, deviceName: detail.deviceName };
  return address && selectDevice(state, address) ? getDeviceHref(address) : getNodeHref(nodeId);
}

interface ActivityRowProps {
  entry: ActivityEntry;
  /** The row belongs to the expanded group above it. */
  isIndented?: boolean;
}

interface EntryRowLayoutProps extends ActivityRowProps {
  sentence: string | undefined;
  caption: string;
  isExpanded?: boolean;
  onPress: () => void;
}

/** Selects only text from the store, so that a report of the node does not render the row again. */
export function ActivityRow({ entry, isIndented }: ActivityRowProps) {
  const { nodeId, createdAt, detail } = entry;
  const viewerId = useAuthState().user?.id;
  const { temperatureUnit } = useValueFormat();
  const href = useNodeStore((state) => selectEntryHref(state, entry));
  const room = useNodeStore((state) => {
    const device =
      'deviceName' in detail
        ? selectDevice(state, { nodeId, deviceName: detail.deviceName })
        : undefined;
    return (device ?? state.nodesById.get(nodeId))?.room;
  });
  const sentence = useNodeStore((state) => {
    const node = state.nodesById.get(nodeId);
    return node && describeEntry(entry, node, viewerId, temperatureUnit);
  });
  const captionParts = [
    formatTime(createdAt),
    'terms' in detail ? formatShareTerms(detail.terms) : room,
  ];

  return (
    <EntryRowLayout
      {...{ entry, sentence, isIndented }}
      caption={captionParts.filter(Boolean).join(' · ')}
      onPress={() => router.navigate(href)}
    />
  );
}

export function EntryRowLayout({
  entry,
  sentence,
  caption,
  isIndented,
  isExpanded,
  onPress,
  children,
}: PropsWithChildren<EntryRowLayoutProps>) {
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.row, isIndented && styles.indentedRow]}
    >
      <EntryDisc entry={entry} />
      <View style={styles.texts}>
        <Text variant="bodyMedium" weight="medium">
          {sentence}
        </Text>
        <Text variant="labelMedium" color="onSurfaceVariant">
          {caption}
        </Text>
      </View>
      {children}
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
  indentedRow: { paddingLeft: spacing.lg + sizes.iconDisc / 2 },
  texts: { flex: 1, gap: 2 },
});
