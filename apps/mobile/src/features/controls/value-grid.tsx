import type { Attribute, Device, Param } from '@sdc/contracts';
import { View } from 'react-native';
import { Card, createThemedStyles, spacing, Text, useWindowLayout } from '../../ui';
import { LastKnownAge } from './last-known';
import { hasUnconfirmedValue } from './param-selection';
import { useValueFormat } from './use-value-format';

/** A longer value gets a row of its own. */
const MAX_SHORT_VALUE_LENGTH = 9;

interface ValueGridProps {
  device: Device;
  params: Param[];
  attributes: Attribute[];
  /** Computed values, such as today's use. */
  totals?: Attribute[];
}

/** A card of labelled values: totals, read-only params, then attributes. */
export function ValueGrid({ device, params, attributes, totals = [] }: ValueGridProps) {
  const styles = useStyles();
  const { isNarrow, isLargeText } = useWindowLayout();
  const { formatValue } = useValueFormat();
  const cells = [
    ...totals.map((total) => ({ ...total, lastKnownAt: null })),
    ...params.map((param) => ({
      name: param.label,
      value: formatValue(param, param.value, device),
      lastKnownAt: hasUnconfirmedValue(param) ? param.updatedAt : null,
    })),
    ...attributes.map((attribute) => ({ ...attribute, lastKnownAt: null })),
  ];
  if (cells.length === 0) return null;
  const columnCount = Math.min(cells.length, isNarrow || isLargeText ? 2 : 3);

  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        {cells.map(({ name, value, lastKnownAt }, index) => {
          const isShort = value.length <= MAX_SHORT_VALUE_LENGTH;
          const widthPercent = isShort ? Math.floor(100 / columnCount) : 100;
          return (
            // A param and an attribute may have the same name.
            <View key={index} accessible style={[styles.cell, { width: `${widthPercent}%` }]}>
              <Text variant="labelMedium" color="onSurfaceVariant">
                {name}
              </Text>
              <Text variant="titleMedium" selectable>
                {value}
              </Text>
              {lastKnownAt !== null && (
                <Text variant="labelMedium" color="onSurfaceVariant">
                  <LastKnownAge updatedAt={lastKnownAt} />
                </Text>
              )}
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingHorizontal: 0, paddingVertical: 14 },
  // The card clips the divider of each row's first cell.
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg, marginLeft: -1 },
  cell: {
    gap: 2,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderLeftWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));
