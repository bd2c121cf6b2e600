import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { endpoints, errorResponseSchema } from '@sdc/contracts';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { findExceededJsonLimit } from '../../src/platform/json-limits';
import { createLogger } from '../../src/platform/logger';
import { insertUsers } from '../support/sharing-fixtures';
import { startTestServer, type TestServer, type TestUser } from '../support/test-server';

const METRICS_TOKEN = 'token-of-the-metrics-scraper';
const logLines: string[] = [];

let server: TestServer;
let user: TestUser;
beforeAll(async () => {
  server = await startTestServer({
    settings: {
      METRICS_TOKEN,
      TRUST_PROXY: 'loopback',
      POSTHOG_KEY: 'phc_key',
      POSTHOG_HOST: 'https://analytics.example.com',
    },
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
  });
  user = await server.createUser();
});
afterAll(() => server.stop());

function postBody(body, headers = {}) {
  return server.sendRequest('/auth/refresh', {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });
}

const nestJson = (depth, json = '0') => '{"a":'.repeat(depth) + json + '}'.repeat(depth);
const buildDenseJson = (valueCount) => JSON.stringify({ items: Array(valueCount - 2).fill(0) });

describe('request limits', () => {
  it.each([
    ['an empty body', '', 'unauthenticated'],
    ['a byte order mark', '\ufeff{}', 'unauthenticated'],
    ['the key __proto__', '{"__proto__":{"refreshToken":1}}', 'unauthenticated'],
    ['NUL and a lone surrogate', '{"refreshToken":"\\u0000\\ud800"}', 'unauthenticated'],
    ['32 levels', nestJson(32), 'unauthenticated'],
    ['256 KB', '{}'.padEnd(256 * 1024), 'unauthenticated'],
    ['18,000 values', buildDenseJson(18_000), 'unauthenticated'],
    ['commas in a string', JSON.stringify({ refreshToken: ','.repeat(20_000) }), 'unauthenticated'],
    ['18,001 values', buildDenseJson(18_001), 'invalid_request'],
    ['33 levels', nestJson(33), 'invalid_request'],
    ['200,000 open brackets', '['.repeat(200_000), 'invalid_request'],
    ['invalid JSON', '{"refreshToken":', 'invalid_request'],
    ['a wrong type', '[]', 'invalid_request'],
    ['more than 256 KB', '{}'.padEnd(256 * 1024 + 1), 'payload_too_large'],
  ])('answers %s in the error format', async (_description, body, expectedCode) => {
    const response = await postBody(body);
    expect(errorResponseSchema.parse(await response.json()).code).toBe(expectedCode);
  });

  it('measures the depth of any JSON text, ignoring brackets in strings', () => {
    const getDepth = (value) =>
      typeof value === 'object' && value !== null
        ? 1 + Math.max(0, ...Object.values(value).map(getDepth))
        : 0;
    const values = fc.oneof(
      fc.jsonValue(),
      fc.array(fc.string({ unit: fc.constantFrom(...'[{}]"\\') })),
    );
    fc.assert(
      fc.property(values, fc.integer({ min: 28, max: 33 }), (value, depth) => {
        expect(findExceededJsonLimit(nestJson(depth, JSON.stringify(value)))).toBe(
          depth + getDepth(value) > 32 ? 'maxDepth=32' : null,
        );
      }),
    );
  });

  it("keeps zod's technical text out of the message for users", async () => {
    expect(await (await postBody('{"refreshToken":1}')).json()).toEqual({
      code: 'invalid_request',
      message: 'Check what you entered and try again',
      detail: expect.stringMatching(/^body\.refreshToken: .*expected string/),
    });
  });

  it('limits the length of every array in a request body', async () => {
    const { paths } = await (await server.sendRequest('/api/openapi.json')).json();
    const listArraySchemas = (value) =>
      typeof value === 'object' && value !== null
        ? [
            ...(value.type === 'array' ? [value] : []),
            ...Object.values(value).flatMap(listArraySchemas),
          ]
        : [];
    const operations = Object.values(paths).flatMap(Object.values);
    const schemas = operations.flatMap(({ requestBody }) => listArraySchemas(requestBody));
    expect(schemas).not.toEqual([]);
    expect(schemas.filter(({ maxItems }) => maxItems === undefined)).toEqual([]);
  });

  it('refuses a body that is not JSON', async () => {
    expect((await postBody('{}', { 'content-type': 'text/plain' })).status).toBe(415);
  });

  it('ignores the content type of an empty body', async () => {
    const { accessToken } = await server.signIn(user);
    const headers = {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'application/x-www-form-urlencoded',
    };
    const response = await server.sendRequest('/auth/signout', { method: 'POST', headers });
    expect(response.status).toBe(204);
  });

  it('refuses a request whose user is deleted while it runs', async () => {
    const [{ id, api }] = await insertUsers(server, 1);
    // Caches the authentication, so that the next request passes it after the deletion.
    await api.getAccount();
    await server.pool.query('DELETE FROM users WHERE id = $1', [id]);
    await expect(api.createAssociation({ body: { method: 'challenge' } })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it.each([
    ['/api/unknown', 'route_not_found'],
    ['/api/account/sessions/%00', 'invalid_request'],
    ['/api/account/sessions/%ED%A0%80', 'invalid_request'],
    ['/api/account/sessions/unknown', 'forbidden'],
  ])('answers DELETE %s with %s', async (path, code) => {
    const headers = { authorization: `bearer ${user.accessToken}` };
    const response = await server.sendRequest(path, { method: 'DELETE', headers });
    expect(await response.json()).toMatchObject({ code });
  });

  it.each(['/api/docs/unknown', '/api/docs/static/unknown.js', '/api/events'])(
    'answers a plain GET %s in the error format',
    async (path) => {
      const response = await server.sendRequest(path);
      expect(response.status).toBe(404);
      expect(errorResponseSchema.parse(await response.json()).code).toBe('route_not_found');
    },
  );

  it.each([
    [431, 'headers_too_large', `Cookie: ${'a'.repeat(17_000)}`],
    [400, 'invalid_request', 'Malformed header'],
  ])("answers a refusal of Node's HTTP parser with %i %s", async (status, code, headerLine) => {
    const socket = connect(server.httpPort, '127.0.0.1');
    socket.write(`GET /api/health HTTP/1.1\r\nHost: localhost\r\n${headerLine}\r\n\r\n`);
    const [head, body] = (await text(socket)).split('\r\n\r\n');
    expect(head).toContain(`HTTP/1.1 ${status} `);
    expect(head).toContain('X-Content-Type-Options: nosniff');
    expect(errorResponseSchema.parse(JSON.parse(body)).code).toBe(code);
  });

  it('allows 300 requests a minute to /auth per IP address', async () => {
    const headers = { 'x-forwarded-for': '192.0.2.1' };
    const statuses = [];
    for (let index = 0; index < 301; index++) statuses.push((await postBody('', headers)).status);
    expect(statuses).toEqual([...Array(300).fill(401), 429]);
    expect((await postBody('')).status).toBe(401);
    expect((await server.sendRequest('/api/health', { headers })).status).toBe(200);
  });
});

describe('operation', () => {
  it.each(['GET', 'HEAD'])('reports its health to %s without a token', async (method) => {
    expect((await server.sendRequest('/api/health', { method })).status).toBe(200);
  });

  it('passes the analytics settings to the app and allows that host in the CSP', async () => {
    const response = await server.sendRequest('/api/server-info');
    expect(await response.json()).toMatchObject({
      product: 'smart-device-control',
      analytics: { posthogKey: 'phc_key', posthogHost: 'https://analytics.example.com' },
    });
    expect(response.headers.get('content-security-policy')).toContain(
      "connect-src 'self' https://analytics.example.com;",
    );
  });

  it('sets security headers that work over plain HTTP', async () => {
    const { headers } = await server.sendRequest('/api/health');
    expect(headers.get('content-security-policy')).toContain(
      "script-src 'self' 'wasm-unsafe-eval';",
    );
    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
    expect(headers.get('strict-transport-security')).toBeNull();
    expect(Object.fromEntries(headers)).toMatchObject({
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
      'cache-control': 'no-store',
    });
  });

  it.each([
    ['a refusal', '/api/nodes'],
    ['an unknown route', '/api/unknown'],
    ['a malformed URL', '/api/nodes/%zz'],
    ['the reference page', '/api/docs'],
  ])('sets the security headers for %s', async (_description, path) => {
    const response = await server.sendRequest(path);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'permissions-policy': expect.stringContaining('microphone=()'),
      'x-content-type-options': 'nosniff',
    });
  });

  it('serves metrics only to the bearer of METRICS_TOKEN', async () => {
    const getMetrics = (token) =>
      server.sendRequest('/metrics', { headers: { authorization: `Bearer ${token}` } });
    expect((await getMetrics(user.accessToken)).status).toBe(401);
    expect(await (await getMetrics(METRICS_TOKEN)).text()).toContain(
      'sdc_http_request_duration_seconds_count{method="POST",route="/auth/verify",status="200"} 1',
    );
  });

  it('describes every endpoint in OpenAPI, with a reference page', async () => {
    const { paths } = await (await server.sendRequest('/api/openapi.json')).json();
    const operationIds = Object.values(paths)
      .flatMap(Object.values)
      .map(({ operationId }) => operationId);
    expect(operationIds.sort()).toEqual(Object.keys(endpoints).sort());
    expect(paths['/auth/signin'].post).toMatchObject({
      security: [],
      requestBody: {
        content: { 'application/json': { schema: { required: ['email', 'password'] } } },
      },
    });
    expect(await (await server.sendRequest('/api/docs')).text()).toContain('swagger-ui');
    expect((await server.sendRequest('/api/docs/static/swagger-initializer.js')).status).toBe(200);
  });

  it('logs requests and unexpected errors as JSON without secrets', async () => {
    await server.pool.query('ALTER TABLE users ADD CONSTRAINT fault CHECK (false) NOT VALID');
    const body = { currentPassword: user.password, newPassword: 'new password 2' };
    const error = await user.api.changePassword({ body }).catch((refusal) => refusal);
    await server.pool.query('ALTER TABLE users DROP CONSTRAINT fault');
    expect(error).toMatchObject({ status: 500, message: expect.not.stringContaining('users') });

    const entries = logLines.map((line) => JSON.parse(line));
    expect(entries).toContainEqual(expect.objectContaining({ path: '/auth/verify', status: 200 }));
    expect(entries.find(({ level }) => level === 50).err.message).toContain('check constraint');
    for (const secret of [...Object.values(body), user.accessToken, user.refreshToken, '$argon2']) {
      expect(logLines.join()).not.toContain(secret);
    }
  });
});
