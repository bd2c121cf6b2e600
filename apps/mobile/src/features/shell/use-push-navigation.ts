import { getMessagePath } from '@sdc/contracts';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../services';

/** Opens the screen on which the user can act on a tapped push notification. */
export function usePushNavigation(): void {
  const { pushService } = useServices();
  useEffect(
    () => pushService.subscribeToTaps((target) => router.navigate(getMessagePath(target))),
    [pushService],
  );
}
