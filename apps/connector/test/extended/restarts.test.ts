import { expect, it, onTestFinished } from 'vitest';
import { useInstallation } from '../support/installation';
import { checkAllKinds } from '../support/kind-checks';
import { startController } from '../support/matter-network';

const installation = useInstallation();

function listIdentities() {
  const entities = installation.homeAssistant.listEntities();
  return {
    uniqueIds: Object.fromEntries(entities.map(({ id, config }) => [id, config.unique_id])),
    endpointNumbers: installation.controller.getEndpointNumbers(),
  };
}

function expectAllUnavailable() {
  return expect
    .poll(() => installation.homeAssistant.listEntities().filter(({ isAvailable }) => isAvailable))
    .toEqual([]);
}

async function restartServer() {
  const { stack } = installation;
  await stack.stopServer();
  await expectAllUnavailable();
  await stack.resumeServer();
  // Skips the firmware's reconnect delay.
  for (const board of stack.simulator.listBoards()) {
    board.setInternetAccess(false);
    board.setInternetAccess(true);
  }
}

async function restartParty(name) {
  if (name === 'server') return restartServer();
  await installation[name].stop();
  if (name === 'connector') await expectAllUnavailable();
  // The new broker has no retained messages, so all states must be published again.
  if (name === 'broker') installation.homeAssistant.payloadsByTopic.clear();
  await installation.startParty(name);
}

it.each(['connector', 'server', 'broker', 'homeAssistant', 'controller'])(
  'controls every kind under the same ids after a restart of the %s',
  async (name) => {
    const expectedIdentities = listIdentities();
    await restartParty(name);
    await expect.poll(listIdentities).toEqual(expectedIdentities);
    await expect
      .poll(() => installation.homeAssistant.listEntities().every(({ isAvailable }) => isAvailable))
      .toBe(true);
    // The last case checks Matter after these two restarts as well.
    const isMqttParty = name === 'broker' || name === 'homeAssistant';
    const { household, homeAssistant } = installation;
    await checkAllKinds(household, isMqttParty ? { homeAssistant } : installation);
    expect(listIdentities()).toEqual(expectedIdentities);
    expect(installation.homeAssistant.removedUniqueIds).toEqual([]);
  },
);

it('serves a second ecosystem beside the first', async () => {
  const { controller, addMatterHost } = installation;
  const secondController = await startController(await addMatterHost()());
  onTestFinished(secondController.stop);
  const { manualPairingCode } = await controller.getBridge().openEnhancedCommissioningWindow();
  await secondController.pairBridge(manualPairingCode);

  expect(secondController.getEndpointNumbers()).toEqual(controller.getEndpointNumbers());
  await secondController.sendRequest('Switch', 'onOff.off');
  for (const { findEndpoint } of [controller, secondController]) {
    await expect.poll(() => findEndpoint('Switch').state.onOff.onOff).toBe(false);
  }
});
