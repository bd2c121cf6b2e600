import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { ConfirmationDialog } from './confirmation-dialog';

interface LeaveGuardProps {
  isActive: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

function preventUnload(event: BeforeUnloadEvent) {
  event.preventDefault();
}

/** While `isActive`, asks before a navigation, a reload or a closed tab discards the screen. */
export function LeaveGuard({ isActive, ...dialogProps }: LeaveGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (Platform.OS !== 'web' || !isActive) return undefined;
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isActive]);

  return (
    blockedAction && (
      <ConfirmationDialog
        {...dialogProps}
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
