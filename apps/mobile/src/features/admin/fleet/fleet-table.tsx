import type { FleetFilter, FleetNode } from '@sdc/contracts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import {
  Checkbox,
  Icon,
  ListCard,
  ListRow,
  sizes,
  spacing,
  Text,
  Touchable,
  useTheme,
  useWindowLayout,
} from '../../../ui';
import { useFleetSelection } from './fleet-selection';
import { NodeStatus, openFleetNode, useNodeTexts } from './node-status';
import { SelectionBar } from './selection-bar';

const COLUMNS = [
  { name: 'name', flex: 4 },
  { name: 'id', flex: 5 },
  { name: 'owner', flex: 5 },
  { name: 'model', flex: 3 },
  { name: 'fwVersion', flex: 2 },
  { name: 'status', flex: 2 },
  { name: 'lastSeen', flex: 2 },
] as const;

type ColumnName = (typeof COLUMNS)[number]['name'];

function renderCells(renderCell: (name: ColumnName) => ReactNode) {
  return COLUMNS.map(({ name, flex }) => (
    <View key={name} style={[styles.cell, { flex }]}>
      {renderCell(name)}
    </View>
  ));
}

interface NodeRowProps {
  node: FleetNode;
  hasColumns: boolean;
}

function NodeLink({ node, hasColumns }: NodeRowProps) {
  const texts = useNodeTexts(node);
  const openNode = () => openFleetNode(node.id);
  const status = <NodeStatus node={node} />;
  if (!hasColumns) {
    const build = `${node.model} ${node.fwVersion}`.trim() || node.id;
    return (
      <ListRow
        title={texts.name}
        subtitle={`${texts.owner}\n${build}`}
        trailing={status}
        onPress={openNode}
      />
    );
  }
  return (
    <Touchable onPress={openNode} style={styles.row}>
      {renderCells((name) =>
        name === 'status' ? (
          status
        ) : (
          <Text
            variant="bodyMedium"
            weight={name === 'name' ? 'semibold' : undefined}
            color={name === 'id' ? 'onSurfaceVariant' : 'onSurface'}
            numberOfLines={1}
          >
            {texts[name]}
          </Text>
        ),
      )}
      <Icon name="chevron-right" />
    </Touchable>
  );
}

function NodeRow({ node, hasColumns }: NodeRowProps) {
  const { colors } = useTheme();
  const { selection, setNodesSelected } = useFleetSelection();
  const isSelected = selection.has(node.id);
  return (
    <View style={[styles.selectableRow, isSelected && { backgroundColor: colors.nodeGroup }]}>
      <Checkbox
        label={t('rollouts.selection.node', { name: node.name || node.id })}
        value={isSelected}
        onValueChange={(value) => setNodesSelected([node], value)}
      />
      <View style={styles.link}>
        <NodeLink node={node} hasColumns={hasColumns} />
      </View>
    </View>
  );
}

/** A table in a wide window, and otherwise a list. */
export function FleetTable({ filter, nodes }: { filter: FleetFilter; nodes: FleetNode[] }) {
  const { isExpanded, isLargeText } = useWindowLayout();
  const hasColumns = isExpanded && !isLargeText;
  return (
    <ListCard>
      <SelectionBar filter={filter} nodes={nodes} />
      {hasColumns && (
        <View aria-hidden style={[styles.row, styles.header]}>
          {renderCells((name) => (
            <Text variant="labelMedium" color="onSurfaceVariant">
              {t(`admin.fleet.columns.${name}`)}
            </Text>
          ))}
        </View>
      )}
      {nodes.map((node) => (
        <NodeRow key={node.id} node={node} hasColumns={hasColumns} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.lg,
  },
  selectableRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  link: { flex: 1 },
  header: {
    paddingLeft: spacing.xs + sizes.touchTarget,
    paddingRight: spacing.lg + sizes.icon + spacing.md,
  },
  cell: { flexDirection: 'row' },
});
