import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { ConfirmationDialog } from './confirmation-dialog';
import { useBrowserLeaveGuard } from './use-browser-leave-guard';

interface LeaveGuardProps {
  isActive: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** While `isActive`, asks before a navigation, a reload or a closed tab discards the screen. */
export function LeaveGuard({ isActive, ...dialogProps }: LeaveGuardProps) {
  // A screen's own `dispatch` would set a `source` that an ancestor stack does not know.
  const navigation = useNavigationContainerRef();
  const [blockedExit, setBlockedExit] = useState<{ completeNavigation: () => void } | null>(null);

  usePreventRemove(isActive, ({ data }) =>
    setBlockedExit({ completeNavigation: () => navigation.dispatch(data.action) }),
  );
  useBrowserLeaveGuard(isActive, (completeNavigation) => setBlockedExit({ completeNavigation }));

  return (
    blockedExit && (
      <ConfirmationDialog
        {...dialogProps}
        isDestructive
        onConfirm={blockedExit.completeNavigation}
        onClose={() => setBlockedExit(null)}
      />
    )
  );
}
