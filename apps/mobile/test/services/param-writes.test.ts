import { PARAM_WRITE_TIMEOUT_MS } from '@sdc/contracts';
import { createApiError } from '@sdc/dev/fakes/fake-request';
import { createFakeServices } from '@sdc/dev/fakes/fake-services';
import { buildLightNode, buildSharedFields } from '@sdc/dev/fakes/node-builders';
import { getTimestamp } from '@sdc/dev/fakes/relative-time';
import { buildStandardServices } from '@sdc/dev/fakes/service-builders';
import { getParamKey, selectParam } from '../../src/services/nodes/node-selectors';
import { SLIDER_DEBOUNCE_MS } from '../../src/services/nodes/optimistic-writer';
import { buildOperationReports } from '../support/write-reports';
import {
  advanceTime,
  BRIGHTNESS,
  buildReport,
  createDeferred,
  enableFakeTimers,
  launchConnectedApp,
  POWER,
  replyJson,
} from './support/test-client';

enableFakeTimers();

const SCHEDULES = { nodeId: 'node-1', deviceName: 'Schedule', param: 'Schedules' };
const REBOOT = { nodeId: 'node-1', deviceName: 'System', param: 'Reboot' };
const NOT_CONFIRMED = { status: 'failed', failure: { reason: 'not_confirmed' } };

function getShownValue(nodeStore, address) {
  const state = nodeStore.state.getState();
  return (state.pendingWrites.get(getParamKey(address)) ?? selectParam(state, address)).value;
}

function createFixture(nodeFields = {}) {
  const fake = createFakeServices({
    buildOperationReports,
    nodes: [buildLightNode({ services: buildStandardServices(), ...nodeFields })],
  });
  const { nodeStore } = fake.services;
  const onFailure = jest.fn();
  nodeStore.subscribeToWriteFailures(onFailure);
  fake.writes.suspendAcknowledgements();
  const listSentValues = () => fake.writes.receivedWrites.map(({ value }) => value);
  return { ...fake, nodeStore, onFailure, listSentValues };
}

describe('optimistic value', () => {
  it('shows the value at once and keeps it without flicker when the node confirms', async () => {
    const { nodeStore, writes } = createFixture();
    const shownValues = new Set();
    nodeStore.state.subscribe(() => shownValues.add(getShownValue(nodeStore, POWER)));
    const outcome = nodeStore.writeParam(POWER, true);
    expect(getShownValue(nodeStore, POWER)).toBe(true);
    await advanceTime();
    writes.resumeAcknowledgements();
    expect(await outcome).toEqual({ status: 'applied' });
    expect([...shownValues]).toEqual([true]);
    expect(nodeStore.state.getState().pendingWrites.size).toBe(0);
  });

  it('lets the reported value win when the events precede the HTTP response', async () => {
    const { client, app } = await launchConnectedApp([buildLightNode()]);
    const reply = createDeferred();
    client.routes['POST /api/nodes/node-1/writes'] = () => reply.promise;
    const outcome = app.nodeStore.writeParam(BRIGHTNESS, 40);
    await advanceTime(SLIDER_DEBOUNCE_MS);
    client
      .getSocket()
      .emitEvent({ type: 'write.updated', write: { id: 'other', status: 'rejected' } });
    client.getSocket().emitEvent(buildReport(2, { Light: { Brightness: 38 } }));
    client
      .getSocket()
      .emitEvent({ type: 'write.updated', write: { id: 'own', status: 'applied' } });
    reply.resolve(replyJson({ id: 'own', status: 'pending' }, 202));
    expect(await outcome).toEqual({ status: 'applied' });
    expect(getShownValue(app.nodeStore, BRIGHTNESS)).toBe(38);
  });

  it('reverts to the latest report after 10 s, never resends, and accepts a late report', async () => {
    const { nodeStore, account, writes, onFailure, listSentValues } = createFixture();
    const outcome = nodeStore.writeParam(BRIGHTNESS, 40);
    account.reportValues('node-1', { Light: { Brightness: 70 } });
    await advanceTime(SLIDER_DEBOUNCE_MS + PARAM_WRITE_TIMEOUT_MS - 1);
    expect(getShownValue(nodeStore, BRIGHTNESS)).toBe(40);

    await advanceTime(1);
    expect(await outcome).toEqual(NOT_CONFIRMED);
    expect(getShownValue(nodeStore, BRIGHTNESS)).toBe(70);
    expect(onFailure.mock.calls).toEqual([
      [{ address: BRIGHTNESS, value: 40, failure: NOT_CONFIRMED.failure }],
    ]);

    writes.resumeAcknowledgements();
    expect(getShownValue(nodeStore, BRIGHTNESS)).toBe(40);
    expect(listSentValues()).toEqual([40]);
  });

  it('reverts when the server rejects the write', async () => {
    const { nodeStore, writes } = createFixture();
    const outcome = nodeStore.writeParam(POWER, true);
    await advanceTime();
    writes.settleWrite(writes.receivedWrites[0].id, 'rejected');
    expect(await outcome).toEqual(NOT_CONFIRMED);
    expect(getShownValue(nodeStore, POWER)).toBe(false);
  });

  it.each([
    ['forbidden', { reason: 'forbidden' }],
    ['node_offline', { reason: 'node_offline' }],
    ['server_unreachable', { reason: 'server_unreachable' }],
    ['rate_limited', { reason: 'refused', userMessage: 'Try later' }],
  ])('reverts and reports a failure on %s', async (code, failure) => {
    const { nodeStore, gateway, onFailure } = createFixture();
    jest.spyOn(gateway.api, 'createWrite').mockRejectedValue(createApiError(code, 'Try later'));
    expect(await nodeStore.writeParam(POWER, true)).toEqual({ status: 'failed', failure });
    expect(getShownValue(nodeStore, POWER)).toBe(false);
    expect(onFailure).toHaveBeenCalledTimes(1);
  });

  it("does not let an old write's timeout undo a newer write", async () => {
    const { nodeStore, writes, onFailure } = createFixture();
    const oldOutcome = nodeStore.writeParam(BRIGHTNESS, 10);
    await advanceTime(5000);
    const newOutcome = nodeStore.writeParam(BRIGHTNESS, 90);
    await advanceTime(6000);
    expect(await oldOutcome).toEqual(NOT_CONFIRMED);
    expect(getShownValue(nodeStore, BRIGHTNESS)).toBe(90);
    writes.settleWrite(writes.receivedWrites[1].id, 'applied');
    expect(await newOutcome).toEqual({ status: 'applied' });
    expect(onFailure).not.toHaveBeenCalled();
  });

  it('recovers an outcome that was published while the connection was down', async () => {
    const { nodeStore, account, writes } = createFixture();
    const outcome = nodeStore.writeParam(POWER, true);
    await advanceTime();
    account.setServerReachable(false);
    writes.resumeAcknowledgements();
    account.setServerReachable(true);
    expect(await outcome).toEqual({ status: 'applied' });
  });

  it('gives concurrent operations on one service their own outcomes', async () => {
    const { nodeStore, writes, onFailure } = createFixture();
    const outcomes = ['first', 'second'].map((id) =>
      nodeStore.writeParam(SCHEDULES, [{ id, operation: 'enable' }], { isSilent: true }),
    );
    await advanceTime();
    writes.settleWrite(writes.receivedWrites[1].id, 'rejected');
    writes.settleWrite(writes.receivedWrites[0].id, 'applied');
    expect(await Promise.all(outcomes)).toEqual([{ status: 'applied' }, NOT_CONFIRMED]);
    expect(onFailure).not.toHaveBeenCalled();
  });
});

