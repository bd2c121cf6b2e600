import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useIsServerReachable, useNodeStore, useServices } from '../../services';

/** A failure leaves the notifications unread. */
export function useMarkReadMutation() {
  const { notificationService } = useServices();
  return useMutation({
    mutationFn: (ids: string[]) => notificationService.markNotificationsRead(ids),
  });
}

/** Marks the notifications of received requests as read while the user looks at those requests. */
export function useMarkRequestsRead({ isEnabled }: { isEnabled: boolean }): void {
  const { mutate: markRead } = useMarkReadMutation();
  const notifications = useNodeStore((state) => state.notifications);
  const isServerReachable = useIsServerReachable();
  const isActive = useIsFocused() && isEnabled && isServerReachable;

  useEffect(() => {
    const ids = notifications
      .filter(({ type, isRead }) => type === 'shareRequest.received' && !isRead)
      .map(({ id }) => id);
    if (isActive && ids.length > 0) markRead(ids);
  }, [isActive, notifications, markRead]);
}
