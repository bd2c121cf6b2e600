import type { Attribute, Param } from '@sdc/contracts';
import { useWindowDimensions, View } from 'react-native';
import { Card, createThemedStyles, spacing, Text } from '../../ui';
import { formatParamValue } from './param-format';

const MIN_CELL_WIDTH = 112;
/** A longer value gets a row of its own. */
const MAX_SHORT_VALUE_LENGTH = 9;

interface ValueGridProps {
  params: Param[];
  attributes: Attribute[];
}

/** A card of labelled values: read-only params, then attributes. */
export function ValueGrid({ params, attributes }: ValueGridProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const cells = [
    ...params.map((param) => ({ name: param.name, value: formatParamValue(param, param.value) })),
    ...attributes,
  ];
  if (cells.length === 0) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        {cells.map(({ name, value }, index) => {
          const isShort = value.length <= MAX_SHORT_VALUE_LENGTH;
          const flexBasis = isShort ? MIN_CELL_WIDTH * fontScale : '100%';
          return (
            // A param and an attribute may have the same name.
            <View key={index} accessible style={[styles.cell, { flexBasis }]}>
              <Text variant="labelMedium" color="onSurfaceVariant">
                {name}
              </Text>
              <Text variant="titleMedium" selectable>
                {value}
              </Text>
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
    flexGrow: 1,
    gap: 2,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderLeftWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));
