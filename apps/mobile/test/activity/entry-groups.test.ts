import { buildActivityEntry } from '@sdc/dev/fakes/feed-builders';
import { buildLightNode } from '@sdc/dev/fakes/node-builders';
import { GUEST, OWNER } from '@sdc/dev/fakes/sample-users';
import { groupEntriesByCause } from '../../src/features/activity/entry-groups';
import { describeGroup } from '../../src/features/activity/group-sentence';
import { fc } from '../support/fast-check';

const NODE_IDS = Array.from({ length: 17 }, (_item, index) => `node${index}`);
const NODES_BY_ID = new Map(NODE_IDS.map((id) => [id, buildLightNode({ id })]));
const SELF = { userId: OWNER.id, email: OWNER.email };
const OTHER_USER = { userId: GUEST.id, email: GUEST.email };
const ONLINE = { type: 'node.online' };
const POWER_OFF = { type: 'param.changed', deviceName: 'Light', param: 'Power', value: false };

function buildEntry(ageSeconds, nodeId, detail, actor = null) {
  const createdAt = new Date(Date.UTC(2026, 4) - ageSeconds * 1000).toISOString();
  return buildActivityEntry({ nodeId, createdAt, detail, actor });
}

function describeGroups(entries, isPartial = false) {
  const context = { nodesById: NODES_BY_ID, viewerId: OWNER.id, isPartial };
  return groupEntriesByCause(entries).map((group) =>
    group.length === 1 ? 'single' : describeGroup(group, context),
  );
}

it('groups nodes that reconnect together, also between each other', () => {
  const entries = NODE_IDS.flatMap((nodeId, index) => [
    buildEntry(index * 2, nodeId, ONLINE),
    buildEntry(index * 2 + 1, nodeId, { type: 'node.offline' }),
  ]);
  expect(describeGroups(entries)).toEqual(['17 nodes came online', '17 nodes went offline']);
  expect(describeGroups(entries, true)[0]).toBe('17 or more nodes came online');
});

it("groups one action, but not another user's or a later one", () => {
  const entries = [
    buildEntry(0, 'node5', POWER_OFF, SELF),
    buildEntry(60, 'node4', POWER_OFF, OTHER_USER),
    ...NODE_IDS.slice(0, 3).map((nodeId) => buildEntry(60, nodeId, POWER_OFF, SELF)),
  ];
  expect(describeGroups(entries)).toEqual(['single', 'single', 'You turned 3 devices off']);
});

it('shows each run of a scene once', () => {
  const source = { type: 'scene', id: 's1', name: 'Night' };
  const entries = [0, 2].flatMap((ageSeconds) => [
    buildEntry(ageSeconds, 'node0', { ...POWER_OFF, source }, SELF),
    buildEntry(ageSeconds, 'node1', { ...POWER_OFF, value: true, source }, SELF),
  ]);
  expect(describeGroups(entries)).toEqual(Array(2).fill('You ran the scene “Night”'));
});

it('keeps every entry once, in a group of one actor and one change', () => {
  const entryArbitrary = fc.tuple(
    fc.nat(8),
    fc.constantFrom(...NODE_IDS),
    fc.constantFrom(ONLINE, POWER_OFF, { ...POWER_OFF, value: true }),
    fc.constantFrom(null, SELF),
  );
  fc.assert(
    fc.property(fc.array(entryArbitrary, { maxLength: 60, size: 'max' }), (rows) => {
      const entries = rows
        .sort(([first], [second]) => first - second)
        .map((row) => buildEntry(...row));
      const groups = groupEntriesByCause(entries);
      expect(
        groups
          .flat()
          .map(({ id }) => id)
          .sort(),
      ).toEqual(entries.map(({ id }) => id).sort());
      for (const group of groups) {
        const countDistinct = (field) => new Set(group.map((entry) => entry[field])).size;
        expect(['actor', 'detail', 'nodeId'].map(countDistinct)).toEqual([1, 1, group.length]);
      }
    }),
  );
});
