import { router } from 'expo-router';
import { Platform, StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { Button, spacing } from '../../../ui';

interface ListFooterProps {
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function ListFooter({ isRefreshing, onRefresh }: ListFooterProps) {
  return (
    <View style={styles.footer}>
      <Button
        variant="text"
        size="small"
        icon="view-dashboard-edit-outline"
        label={t('home.editor.title')}
        onPress={() => router.navigate('/edit-home')}
      />
      {/* A browser has no pull to refresh. */}
      {Platform.OS === 'web' && (
        <Button
          variant="text"
          size="small"
          icon="refresh"
          label={t('devices.refresh')}
          isLoading={isRefreshing}
          onPress={onRefresh}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingBottom: spacing.md,
  },
});
