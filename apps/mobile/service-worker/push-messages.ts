declare const self: ServiceWorkerGlobalScope;

/** The part of the server's payload that is needed here. */
interface PushMessage {
  id: string;
  title: string;
  body: string;
  path: string;
}

function showMessage(message: PushMessage): Promise<void> {
  const { id, title, body } = message;
  // The tag makes a repeated delivery replace the first.
  const options = { body, tag: id, icon: '/icon-192.png', data: message };
  return self.registration.showNotification(title, options);
}

/** An open page navigates by itself, because loading the address would discard its drafts. */
async function openMessage(message: PushMessage): Promise<void> {
  const clients = await self.clients.matchAll({ type: 'window' });
  const client = clients.find(({ url }) => !new URL(url).pathname.startsWith('/api/'));
  client?.postMessage(message);
  await (client?.focus() ?? self.clients.openWindow(message.path));
}

export function handlePushMessages(): void {
  self.addEventListener('push', (event) => {
    if (event.data) event.waitUntil(showMessage(event.data.json() as PushMessage));
  });
  self.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(openMessage(event.notification.data as PushMessage));
  });
}
