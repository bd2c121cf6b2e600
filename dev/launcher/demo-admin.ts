import { createApiClient } from '@sdc/contracts';
import type { Stack } from '../stack/start-stack';

export const ADMIN_ACCOUNT = { email: 'admin@example.com', password: 'demo-password-1' };

/** Uses the first-run link, unless an earlier run has. Sign-up stays open, for trying it out. */
export async function createDemoAdmin({ firstRunUrl, serverUrl }: Stack): Promise<void> {
  if (firstRunUrl === null) return;
  const token = new URL(firstRunUrl).hash.slice(1);
  const api = createApiClient(({ path, init }) => fetch(serverUrl + path, init));
  await api.completeFirstRun({ body: { ...ADMIN_ACCOUNT, token, signupPolicy: 'open' } });
}
