import { createStore } from 'zustand/vanilla';
import type { HttpSession } from '../gateway/http-gateway';
import type { Subscribe } from '../observable';
import { isRetryTrigger, type LifecycleEvent } from '../platform/app-platform';
import { ignoreError } from '../promises';
import type { SessionScope } from '../session/session-scope';
import {
  createUnavailablePushService,
  type PushService,
  type PushStatus,
  type PushTarget,
} from './push-service';

/** Never resolves on a page without a service worker. */
function getRegistration(): Promise<ServiceWorkerRegistration> {
  return navigator.serviceWorker.ready;
}

async function findSessionChannel({ gateway }: HttpSession) {
  return (await gateway.api.listChannels()).channels.find(({ isCurrent }) => isCurrent);
}

async function saveSubscription({ gateway: { api } }: HttpSession): Promise<void> {
  const { publicKey: applicationServerKey } = await api.getWebPushKey();
  const { pushManager } = await getRegistration();
  const subscription = await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey });
  const { p256dh = '', auth = '' } = subscription.toJSON().keys ?? {};
  await api.createChannel({
    body: { type: 'webPush', url: subscription.endpoint, keys: { p256dh, auth } },
  });
}

async function endSubscription(): Promise<void> {
  const { pushManager } = await getRegistration();
  await (await pushManager.getSubscription())?.unsubscribe();
}

async function closeNotifications(): Promise<void> {
  const registration = await getRegistration();
  for (const notification of await registration.getNotifications()) notification.close();
}

/** Browsers offer push only over HTTPS, and iOS only to an app on the Home Screen. */
function isWebPushSupported(): boolean {
  return 'PushManager' in globalThis && 'serviceWorker' in navigator;
}

export function createWebPushService(
  sessionScope: SessionScope<HttpSession>,
  subscribeToLifecycle: Subscribe<LifecycleEvent>,
): PushService {
  if (!isWebPushSupported()) return createUnavailablePushService();
  const state = createStore<{ status: PushStatus }>(() => ({ status: 'unavailable' }));
  let lastChange: Promise<unknown> = Promise.resolve();

  function setStatus(isEnabled: boolean) {
    const inactiveStatus = Notification.permission === 'denied' ? 'blocked' : 'disabled';
    state.setState({ status: isEnabled ? 'enabled' : inactiveStatus });
  }

  /** Changes run in order, so that a renewal cannot undo the user's choice. */
  async function enqueueChange(changeSubscription: (session: HttpSession) => Promise<boolean>) {
    const session = sessionScope.requireSession();
    const change = lastChange.then(getRegistration).then(() => changeSubscription(session));
    lastChange = change.catch(ignoreError);
    const isEnabled = await change;
    if (sessionScope.getSession() === session) setStatus(isEnabled);
  }

  /** Follows a subscription that the browser has replaced, and a permission that was withdrawn. */
  async function renewSubscription(session: HttpSession) {
    const isGranted = Notification.permission === 'granted';
    if (!isGranted || !(await findSessionChannel(session))?.isEnabled) return false;
    await saveSubscription(session);
    return true;
  }

  void getRegistration().then(() => setStatus(false));
  sessionScope.addEffect(() => {
    enqueueChange(renewSubscription).catch(ignoreError);
    return () => {
      if (state.getState().status === 'enabled') setStatus(false);
      // The server keeps the channel until it learns of the sign-out, which may be much later.
      lastChange = lastChange.then(endSubscription).then(closeNotifications).catch(ignoreError);
    };
  });
  subscribeToLifecycle((event) => {
    if (isRetryTrigger(event)) enqueueChange(renewSubscription).catch(ignoreError);
  });

  return {
    state,
    subscribeToTaps(listener) {
      const handleMessage = ({ data }: MessageEvent<PushTarget>) => listener(data);
      navigator.serviceWorker.addEventListener('message', handleMessage);
      return () => navigator.serviceWorker.removeEventListener('message', handleMessage);
    },
    async enablePush() {
      // Safari shows its prompt only in direct response to a tap.
      const permission = await Notification.requestPermission();
      await enqueueChange(async (session) => {
        if (permission !== 'granted') return false;
        // A remaining subscription may have expired, or belong to another key.
        await endSubscription();
        await saveSubscription(session);
        return true;
      });
    },
    disablePush: () =>
      enqueueChange(async (session) => {
        const channel = await findSessionChannel(session);
        if (channel) await session.gateway.api.deleteChannel({ params: { id: channel.id } });
        await endSubscription();
        return false;
      }),
  };
}
