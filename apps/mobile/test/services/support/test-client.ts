import { HTTP_STATUS_BY_ERROR_CODE } from '@sdc/contracts';
import { SAMPLE_SERVER_INFO } from '@sdc/dev/fakes/fake-server-service';
import { createMemoryStorage } from '@sdc/dev/fakes/memory-storage';
import { GUEST, OWNER, SAMPLE_PASSWORD, SAMPLE_SERVER_URL } from '@sdc/dev/fakes/sample-users';
import { createServerServices } from '../../../src/services/create-server-services';
import { createEmitter } from '../../../src/services/observable';
import { ScriptedSocket } from './scripted-socket';

export const POWER = { nodeId: 'node-1', deviceName: 'Light', param: 'Power' };
export const BRIGHTNESS = { ...POWER, param: 'Brightness' };

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
export const replyJson = (body, status = 200) => new Response(JSON.stringify(body), { status });
export const replyEmpty = () => new Response(null, { status: 204 });
export const failRequest = () => Promise.reject(new TypeError('Network request failed'));

export function replyError(code, message = 'Refused') {
  return replyJson({ code, message, detail: code }, HTTP_STATUS_BY_ERROR_CODE[code]);
}

export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

export function buildReport(stateVersion, values, nodeId = 'node-1') {
  const reportedAt = new Date().toISOString();
  return { type: 'params.reported', nodeId, stateVersion, values, reportedAt };
}

function createDefaultRoutes() {
  let tokenCount = 0;
  const issueToken = () => ({ accessToken: `access-${++tokenCount}` });
  const startSession = ({ body }) => {
    const user = body.email === GUEST.email ? GUEST : OWNER;
    const refreshToken = body.useCookie ? undefined : `refresh-${user.id}`;
    return replyJson({ ...issueToken(), refreshToken, user: { ...user, pushToken: null } });
  };
  return {
    'GET /api/server-info': () => replyJson(SAMPLE_SERVER_INFO),
    'GET /api/account/sessions': () => replyJson({ sessions: [] }),
    'POST /auth/signin': startSession,
    'POST /auth/verify': startSession,
    'POST /auth/refresh': () => replyJson(issueToken()),
    'POST /auth/signout': replyEmpty,
  };
}

/** A phone or browser with a scripted server. Its storage persists across `launchApp` calls. */
export function createTestClient({ isBrowser = false, loadPostHog = jest.fn() } = {}) {
  const storageChanges = createEmitter();
  const client = {
    storage: createMemoryStorage(),
    secureStorage: isBrowser ? null : createMemoryStorage(),
    routes: createDefaultRoutes(),
    isOnline: true,
    requests: [],
    sockets: [],
    emitStorageChange: storageChanges.emit,
    getSocket: () => client.sockets.at(-1),
    listRequests: (route) => client.requests.filter((request) => request.route === route),
    dumpStorage: () => JSON.stringify([...client.storage.items]),
    launchApp,
    launchSignedInApp,
  };

  async function sendRequest(url, { method, headers, body, signal }) {
    const route = `${method} ${new URL(url).pathname}`;
    const request = { url, route, headers, signal, body: body && JSON.parse(body) };
    if (!client.isOnline) return failRequest();
    client.requests.push(request);
    return client.routes[route]?.(request) ?? replyError('route_not_found');
  }

  function createWebSocket(url) {
    client.sockets.push(new ScriptedSocket(url));
    return client.getSocket();
  }

  async function launchApp() {
    const lifecycle = createEmitter();
    const { services, sessionScope } = createServerServices({
      originUrl: isBrowser ? SAMPLE_SERVER_URL : null,
      getClientName: () => 'Test client',
      storage: client.storage,
      secureStorage: client.secureStorage,
      subscribeToStorageChanges: storageChanges.subscribe,
      subscribeToLifecycle: lifecycle.subscribe,
      fetch: sendRequest,
      createWebSocket,
      loadPostHog,
    });
    await advanceTime();
    return {
      ...services,
      sessionScope,
      lifecycle,
      getAuthState: services.authService.state.getState,
      getNodeState: services.nodeStore.state.getState,
      async signInAs({ email }) {
        await services.authService.signIn({ email, password: SAMPLE_PASSWORD });
        await advanceTime();
      },
    };
  }

  async function launchSignedInApp() {
    const app = await launchApp();
    if (!isBrowser) await app.serverService.selectServer(SAMPLE_SERVER_URL);
    await app.signInAs(OWNER);
    return app;
  }

  return client;
}

export async function launchConnectedApp(nodes = [], snapshotFields = {}) {
  const client = createTestClient();
  const app = await client.launchSignedInApp();
  client.getSocket().openWithSnapshot(nodes, snapshotFields);
  await advanceTime(100);
  return { client, app };
}

export function enableFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
  afterEach(() => jest.useRealTimers());
}
