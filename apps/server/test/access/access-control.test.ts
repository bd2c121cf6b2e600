import { buildApiRequest, serverEventSchema, type Endpoint } from '@sdc/contracts';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { insertAdmin } from '../support/admin-fixtures';
import { openEventSocket } from '../support/event-client';
import { startTestServer, type TestServer } from '../support/test-server';
import {
  ALL_ROLES,
  createScenario,
  createScenarioTokens,
  USER_ROLES,
  type Role,
  type Scenario,
} from './access-scenario';
import { EVENT_TABLE, TOKEN_EVENT_TABLE } from './event-table';
import { ROUTE_TABLE, type RouteRow } from './route-table';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ settings: { METRICS_TOKEN: 'metrics-token-for-tests' } });
  // The last administrator could not delete their account.
  await insertAdmin(server);
});
afterAll(() => server.stop());

async function sendRowRequest(
  { route, input = {} }: RouteRow,
  scenario: Scenario,
  role: Role,
  apiToken?,
) {
  const caller = apiToken?.user ?? scenario.users[role === 'anonymous' ? 'primary' : role];
  const parts = typeof input === 'function' ? await input(scenario, caller) : input;
  const params = { nodeId: scenario.nodeId, ...parts.params };
  const { path, init } = buildApiRequest(route as Endpoint, { ...parts, params });
  const token = apiToken?.token ?? (await caller.signAccessToken());
  if (role !== 'anonymous') init.headers.authorization = `Bearer ${token}`;
  const response = await server.sendRequest(path, init);
  return { status: response.status, text: await response.text() };
}

function expectNoLeak(text: string, { nodeId }: Scenario, role: Role, isAdminRoute = false) {
  if (role === 'admin' && !isAdminRoute) expect(text, role).not.toContain(nodeId);
  if (role !== 'primary') expect(text, role).not.toContain('local-secret');
  if (['anonymous', 'unrelated', 'expired'].includes(role))
    expect(text, role).not.toContain(nodeId);
}

function expectNoTokenLeak(text: string, scenario: Scenario, { name, role, user }) {
  expectNoLeak(text, scenario, role);
  expect(text, name).not.toContain('local-secret');
  for (const { email } of Object.values(scenario.users)) {
    if (email !== user.email) expect(text, name).not.toContain(email);
  }
}

describe('routes', () => {
  it('each have a row', () => {
    expect(new Set(ROUTE_TABLE.map(({ route }) => `${route.method} ${route.path}`))).toEqual(
      new Set(server.routes.map(({ method, url }) => `${method} ${url}`)),
    );
  });

  for (const row of ROUTE_TABLE) {
    const { route, variant, roles, tokenScope, tokenRoles = [], refusalStatus = 403 } = row;
    const subject = [route.method, route.path, variant].filter(Boolean).join(' ');

    it(`${subject} is open to [${roles.join(', ')}], tokenScope=${tokenScope}`, async () => {
      const scenario = await createScenario(server);
      // An echo would store a scene or schedule, which the next role could then not add.
      scenario.node.isEchoEnabled = false;

      for (const apiToken of await createScenarioTokens(server, scenario)) {
        const { name, role, scope } = apiToken;
        const { status, text } = await sendRowRequest(row, scenario, role, apiToken);

        const hasScope = tokenScope === 'read' || tokenScope === scope;
        const isAllowed = roles.includes('anonymous') || (hasScope && tokenRoles.includes(role));
        const expectedStatus = isAllowed ? route.successStatus : refusalStatus;
        expect(status, `${name}, response=${text.slice(0, 300)}`).toBe(expectedStatus);
        if (status < 400) expectNoTokenLeak(text, scenario, apiToken);
      }
      for (const role of ALL_ROLES) {
        const { status, text } = await sendRowRequest(row, scenario, role);

        const expectedRefusalStatus = role === 'anonymous' ? 401 : refusalStatus;
        const expectedStatus = roles.includes(role) ? route.successStatus : expectedRefusalStatus;
        expect(status, `role=${role}, response=${text.slice(0, 300)}`).toBe(expectedStatus);
        // A refusal repeats the ids of the request.
        if (status < 400) expectNoLeak(text, scenario, role, 'isAdminOnly' in route);
      }
    });
  }
});

describe('events', () => {
  it('each have a row', () => {
    expect(new Set(EVENT_TABLE.map(([type]) => type))).toEqual(
      new Set(serverEventSchema.options.map((option) => option.shape.type.value)),
    );
  });

  for (const row of EVENT_TABLE) {
    const [type, cause, recipientRoles, causeEvent] = row;
    const isTokenRecipient = ({ role }) =>
      TOKEN_EVENT_TABLE.includes(row) && recipientRoles.includes(role);

    it(`${type} for ${cause} reaches [${recipientRoles.join(', ')}]`, async () => {
      const scenario = await createScenario(server);
      const anonymousClient = await openEventSocket(server);
      onTestFinished(anonymousClient.close);
      const clients = await Promise.all(
        USER_ROLES.map(async (role) => ({ role, ...(await scenario.users[role].connectEvents()) })),
      );
      const tokenClients = await Promise.all(
        (await createScenarioTokens(server, scenario)).map(async (apiToken) => ({
          ...apiToken,
          ...(await apiToken.connectEvents()),
        })),
      );

      await causeEvent?.(
        scenario,
        [...clients, ...tokenClients].filter(({ role }) => recipientRoles.includes(role)),
      );

      for (const client of clients) {
        if (recipientRoles.includes(client.role) && causeEvent) await client.waitForEvent(type);
      }
      await Promise.all(clients.map((client) => client.exchangePing()));
      const recipients = clients.filter((client) => client.listEvents(type).length > 0);
      expect(recipients.map(({ role }) => role)).toEqual(recipientRoles);
      expect(anonymousClient.events).toEqual([]);
      for (const { role, events } of clients) expectNoLeak(JSON.stringify(events), scenario, role);

      for (const client of tokenClients) {
        if (isTokenRecipient(client) && causeEvent) await client.waitForEvent(type);
        await client.exchangePing();
        expect(client.listEvents(type).length > 0, client.name).toBe(isTokenRecipient(client));
        expectNoTokenLeak(JSON.stringify(client.events), scenario, client);
      }
    });
  }
});
