import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../primitives/icon';
import { Touchable } from '../primitives/touchable';
import { spacing } from '../theme';
import { RowContent, rowStyles, type RowContentProps } from './row-content';

interface ListRowProps extends RowContentProps {
  /** Makes the row a button. Without `tone`, `trailing` or `action`, it shows a chevron. */
  onPress?: () => void;
  disabled?: boolean;
  /** Non-interactive content at the end of the row, such as a `Tag` or an `Icon`. */
  trailing?: ReactNode;
  /** Controls at the end of the row, outside its own touch target. */
  action?: ReactNode;
  /** `action` wraps under the body rather than leave it less than this width. */
  minBodyWidth?: number;
}

export function ListRow({
  onPress,
  disabled,
  trailing,
  action,
  minBodyWidth = 220,
  ...contentProps
}: ListRowProps) {
  const hasChevron = onPress && !contentProps.tone && !trailing && !action;
  const style = [
    rowStyles.row,
    styles.body,
    { flexBasis: minBodyWidth },
    Boolean(action) && styles.bodyBeforeAction,
  ];
  const content = (
    <>
      <RowContent {...contentProps} />
      {hasChevron ? <Icon name="chevron-right" /> : trailing}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          disabled={disabled}
          style={[style, disabled && rowStyles.disabledRow]}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={style}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  body: { flexGrow: 1, flexShrink: 1 },
  bodyBeforeAction: { paddingRight: spacing.xs },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
});
