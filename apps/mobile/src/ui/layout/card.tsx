import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { createThemedStyles, radii, sizes, spacing } from '../theme';

/** A padded surface that spaces its children. */
export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.surface, styles.card, style]} {...viewProps} />;
}

const DIVIDER_INSETS = {
  text: spacing.lg,
  icon: spacing.lg + sizes.icon + spacing.md,
  disc: spacing.lg + sizes.iconDisc + spacing.md,
};

interface ListCardProps extends ViewProps {
  /** What the rows start with; dividers align with the text after it. */
  dividerInset?: keyof typeof DIVIDER_INSETS;
}

/** A surface of rows with a divider between each two. */
export function ListCard({ dividerInset = 'text', style, children, ...viewProps }: ListCardProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.surface, style]} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold style={{ marginLeft: DIVIDER_INSETS[dividerInset] }} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface ListCardSegmentProps extends Pick<ViewProps, 'children'> {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a `ListCard`, for a virtualized list whose rows start with a disc. */
export function ListCardSegment({ isFirst, isLast, children }: ListCardSegmentProps) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, !isFirst && styles.squareTop, !isLast && styles.squareBottom]}>
      {!isFirst && <Divider bold style={{ marginLeft: DIVIDER_INSETS.disc }} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  card: { gap: spacing.md, padding: spacing.lg },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
