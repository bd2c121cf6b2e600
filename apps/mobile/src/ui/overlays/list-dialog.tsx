import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../inputs/text-field';
import { Text } from '../primitives/text';
import { spacing } from '../theme';
import { Dialog } from './dialog';

interface ListDialogProps extends Omit<ComponentProps<typeof Dialog>, 'isPadded'> {
  /** The role of the container of `children`, which are selection rows. */
  role: 'radiogroup' | 'group';
  /** Null omits the search field. */
  searchLabel: string | null;
  query: string;
  onChangeQuery: (query: string) => void;
  /** Shown under the rows. */
  hint: string | null;
}

export function ListDialog({
  role,
  searchLabel,
  query,
  onChangeQuery,
  hint,
  children,
  ...dialogProps
}: ListDialogProps) {
  return (
    <Dialog {...dialogProps} isPadded={false}>
      {searchLabel !== null && (
        <TextField
          type="verbatim"
          icon="magnify"
          label={searchLabel}
          placeholder={searchLabel}
          isLabelHidden
          value={query}
          onChangeText={onChangeQuery}
          style={styles.inset}
        />
      )}
      <View role={role} aria-label={dialogProps.title} style={styles.rows}>
        {children}
      </View>
      {hint !== null && (
        <Text color="onSurfaceVariant" style={styles.inset}>
          {hint}
        </Text>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.xl, marginVertical: spacing.sm },
  rows: { paddingHorizontal: spacing.xs },
});
