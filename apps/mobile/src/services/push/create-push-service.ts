import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { t } from '../../i18n';
import type { HttpSession } from '../gateway/http-gateway';
import type { Subscribe } from '../observable';
import {
  isRetryTrigger,
  type LifecycleEvent,
  type SystemNotifications,
} from '../platform/app-platform';
import { ignoreError } from '../promises';
import type { SessionScope } from '../session/session-scope';
import { createStoredValue } from '../storage/stored-value';
import { subscribeToTaps } from './notification-taps';
import type { PushService, PushStatus } from './push-service';

/** Android shows its permission prompt only after the app has created a channel. */
async function createAndroidChannel(notifications: SystemNotifications) {
  await notifications.setNotificationChannelAsync('default', {
    name: t('notifications.androidChannel'),
    importance: notifications.AndroidImportance.HIGH,
  });
}

function getStoredRegistration({ storage }: HttpSession) {
  return createStoredValue(storage, 'push-registration', z.enum(['registered', 'optedOut']));
}

export function createPushService(
  notifications: SystemNotifications,
  sessionScope: SessionScope<HttpSession>,
  subscribeToLifecycle: Subscribe<LifecycleEvent>,
): PushService {
  const state = createStore<{ status: PushStatus }>(() => ({ status: 'disabled' }));

  function setStatus(session: HttpSession, status: PushStatus) {
    if (sessionScope.getSession() === session) state.setState({ status });
  }

  async function registerToken(session: HttpSession) {
    const { data: pushToken } = await notifications.getExpoPushTokenAsync();
    if (sessionScope.getSession() !== session) return;
    await session.gateway.api.setPushToken({ body: { pushToken } });
    await getStoredRegistration(session).saveValue('registered');
    setStatus(session, 'enabled');
  }

  /** Follows changes in the system settings and renews the token, without a prompt. */
  async function synchronizeRegistration() {
    const session = sessionScope.getSession();
    if (session === null) return;
    await createAndroidChannel(notifications);
    const { granted, canAskAgain } = await notifications.getPermissionsAsync();
    const registration = await getStoredRegistration(session).loadValue();
    if (!granted) {
      setStatus(session, canAskAgain ? 'disabled' : 'blocked');
      return;
    }
    setStatus(session, registration === 'registered' ? 'enabled' : 'disabled');
    if (registration !== 'optedOut') await registerToken(session);
  }

  notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  sessionScope.addEffect(() => {
    synchronizeRegistration().catch(ignoreError);
    return () => {
      state.setState({ status: 'disabled' });
      // The server keeps the token until it learns of the sign-out, which may be much later.
      notifications.unregisterForNotificationsAsync().catch(ignoreError);
      notifications.dismissAllNotificationsAsync().catch(ignoreError);
    };
  });

  subscribeToLifecycle((event) => {
    if (isRetryTrigger(event)) synchronizeRegistration().catch(ignoreError);
  });

  return {
    state,
    subscribeToTaps: (listener) => subscribeToTaps(notifications, listener),
    async enablePush() {
      const session = sessionScope.requireSession();
      await getStoredRegistration(session).saveValue(null);
      const { granted, canAskAgain } = await notifications.requestPermissionsAsync();
      if (granted) await registerToken(session);
      else setStatus(session, canAskAgain ? 'disabled' : 'blocked');
    },
    async disablePush() {
      const session = sessionScope.requireSession();
      await session.gateway.api.setPushToken({ body: { pushToken: null } });
      await getStoredRegistration(session).saveValue('optedOut');
      setStatus(session, 'disabled');
    },
  };
}
