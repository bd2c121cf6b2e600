import { Platform, StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { IconButton, SearchField, spacing, useWindowLayout } from '../../../ui';

interface SearchBarProps {
  query: string;
  onChangeQuery: (query: string) => void;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** The search field and, since a browser has no pull to refresh, a button for it. */
export function SearchBar({ query, onChangeQuery, isRefreshing, onRefresh }: SearchBarProps) {
  const { isExpanded } = useWindowLayout();
  return (
    <View style={[styles.bar, isExpanded && styles.headerBar]}>
      <SearchField
        label={t('devices.search')}
        value={query}
        onChangeText={onChangeQuery}
        style={styles.field}
      />
      {Platform.OS === 'web' && (
        <IconButton
          icon="refresh"
          label={t('devices.refresh')}
          color={isRefreshing ? 'outline' : 'onSurface'}
          onPress={onRefresh}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  headerBar: { width: 332 },
  field: { flex: 1 },
});
