import { Fragment, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { SearchField } from '../inputs/search-field';
import { VirtualList } from '../layout/virtual-list';
import { Text } from '../primitives/text';
import { createThemedStyles, sizes, spacing } from '../theme';
import { Dialog } from './dialog';

interface ListDialogProps<Item> extends Omit<ComponentProps<typeof Dialog>, 'contentType'> {
  role: 'radiogroup' | 'group';
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Null for a short list, which has no search field and is only as tall as its rows. */
  searchLabel: string | null;
  query: string;
  onChangeQuery: (query: string) => void;
  /** Shown under the rows of a list with a search field. */
  hint?: string;
}

/** A selection row per item, under the rows in `children`. */
export function ListDialog<Item>({
  role,
  items,
  getKey,
  renderRow,
  searchLabel,
  query,
  onChangeQuery,
  hint = items.length === 0 ? t('common.noMatches') : undefined,
  children,
  ...dialogProps
}: ListDialogProps<Item>) {
  const styles = useStyles();
  const groupProps = { role, 'aria-label': dialogProps.title };

  if (searchLabel === null) {
    return (
      <Dialog {...dialogProps} contentType="rows">
        <View {...groupProps} style={styles.rows}>
          {children}
          {items.map((item) => (
            <Fragment key={getKey(item)}>{renderRow(item)}</Fragment>
          ))}
        </View>
      </Dialog>
    );
  }

  return (
    <Dialog {...dialogProps} contentType="list">
      <SearchField
        label={searchLabel}
        value={query}
        onChangeText={onChangeQuery}
        style={styles.searchField}
      />
      <View {...groupProps} style={[styles.rows, styles.list]}>
        {children}
        <VirtualList
          // Each search starts at its first match.
          key={query}
          data={items}
          extraData={renderRow}
          keyExtractor={getKey}
          renderItem={({ item }) => renderRow(item)}
          typicalRowHeight={sizes.row}
          ListFooterComponent={
            hint === undefined ? null : (
              <Text color="onSurfaceVariant" style={styles.hint}>
                {hint}
              </Text>
            )
          }
        />
      </View>
    </Dialog>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  searchField: {
    marginHorizontal: spacing.xl,
    marginVertical: spacing.sm,
    backgroundColor: colors.surfaceVariant,
  },
  rows: { paddingHorizontal: spacing.xs },
  list: { flex: 1 },
  hint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
