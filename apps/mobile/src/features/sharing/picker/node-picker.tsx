import { useMemo } from 'react';
import { View } from 'react-native';
import { t } from '../../../i18n';
import type { DirectoryEntry } from '../../../services';
import { CardList, CheckboxRow, createThemedStyles, type CardListSection } from '../../../ui';
import { NodeDisc } from '../../device-links';
import { formatNameList, listDeviceNames } from '../share-format';
import {
  getSelectionState,
  groupNodesByRoom,
  type NodeSelection,
  type RoomGroup,
} from './node-selection';

interface PickerItem {
  id: string;
  kind: 'room' | 'node';
  title: string;
  subtitle?: string;
  nodes: DirectoryEntry[];
}

function buildRoomItem({ room, nodes }: RoomGroup): PickerItem {
  return {
    id: `room:${room ?? ''}`,
    kind: 'room',
    title: room ?? t('sharing.picker.noRoom'),
    subtitle: t('sharing.picker.deviceCount', { count: listDeviceNames(nodes).length }),
    nodes,
  };
}

function buildNodeItem(node: DirectoryEntry): PickerItem {
  const deviceNames = formatNameList(listDeviceNames([node]));
  return {
    id: `node:${node.id}`,
    kind: 'node',
    title: node.name,
    subtitle: deviceNames === node.name ? undefined : deviceNames,
    nodes: [node],
  };
}

function buildSections(nodes: readonly DirectoryEntry[]): CardListSection<PickerItem>[] {
  if (nodes.every(({ room }) => room === null)) return [{ items: nodes.map(buildNodeItem) }];
  return groupNodesByRoom(nodes).map((group) => ({
    items: [buildRoomItem(group), ...group.nodes.map(buildNodeItem)],
  }));
}

interface NodePickerProps {
  nodes: readonly DirectoryEntry[];
  selection: NodeSelection;
  onToggle: (nodes: DirectoryEntry[]) => void;
}

function PickerRow({
  item,
  selection,
  onToggle,
}: Omit<NodePickerProps, 'nodes'> & { item: PickerItem }) {
  const { kind, title, subtitle, nodes } = item;
  const styles = useStyles();
  return (
    <View style={kind === 'room' && styles.roomRow}>
      <CheckboxRow
        leading={kind === 'node' && <NodeDisc nodeId={nodes[0]?.id} />}
        title={title}
        subtitle={subtitle}
        value={getSelectionState(selection, nodes)}
        onValueChange={() => onToggle(nodes)}
      />
    </View>
  );
}

export function NodePicker({ nodes, selection, onToggle }: NodePickerProps) {
  const sections = useMemo(() => buildSections(nodes), [nodes]);
  return (
    <CardList
      sections={sections}
      extraData={selection}
      renderItem={(item) => <PickerRow item={item} selection={selection} onToggle={onToggle} />}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  roomRow: { backgroundColor: colors.surfaceVariant },
}));
