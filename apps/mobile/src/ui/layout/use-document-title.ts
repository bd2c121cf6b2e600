import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { t } from '../../i18n';

/** Names the browser tab and its history entry while the screen is focused. */
export function useDocumentTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = `${title} · ${t('common.appName')}`;
    }, [title]),
  );
}
