import { randomBytes, randomUUID } from 'node:crypto';
import { createApiClient, type ApiError, type NewShareRequest } from '@sdc/contracts';
import { onTestFinished } from 'vitest';
import { AccessTokenCodec } from '../../src/modules/accounts/sessions/access-tokens';
import { hashPassword } from '../../src/modules/accounts/users/password-hashing';
import { connectEventClient } from './event-client';
import { TEST_PASSWORD, type TestServer } from './test-server';

export type FixtureUser = Awaited<ReturnType<typeof insertSession>>;
type RequestOptions = Omit<NewShareRequest, 'nodeIds' | 'toEmail'>;

const passwordHash = hashPassword(TEST_PASSWORD, 'fixtures');

/** The session never expires and each request gets a new access token, so the clock may jump. */
export async function insertSession(
  server: TestServer,
  { id, email }: { id: string; email: string },
) {
  const createdAt = server.clock.getDate();
  const lastUsedAt = new Date('2200-01-01');
  const session = await server.database
    .insertInto('sessions')
    .values({ userId: id, refreshTokenHash: randomBytes(32), createdAt, lastUsedAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  const codec = new AccessTokenCodec(server.config.appSecret, server.clock);
  const signAccessToken = () => codec.signToken({ userId: id, sessionId: session.id });
  return {
    id,
    email,
    sessionId: session.id,
    signAccessToken,
    api: createApiClient(async ({ path, init }) => {
      const headers = { ...init.headers, authorization: `Bearer ${await signAccessToken()}` };
      return server.sendRequest(path, { ...init, headers });
    }),
    async connectEvents() {
      const client = await connectEventClient(server, { accessToken: await signAccessToken() });
      onTestFinished(client.close);
      return client;
    },
  };
}

/** Creates signed-in users without the password hashing and the rate limits of a sign-up. */
export async function insertUsers(server: TestServer, userCount: number) {
  const columns = {
    passwordHash: await passwordHash,
    createdAt: server.clock.getDate(),
  };
  const emails = Array.from({ length: userCount }, () => `${randomUUID()}@example.com`);
  const users = await server.database
    .insertInto('users')
    .values(emails.map((email) => ({ ...columns, email })))
    .returning(['id', 'email'])
    .execute();
  return Promise.all(users.map((user) => insertSession(server, user)));
}

/** Creates offline nodes named "Node 1", "Node 2" and so on. Returns their ids. */
export async function insertNodes(server: TestServer, owner: FixtureUser, nodeCount: number) {
  const nodeIds: string[] = Array.from({ length: nodeCount }, () => randomUUID());
  await server.pool.query(
    `with nodes as (select * from unnest($1::text[]) with ordinality as nodes (id, number)),
    identities as (insert into node_identities (id, claimed_at) select id, $3 from nodes),
    owned as (
      insert into ownerships (node_id, primary_user_id, name, created_at)
      select id, $2, 'Node ' || number, $3 from nodes returning id, node_id
    )
    insert into node_states (node_id, ownership_id, online_changed_at)
    select node_id, id, $3 from owned`,
    [nodeIds, owner.id, server.clock.getDate()],
  );
  return nodeIds;
}

export function requestShare(
  sender: FixtureUser,
  recipient: { email: string },
  nodeIds: string[],
  options: RequestOptions = {},
) {
  return sender.api.createShareRequest({ body: { nodeIds, toEmail: recipient.email, ...options } });
}

/** Sends a request and accepts it. */
export async function shareNodes(
  sender: FixtureUser,
  recipient: FixtureUser,
  nodeIds: string[],
  options?: RequestOptions,
) {
  const { id } = await requestShare(sender, recipient, nodeIds, options);
  return recipient.api.acceptShareRequest({ params: { id } });
}

export function formatFutureTime(server: TestServer, delayMs: number) {
  return new Date(server.clock.getTimeMs() + delayMs).toISOString();
}

export async function listNodeIds(user: FixtureUser) {
  return (await user.api.listNodes()).nodes.map(({ id }) => id);
}

/** Returns the details of the user's activity, oldest first. */
export async function listActivityDetails(user: FixtureUser) {
  const { entries } = await user.api.listActivity({ query: {} });
  return entries.map(({ detail }) => detail).toReversed();
}

/** Resolves to "ok", or to the error code of the refusal. */
export function getOutcome(response: Promise<unknown>) {
  return response.then(
    () => 'ok',
    (error: ApiError) => error.code,
  );
}
