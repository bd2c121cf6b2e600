import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { ApiError, buildApiRequest, createApiClient, endpoints } from '../src';

const createClientWithResponse = (body, status) =>
  createApiClient(async () => new Response(body, { status }));
const parsePath = (path) => new URL(path, 'https://home.example.com');

describe('buildApiRequest', () => {
  it('declares a content type only for a request with a body', () => {
    expect(buildApiRequest(endpoints.signOut).init).toEqual({ method: 'POST', headers: {} });
    expect(buildApiRequest(endpoints.verifyClaim, { body: { csr: 'pem' } }).init).toEqual({
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{"csr":"pem"}',
    });
  });

  it('omits undefined query values', () => {
    const buildPath = (query) => buildApiRequest(endpoints.listActivity, { query }).path;
    expect(buildPath({ cursor: undefined })).toBe('/api/activity');
    expect(buildPath({ cursor: undefined, limit: 5 })).toBe('/api/activity?limit=5');
  });

  it('keeps any text within its path segment or query value', () => {
    const text = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
    fc.assert(
      fc.property(
        text.filter((nodeId) => !/^\.{0,2}$/.test(nodeId)),
        text,
        (nodeId, param) => {
          const url = parsePath(
            buildApiRequest(endpoints.getHistory, { params: { nodeId }, query: { param } }).path,
          );
          expect(url.pathname.split('/').map(decodeURIComponent)).toEqual([
            '',
            'api',
            'nodes',
            nodeId,
            'history',
          ]);
          expect([...url.searchParams]).toEqual([['param', param]]);
        },
      ),
    );
  });
});

describe('createApiClient', () => {
  it('returns the JSON body and keeps the key __proto__', async () => {
    const body = '{"value":{"__proto__":1}}';
    const write = await createClientWithResponse(body, 200).getWrite({
      params: { nodeId: 'a', id: 'b' },
    });
    expect(JSON.stringify(write)).toBe(body);
  });

  it('returns undefined for an endpoint without a response body', async () => {
    await expect(createClientWithResponse(null, 204).signOut()).resolves.toBeUndefined();
  });

  it("separates a refusal's code, user message and detail", async () => {
    const body = JSON.stringify({ code: 'forbidden', message: 'No access', detail: 'nodeId=a' });
    const error = await createClientWithResponse(body, 403)
      .listNodes()
      .catch((cause) => cause);
    expect(error).toBeInstanceOf(ApiError);
    expect(error).toMatchObject({
      status: 403,
      code: 'forbidden',
      userMessage: 'No access',
      message: 'nodeId=a',
    });
  });

  it.each([
    ["a captive portal's page", '<html></html>', 200],
    ["a proxy's error page", 'Bad Gateway', 502],
    ["a proxy's JSON error", '{"error":"Unauthorized"}', 401],
  ])('reports %s as server_unreachable', async (_title, body, status) => {
    await expect(createClientWithResponse(body, status).listNodes()).rejects.toMatchObject({
      code: 'server_unreachable',
      status,
    });
  });

  it("does not take a captive portal's page for the success of a command", async () => {
    await expect(createClientWithResponse('<html></html>', 200).signOut()).rejects.toMatchObject({
      code: 'server_unreachable',
    });
  });

  it('wraps a network error without the request body', async () => {
    const cause = new TypeError('fetch failed');
    const client = createApiClient(() => Promise.reject(cause));
    await expect(
      client.signIn({ body: { email: 'owner@example.com', password: 'password1' } }),
    ).rejects.toMatchObject({
      code: 'server_unreachable',
      status: null,
      message: 'No valid response: method=POST, path=/auth/signin, status=null',
      cause,
    });
  });

  it("passes on the sender's own ApiError", async () => {
    const error = new ApiError(401, { code: 'unauthenticated', message: 'Sign in', detail: '' });
    await expect(createApiClient(() => Promise.reject(error)).listNodes()).rejects.toBe(error);
  });

  it.each(['', '.', '..'])(
    'refuses the id %j, which would select another route',
    async (userId) => {
      const sendRequest = vi.fn();
      await expect(
        createApiClient(sendRequest).removeShare({ params: { nodeId: 'a', userId } }),
      ).rejects.toMatchObject({ code: 'invalid_request' });
      expect(sendRequest).not.toHaveBeenCalled();
    },
  );
});
