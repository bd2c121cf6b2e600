import { View } from 'react-native';
import {
  createThemedStyles,
  radii,
  sizes,
  Skeleton,
  SkeletonGroup,
  spacing,
  useWindowLayout,
} from '../../../ui';
import { GridCell, GridCells } from './grid-cells';

const ROW_COUNT = 4;
const CHIP_WIDTHS = [54, 104, 80, 92];

function TileSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <View style={styles.tileHeader}>
        <Skeleton width={32} height={32} />
        <Skeleton width="55%" />
      </View>
      <Skeleton width="45%" height={12} />
    </View>
  );
}

export function GridSkeleton({ columnCount }: { columnCount: number }) {
  const styles = useStyles();
  const { screenMargin, tileGap } = useWindowLayout();
  return (
    <View style={[styles.container, { marginHorizontal: screenMargin }]}>
      <SkeletonGroup style={{ gap: tileGap }}>
        <View style={styles.chips}>
          {CHIP_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} height={sizes.chip} />
          ))}
        </View>
        {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
          <GridCells key={rowIndex}>
            {Array.from({ length: columnCount }, (_, columnIndex) => (
              <GridCell key={columnIndex} columnCount={columnCount}>
                <TileSkeleton />
              </GridCell>
            ))}
          </GridCells>
        ))}
      </SkeletonGroup>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden' },
  chips: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    height: sizes.tileHeight,
    gap: spacing.sm,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  tileHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: 'auto',
  },
}));
