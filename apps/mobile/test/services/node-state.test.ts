import { reuseIfEqual } from '@sdc/client';
import { buildDevice, buildLightNode, buildNode } from '@sdc/dev/fakes/node-builders';
import { buildParam, buildReadOnlyParam } from '@sdc/dev/fakes/param-builders';
import { EVENT_BATCH_INTERVAL_MS } from '../../src/services/nodes/event-processor';
import { selectParam } from '../../src/services/nodes/node-selectors';
import {
  applyNodeEvents,
  createNodeStateStore,
  replaceNodes,
} from '../../src/services/nodes/node-state';
import { fc } from '../support/fast-check';
import {
  advanceTime,
  BRIGHTNESS,
  buildReport,
  enableFakeTimers,
  launchConnectedApp,
  POWER,
} from './support/test-client';

enableFakeTimers();

const buildState = (nodes) => replaceNodes(createNodeStateStore().getState(), nodes);
const cloneJson = (value) => JSON.parse(JSON.stringify(value));
const buildSocketNode = () => buildNode({ devices: [buildDevice('Left'), buildDevice('Right')] });

describe('reports', () => {
  it('changes only the object of the reporting device, and never the directory', () => {
    const state = buildState([buildSocketNode(), buildLightNode({ id: 'node-2' })]);
    const nextState = applyNodeEvents(state, [buildReport(2, { Left: { Power: true } })]);
    const [left, right] = nextState.nodesById.get('node-1').devices;
    expect(left.params[0].value).toBe(true);
    expect(right).toBe(state.nodesById.get('node-1').devices[1]);
    expect(nextState.nodesById.get('node-2')).toBe(state.nodesById.get('node-2'));
    expect(nextState.directory).toBe(state.directory);
  });

  it('merges a partial report and ignores unknown nodes, devices and params', () => {
    const state = buildState([buildLightNode({ power: true })]);
    const nextState = applyNodeEvents(state, [
      buildReport(2, { Light: { Brightness: null, Speed: 1 }, Fan: { Power: false } }),
      buildReport(3, { Light: { Power: false } }, 'unknown'),
    ]);
    expect(selectParam(nextState, BRIGHTNESS).value).toBeNull();
    expect(selectParam(nextState, POWER)).toBe(selectParam(state, POWER));
    expect(nextState.summary).toBe(state.summary);
  });

  it('converges on the highest stateVersion in any order of arrival', () => {
    const arrivals = fc.array(fc.tuple(fc.integer({ min: 2, max: 100 }), fc.boolean()), {
      minLength: 1,
    });
    fc.assert(
      fc.property(arrivals, (entries) => {
        const events = entries.map(([version, isReport]) =>
          isReport
            ? buildReport(version, { Light: { Brightness: version } })
            : {
                type: 'node.updated',
                node: buildLightNode({ stateVersion: version, brightness: version }),
              },
        );
        const state = applyNodeEvents(buildState([buildLightNode()]), events);
        expect(selectParam(state, BRIGHTNESS).value).toBe(
          Math.max(...entries.map(([version]) => version)),
        );
      }),
    );
  });

  it.each(['__proto__', 'constructor', 'A/B'])('treats the name %s as an opaque key', (name) => {
    const params = [buildParam(name), buildParam('toString')];
    const state = buildState([
      buildNode({ devices: [buildDevice(name, { params }), buildDevice('valueOf', { params })] }),
    ]);
    const { nodesById } = applyNodeEvents(state, [
      cloneJson(buildReport(2, { [name]: { [name]: true } })),
    ]);
    const values = nodesById
      .get('node-1')
      .devices.flatMap((device) => device.params.map(({ value }) => value));
    expect(values).toEqual([true, false, false, false]);
  });

  it('applies 200 reports over 1,000 devices in one state update per batch interval', async () => {
    const nodes = Array.from({ length: 1000 }, (_unused, index) =>
      buildLightNode({ id: `node-${index}` }),
    );
    const { client, app } = await launchConnectedApp(nodes);
    const onStateChange = jest.fn();
    app.nodeStore.state.subscribe(onStateChange);
    for (const { id } of nodes.slice(0, 200)) {
      client.getSocket().emitEvent(buildReport(2, { Light: { Power: true } }, id));
      client.getSocket().emitEvent({ type: 'activity.updated', entry: { nodeId: id } });
      jest.advanceTimersByTime(5);
    }
    expect(onStateChange.mock.calls).toHaveLength(1000 / EVENT_BATCH_INTERVAL_MS);
    expect(app.getNodeState().summary.poweredOnCount).toBe(200);
  });

  it('does not restore a removed node from an update that was still queued', async () => {
    const { client, app } = await launchConnectedApp([buildLightNode()]);
    client
      .getSocket()
      .emitEvent({ type: 'node.updated', node: buildLightNode({ stateVersion: 2 }) });
    client.getSocket().emitEvent({ type: 'node.removed', nodeId: 'node-1' });
    expect(app.getNodeState().directory).toEqual([]);
    await advanceTime(EVENT_BATCH_INTERVAL_MS);
    expect(app.getNodeState().directory).toEqual([]);
  });
});