describe('slider debounce', () => {
  it('shows every normalized value and sends only the final one, after 300 ms', async () => {
    const { nodeStore, listSentValues } = createFixture();
    const replacedOutcome = nodeStore.writeParam(BRIGHTNESS, 250);
    expect(getShownValue(nodeStore, BRIGHTNESS)).toBe(100);
    await advanceTime(SLIDER_DEBOUNCE_MS - 1);
    nodeStore.writeParam(BRIGHTNESS, 39.6);
    await advanceTime(SLIDER_DEBOUNCE_MS - 1);
    expect(await replacedOutcome).toEqual({ status: 'cancelled' });
    expect(getShownValue(nodeStore, BRIGHTNESS)).toBe(40);
    expect(listSentValues()).toEqual([]);
    await advanceTime(1);
    expect(listSentValues()).toEqual([40]);
  });

  it('sends at once when the app enters the background', async () => {
    const { nodeStore, emitLifecycleEvent, listSentValues } = createFixture();
    nodeStore.writeParam(BRIGHTNESS, 40);
    emitLifecycleEvent('background');
    await advanceTime();
    expect(listSentValues()).toEqual([40]);
  });
});

describe('blocked writes', () => {
  it('never queues a write while the server is unreachable, also during a debounce', async () => {
    const { nodeStore, account, listSentValues } = createFixture();
    const sliderOutcome = nodeStore.writeParam(BRIGHTNESS, 40);
    account.setServerReachable(false);
    const toggleOutcome = nodeStore.writeParam(POWER, true);
    expect(getShownValue(nodeStore, POWER)).toBe(false);
    await advanceTime(SLIDER_DEBOUNCE_MS);
    account.setServerReachable(true);
    await advanceTime(PARAM_WRITE_TIMEOUT_MS);

    const expectedOutcome = { status: 'failed', failure: { reason: 'server_unreachable' } };
    expect([await sliderOutcome, await toggleOutcome]).toEqual([expectedOutcome, expectedOutcome]);
    expect(listSentValues()).toEqual([]);
  });

  it.each([
    ['an offline node', { online: false }, POWER, true, 'node_offline'],
    ['a wrong type', {}, POWER, 'on', 'refused'],
    ['an unknown param', {}, { ...POWER, param: 'Speed' }, 1, 'forbidden'],
    ['view-only access', buildSharedFields({ accessLevel: 'view' }), POWER, true, 'forbidden'],
    ['a restart by a secondary user', buildSharedFields(), REBOOT, true, 'forbidden'],
    [
      'a schedule under time-limited access',
      buildSharedFields({ accessExpiresAt: getTimestamp(24) }),
      SCHEDULES,
      [],
      'forbidden',
    ],
  ])('sends nothing for %s', async (_title, nodeFields, address, value, reason) => {
    const { nodeStore, onFailure, listSentValues } = createFixture(nodeFields);
    expect(await nodeStore.writeParam(address, value)).toMatchObject({ failure: { reason } });
    expect(onFailure).toHaveBeenCalledTimes(1);
    expect(listSentValues()).toEqual([]);
  });
});
