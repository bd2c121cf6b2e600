import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { useServices, type PushTarget } from '../../services';
import { getRuleHref } from '../device-links';

function getPushHref({ type, ruleId }: PushTarget): Href {
  if (ruleId !== undefined) return getRuleHref(ruleId);
  return type === 'shareRequest.received' ? '/sharing-requests' : '/notifications';
}

/** Opens the screen on which the user can act on a tapped push notification. */
export function usePushNavigation(): void {
  const { pushService } = useServices();
  useEffect(
    () => pushService.subscribeToTaps((target) => router.navigate(getPushHref(target))),
    [pushService],
  );
}
