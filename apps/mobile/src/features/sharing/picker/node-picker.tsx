import { useMemo } from 'react';
import { t } from '../../../i18n';
import type { DirectoryEntry } from '../../../services';
import { CardList, CheckboxRow, DeviceDisc, IconDisc, type CardListSection } from '../../../ui';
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

export function NodePicker({ nodes, selection, onToggle }: NodePickerProps) {
  const sections = useMemo(() => buildSections(nodes), [nodes]);
  return (
    <CardList
      sections={sections}
      extraData={selection}
      renderItem={(item) => (
        <CheckboxRow
          leading={
            item.kind === 'room' ? (
              <IconDisc icon="door" />
            ) : (
              <DeviceDisc deviceType={item.nodes[0]?.devices[0]?.type} />
            )
          }
          title={item.title}
          subtitle={item.subtitle}
          value={getSelectionState(selection, item.nodes)}
          onValueChange={() => onToggle(item.nodes)}
        />
      )}
    />
  );
}
