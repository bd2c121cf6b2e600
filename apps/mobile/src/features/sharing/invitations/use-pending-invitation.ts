import { INVITATION_PATH } from '@sdc/contracts';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../../services';

/** After a sign-in, returns to the invitation that was opened before it. */
export function usePendingInvitation(): void {
  const { pendingInvitationStore } = useServices();
  useEffect(() => {
    void pendingInvitationStore.loadToken().then((token) => {
      if (token !== undefined) router.navigate(`${INVITATION_PATH}#${token}`);
    });
  }, [pendingInvitationStore]);
}
