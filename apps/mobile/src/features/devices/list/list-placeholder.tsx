import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { t } from '../../../i18n';
import { Button, EmptyState, ErrorState } from '../../../ui';
import { AddDeviceButton } from '../../device-links';

interface ListPlaceholderProps {
  status: 'failed' | 'empty' | 'noResults';
  isRefreshing: boolean;
  onRefresh: () => void;
  onClearFilter: () => void;
}

export function ListPlaceholder({
  status,
  isRefreshing,
  onRefresh,
  onClearFilter,
}: ListPlaceholderProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
    >
      {status === 'failed' && (
        <ErrorState
          title={t('devices.loadFailed')}
          message={t('common.checkConnection')}
          isRetrying={isRefreshing}
          onRetry={onRefresh}
        />
      )}
      {status === 'empty' && (
        <EmptyState
          icon="home-plus"
          title={t('devices.empty.title')}
          message={t('devices.empty.message')}
          action={<AddDeviceButton />}
        />
      )}
      {status === 'noResults' && (
        <EmptyState
          icon="magnify"
          illustration="icon"
          title={t('devices.noResults.title')}
          message={t('devices.noResults.message')}
          action={
            <Button variant="tonal" label={t('devices.noResults.action')} onPress={onClearFilter} />
          }
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
