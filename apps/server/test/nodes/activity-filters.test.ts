import { ACTIVITY_KINDS, matchesActivityFilter } from '@sdc/contracts';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { waitUntil } from '../support/test-node';
import { useNodeFixture } from './node-fixture';

const fixture = useNodeFixture();

async function listAllEntries(user, nodeId, filter) {
  const entries = [];
  let cursor;
  do {
    const query = { ...filter, cursor, limit: 3 };
    const page = await (nodeId
      ? user.api.listNodeActivity({ params: { nodeId }, query })
      : user.api.listActivity({ query }));
    entries.push(...page.entries);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return entries;
}

it('returns exactly the matching part of what each user sees without a filter', async () => {
  const { owner, guest } = fixture;
  const { node, nodeId, ownerApi, guestApi } = await fixture.addNode();
  await fixture.shareNode(nodeId);
  await ownerApi.writeValue('Power', true);
  await guestApi.writeValue('Brightness', 70);
  await ownerApi.writeValue('TZ', 'Europe/Oslo', 'Time');
  await node.reportValues({ Light: { Mode: 'cool' } });
  await waitUntil(async () =>
    expect(await listAllEntries(owner, nodeId, { kind: 'change' })).toHaveLength(4),
  );
  expect(await listAllEntries(owner, nodeId, { kind: 'change', deviceName: 'Light' })).toHaveLength(
    3,
  );
  expect(await listAllEntries(guest, undefined, { actorUserId: owner.id })).toEqual([]);

  const filterArbitrary = fc.record({
    kind: fc.constantFrom(undefined, ...ACTIVITY_KINDS),
    actorUserId: fc.constantFrom(undefined, owner.id, guest.id),
  });
  const targetArbitrary = fc.constantFrom([], [nodeId], [nodeId, 'Light'], [nodeId, 'Missing']);
  await fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      targetArbitrary,
      filterArbitrary,
      async (isOwner, [id, deviceName], fields) => {
        const user = isOwner ? owner : guest;
        const filter = { ...fields, deviceName };
        const visibleEntries = await listAllEntries(user, id, {});
        expect(await listAllEntries(user, id, filter)).toEqual(
          visibleEntries.filter((entry) => matchesActivityFilter(entry, filter)),
        );
      },
    ),
    { numRuns: 50 },
  );
});

it('finds a stored entry whose value PostgreSQL cannot convert to text', async () => {
  const { nodeId } = await fixture.addNode();
  const detail = {
    type: 'param.changed',
    deviceName: 'Light',
    param: 'Mode',
    value: '\0\ud800\\u0000',
  };
  await sql`
    insert into activity_entries (ownership_id, primary_user_id, created_at, detail)
    select id, primary_user_id, now(), ${JSON.stringify(detail)} from ownerships where node_id = ${nodeId}
  `.execute(fixture.server.database);
  expect(
    await listAllEntries(fixture.owner, nodeId, { kind: 'change', deviceName: 'Light' }),
  ).toMatchObject([{ detail }]);
});
