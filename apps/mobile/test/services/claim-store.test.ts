import { enableFakeTimers, launchConnectedApp } from './support/test-client';

enableFakeTimers();

it('keeps the claims of boards that have not joined Wi-Fi across a restart', async () => {
  const { client, app } = await launchConnectedApp();
  const claims = ['a', 'b'].map((nodeId) => ({ deviceName: 'PROV_1234', nodeId }));
  await Promise.all([...claims.map(app.claimStore.saveClaim), app.claimStore.removeClaim('a')]);
  const { claimStore } = await client.launchApp();
  expect(await claimStore.listClaims()).toEqual([claims[1]]);
});
