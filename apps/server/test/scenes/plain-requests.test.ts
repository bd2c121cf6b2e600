import { expect, it } from 'vitest';
import { useNodeFixture } from '../nodes/node-fixture';

const fixture = useNodeFixture();

/** Bypasses the endpoint table, so that a change of a route or a status in it fails here. */
function createRequester(token: string) {
  return async (route: string, expectedStatus: number, body?: object) => {
    const [method, path] = route.split(' ');
    const response = await fixture.server.sendRequest(path, {
      method,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    expect(response.status, route).toBe(expectedStatus);
    return expectedStatus === 204 ? undefined : response.json();
  };
}

it('serves scenes, write groups and API tokens under their fixed routes and statuses', async () => {
  const { nodeId } = await fixture.addNode();
  const action = { nodeId, deviceName: 'Light', param: 'Power', value: true };
  const excludedAction = { ...action, nodeId: (await fixture.addNode()).nodeId };
  const requestAsOwner = createRequester(fixture.owner.accessToken);
  const requestAsGuest = createRequester(fixture.guest.accessToken);

  const tokenFields = { name: 'Script', scopes: ['control'], nodeIds: [nodeId] };
  const { token, ...apiToken } = await requestAsOwner('POST /api/account/tokens', 201, tokenFields);
  expect(apiToken).toMatchObject({ ...tokenFields, lastUsedAt: null });
  expect(await requestAsOwner('GET /api/account/tokens', 200)).toEqual({ tokens: [apiToken] });
  const requestAsToken = createRequester(token);

  const sceneFields = { name: 'Evening', actions: [action] };
  const scene = await requestAsOwner('POST /api/scenes', 201, sceneFields);
  const scenePath = `/api/scenes/${scene.id}`;
  expect(scene).toMatchObject(sceneFields);
  expect(await requestAsToken('GET /api/scenes', 200)).toEqual({ scenes: [scene] });
  expect(await requestAsToken(`POST ${scenePath}/run`, 202)).toMatchObject({
    results: [{ write: action }],
  });
  const writes = [excludedAction, action];
  expect(await requestAsToken('POST /api/writes', 202, { writes })).toMatchObject({
    results: [{ error: { code: 'forbidden' } }, { write: action }],
  });
  await requestAsToken('POST /api/writes', 400, { writes: Array(1001).fill(action) });

  const changes = { version: scene.version, actions: writes };
  await requestAsToken(`PATCH ${scenePath}`, 403, changes);
  await requestAsOwner(`PATCH ${scenePath}`, 200, changes);
  await requestAsOwner(`PATCH ${scenePath}`, 409, changes);
  await requestAsToken(`GET ${scenePath}`, 403);
  await requestAsToken(`POST ${scenePath}/run`, 403);

  for (const path of [scenePath, `/api/account/tokens/${apiToken.id}`]) {
    await requestAsGuest(`GET ${path}`, 403);
    await requestAsGuest(`DELETE ${path}`, 403);
    await requestAsOwner(`GET ${path}`, 200);
    await requestAsOwner(`DELETE ${path}`, 204);
    await requestAsOwner(`DELETE ${path}`, 403);
  }
  await requestAsToken('GET /api/scenes', 401);
});
