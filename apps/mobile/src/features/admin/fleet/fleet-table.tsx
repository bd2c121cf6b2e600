import type { FleetNode } from '@sdc/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import {
  Icon,
  ListCard,
  ListRow,
  sizes,
  spacing,
  Text,
  Touchable,
  useWindowLayout,
} from '../../../ui';
import { NodeStatus, useNodeTexts } from './node-status';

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

function NodeRow({ node, hasColumns }: { node: FleetNode; hasColumns: boolean }) {
  const texts = useNodeTexts(node);
  const openNode = () => router.navigate(`/admin/nodes/${encodeURIComponent(node.id)}`);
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

/** A table in a wide window, and otherwise a list. */
export function FleetTable({ nodes }: { nodes: FleetNode[] }) {
  const { isExpanded, isLargeText } = useWindowLayout();
  const hasColumns = isExpanded && !isLargeText;
  return (
    <ListCard>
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
    paddingHorizontal: spacing.lg,
  },
  header: { paddingRight: spacing.lg + sizes.icon + spacing.md },
  cell: { flexDirection: 'row' },
});
