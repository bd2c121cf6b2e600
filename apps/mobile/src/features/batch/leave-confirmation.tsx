import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { t } from '../../i18n';
import { ConfirmationDialog } from '../../ui';

function preventUnload(event: BeforeUnloadEvent) {
  event.preventDefault();
}

/** Asks before a navigation, a reload or a closed tab discards unfinished rows. */
export function LeaveConfirmation({ unfinishedCount }: { unfinishedCount: number }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isRunning = unfinishedCount > 0;

  usePreventRemove(isRunning, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (Platform.OS !== 'web' || !isRunning) return undefined;
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isRunning]);

  return (
    blockedAction && (
      <ConfirmationDialog
        isDestructive
        title={t('batch.leave.title')}
        message={t('batch.leave.message', { count: unfinishedCount })}
        confirmLabel={t('batch.leave.confirm')}
        cancelLabel={t('batch.leave.cancel')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