describe('snapshots and node updates', () => {
  it('keeps every unchanged object', () => {
    const nodes = [buildSocketNode(), buildLightNode({ id: 'node-2', room: 'Hall' })];
    const state = buildState(nodes);
    const nextNodes = cloneJson(nodes);
    nextNodes[0].devices[0].params[0].value = true;
    const nextState = replaceNodes(state, nextNodes);
    expect(nextState.nodesById.get('node-1')).toEqual(nextNodes[0]);
    expect(nextState.nodesById.get('node-1').devices[1]).toBe(nodes[0].devices[1]);
    expect(nextState.nodesById.get('node-2')).toBe(nodes[1]);
    expect(nextState.directory).toBe(state.directory);
    expect(nextState.rooms).toBe(state.rooms);
  });

  it('accepts a snapshot with a lower stateVersion, as after a restore from backup', () => {
    const state = replaceNodes(buildState([buildLightNode({ stateVersion: 9 })]), [
      buildLightNode({ power: true }),
    ]);
    expect(selectParam(state, POWER).value).toBe(true);
  });

  it('applies a node update with an equal stateVersion', () => {
    const node = buildLightNode({ isOfflineAlertEnabled: true });
    const state = applyNodeEvents(buildState([buildLightNode()]), [{ type: 'node.updated', node }]);
    expect(state.nodesById.get('node-1').isOfflineAlertEnabled).toBe(true);
  });

  it('reuses a JSON value only if it is equal', () => {
    const jsonValue = fc.jsonValue({ maxDepth: 2 }).map(cloneJson);
    fc.assert(
      fc.property(jsonValue, jsonValue, (first, second) => {
        expect(reuseIfEqual(first, cloneJson(first))).toBe(first);
        expect(reuseIfEqual(first, second)).toEqual(second);
      }),
    );
  });
});

describe('directory and summary', () => {
  const nodes = [
    buildLightNode({ id: 'a', name: 'Zebra', room: 'Kitchen', power: true }),
    buildLightNode({ id: 'b', name: 'Apple', room: 'Hall', power: true, online: false }),
    buildNode({ id: 'c', room: 'Kitchen' }),
    buildNode({
      id: '0',
      createdAt: '2026-01-01T00:00:00.000Z',
      devices: [
        buildDevice('Door', {
          params: [buildReadOnlyParam('Open', { dataType: 'bool', value: true })],
        }),
      ],
    }),
  ];

  it('orders nodes and rooms the same for any order of arrival', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(nodes, { minLength: nodes.length }), (shuffledNodes) => {
        const { directory, rooms } = buildState(shuffledNodes);
        expect(directory.map(({ id }) => id)).toEqual(['a', 'b', 'c', '0']);
        expect(rooms).toEqual(['Kitchen', 'Hall']);
      }),
    );
  });

  it('counts neither an offline device nor a sensor as powered on', () => {
    expect(buildState(nodes).summary).toEqual({
      deviceCount: 3,
      poweredOnCount: 1,
      offlineCount: 1,
    });
  });
});
