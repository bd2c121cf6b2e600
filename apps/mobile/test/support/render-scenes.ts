import { buildLightNode } from '@sdc/dev/fakes/node-builders';
import { OWNER } from '@sdc/dev/fakes/sample-users';
import { measureLists } from './measure-lists';
import { renderApp } from './render-with-services';
import { pressControl } from './user-actions';

/** Has none of the firmware's services. */
export function buildLight(name, fields = {}) {
  return buildLightNode({ id: name, name, services: [], ...fields });
}

export function buildAction(nodeId, param = 'Brightness', value = 10) {
  return { nodeId, deviceName: 'Light', param, value };
}

export function buildScene(nodes, fields = {}) {
  const actions = nodes.map(({ id }) => buildAction(id));
  return {
    id: 'b1',
    name: 'Evening',
    icon: null,
    creatorId: OWNER.id,
    version: 1,
    actions,
    ...fields,
  };
}

/** Scripts a server that accepts every request. */
export async function renderScenes(nodes, scenes = [buildScene(nodes)]) {
  const fakes = await renderApp({ nodes, scenes, initialUrl: '/scenes' });
  const { account, gateway, writes } = fakes;
  const runAction = ({ nodeId, ...request }) =>
    account.getNode(nodeId).online
      ? { write: writes.createWrite(nodeId, request) }
      : { error: { code: 'node_offline' } };
  const api = Object.assign(gateway.api, {
    createScene: jest.fn(async ({ body }) => buildScene([], body)),
    updateScene: jest.fn(async ({ body }) =>
      buildScene([], { ...body, version: body.version + 1 }),
    ),
    deleteScene: jest.fn(async () => undefined),
    runScene: jest.fn(async ({ body }) => ({
      results: body.actionIndexes.map((index) => runAction(scenes[0].actions[index])),
    })),
  });
  await measureLists();
  return { ...fakes, api };
}

export async function pressButton(name) {
  await pressControl('button', name);
  await measureLists();
}
