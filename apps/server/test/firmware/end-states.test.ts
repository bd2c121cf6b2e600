import { expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/platform/clock';
import { ARDUINO, useFirmwareFixture } from './firmware-fixture';

const fixture = useFirmwareFixture();
const jumpMinutes = (count) => fixture.server.clock.jumpTime(count * MINUTE_MS);
const ROLLBACK = ['rejected', 'Firmware rolled back'];

async function startUpdate(projectName = 'lamp') {
  const node = await fixture.addNode({ project_name: projectName });
  const rollout = await fixture.startRollout([node], { image: { projectName } });
  await node.waitForOffer();
  return { node, expectState: (state) => rollout.expectStates([state]) };
}

it('counts a success that precedes the reboot only when the node is back', async () => {
  const { node, expectState } = await startUpdate();

  await node.reportStatus('success');
  await expectState('updating');
  jumpMinutes(10);
  await expectState('not_restarted');
  await node.bootFirmware('2.0');

  await expectState('succeeded');
});

it.for([
  ['lamp', '2.0', 'succeeded'],
  ['lamp', '1.0', 'rolled_back'],
  [ARDUINO, '1.0', 'result_unconfirmed'],
])('without a status, %s on version %s ends as %s', async ([projectName, version, state]) => {
  const { node, expectState } = await startUpdate(projectName);
  await node.installImage();

  await node.bootFirmware(version);
  await node.fetchOffer();

  await expectState(state);
  expect(node.offers).toHaveLength(1);
});

it('fails a node that does not return, and corrects that when it does', async () => {
  const { node, expectState } = await startUpdate();
  await node.installImage();
  await node.disconnect();
  await node.waitForPresence(fixture.owner, { online: false });

  jumpMinutes(10);
  await expectState('not_returned');
  await node.bootFirmware('1.0', { status: ROLLBACK });

  await expectState('rolled_back');
});

it('withdraws a success if the firmware rolls back after it has connected', async () => {
  const { node, expectState } = await startUpdate();
  await node.installImage();
  await node.bootFirmware('2.0');
  await expectState('succeeded');

  await node.bootFirmware('1.0', { status: ROLLBACK });

  await expectState('rolled_back');
});

it('fails an image that does not enable updates', async () => {
  const { node, expectState } = await startUpdate();
  await node.installImage();

  await node.bootFirmware('2.0', { hasUpdates: false });
  jumpMinutes(2);

  await expectState('image_lacks_updates');
});

it('never repeats an offer that is in progress', async () => {
  const { node, expectState } = await startUpdate();

  await node.reportStatus('in-progress', 'Downloading Firmware Image');
  await node.fetchOffer();
  await node.installImage();
  await node.connect();
  await node.subscribeToOffers();
  await node.fetchOffer();

  await expectState('updating');
  expect(node.offers).toHaveLength(1);
});

it('answers the fetch after a delay, and ends after three unanswered offers', async () => {
  const { node, expectState } = await startUpdate();

  await node.reportStatus('delayed', 'No time information available yet.');
  await node.fetchOffer();
  await node.waitForOffer(2);
  jumpMinutes(1);
  await node.waitForOffer(3);
  jumpMinutes(1);

  await expectState('no_response');
  await node.fetchOffer();
  expect(node.offers).toHaveLength(3);
});

it("does not count the server's downtime against a node", async () => {
  const { node, expectState } = await startUpdate();
  await node.installImage();
  await node.disconnect();

  await fixture.server.restart();
  fixture.server.clock.shiftSystemTime(30 * MINUTE_MS);
  await startUpdate();

  await expectState('updating');
});
