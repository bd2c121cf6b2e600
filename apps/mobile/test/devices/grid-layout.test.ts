import { searchSections } from '../../src/features/devices/list/device-filter';
import { buildGridRows, listRowTiles } from '../../src/features/devices/list/grid-layout';
import { buildRoomSections } from '../../src/services';
import { fc } from '../support/fast-check';

const deviceCountsArbitrary = fc.array(fc.constantFrom(0, 1, 1, 1, 2, 2, 3, 9), { maxLength: 30 });
const columnCountArbitrary = fc.integer({ min: 1, max: 8 });

function buildEntry(id, deviceNames, fields = {}) {
  const devices = deviceNames.map((name) => ({
    name,
    displayName: name,
    room: fields.room ?? null,
  }));
  return { id, name: id, room: null, role: 'primary', createdAt: '', devices, ...fields };
}

function buildRows(deviceCounts, columnCount) {
  const directory = deviceCounts.map((length, nodeIndex) =>
    buildEntry(
      String(nodeIndex),
      Array.from({ length }, (_, index) => String(index)),
    ),
  );
  return buildGridRows(
    { key: '', blocks: directory.map((node) => ({ node, devices: node.devices })) },
    columnCount,
  );
}

function assertForAllLayouts(checkLayout) {
  fc.assert(
    fc.property(deviceCountsArbitrary, columnCountArbitrary, (deviceCounts, columnCount) => {
      checkLayout(buildRows(deviceCounts, columnCount), deviceCounts, columnCount);
    }),
  );
}

function getTilePositions(rows) {
  return Object.fromEntries(
    rows.flatMap((row, rowIndex) =>
      listRowTiles(row).map(({ key }, columnIndex) => [key, [rowIndex, columnIndex]]),
    ),
  );
}

describe('buildGridRows', () => {
  it('gives each device, and each node without devices, exactly one tile', () => {
    assertForAllLayouts((rows, deviceCounts) => {
      const tileKeys = rows.flatMap(listRowTiles).map(({ key }) => key);
      const expectedCount = deviceCounts.reduce((sum, count) => sum + Math.max(1, count), 0);
      expect(tileKeys).toHaveLength(expectedCount);
      expect(new Set(tileKeys).size).toBe(expectedCount);
      expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
    });
  });

  it('overfills no row', () => {
    assertForAllLayouts((rows, _deviceCounts, columnCount) => {
      for (const row of rows) {
        const span =
          row.tiles?.length ?? row.segments.reduce((sum, { columnSpan }) => sum + columnSpan, 0);
        expect(span).toBeLessThanOrEqual(columnCount);
      }
    });
  });

  it('continues a group in the next row, which holds nothing else', () => {
    assertForAllLayouts((rows) => {
      rows.forEach(({ segments = [] }, rowIndex) => {
        for (const { node, columnSpan } of segments.filter(({ isLast }) => !isLast)) {
          expect(segments).toHaveLength(1);
          expect(rows[rowIndex + 1].segments).toMatchObject([{ node, columnSpan, isFirst: false }]);
        }
      });
    });
  });

  it('moves no tile when a node is appended', () => {
    assertForAllLayouts((rows, deviceCounts, columnCount) => {
      const previousRows = buildRows(deviceCounts.slice(0, -1), columnCount);
      expect(getTilePositions(rows)).toMatchObject(getTilePositions(previousRows));
    });
  });

  it('orders the tiles alike for every column count', () => {
    assertForAllLayouts((rows, deviceCounts) => {
      expect(rows.flatMap(listRowTiles)).toEqual(buildRows(deviceCounts, 1).flatMap(listRowTiles));
    });
  });

  it('puts two small groups side by side', () => {
    const rows = buildRows([1, 1, 2, 2], 4);
    expect(rows.map((row) => listRowTiles(row).map(({ nodeId }) => nodeId))).toEqual([
      ['0', '1'],
      ['2', '2', '3', '3'],
    ]);
  });
});

describe('searchSections', () => {
  const directory = [
    buildEntry('Socket', ['Kettle', 'Café machine'], { room: 'Kitchen' }),
    buildEntry('Bulb', ['Floor lamp'], { room: 'Living room' }),
    buildEntry('New board', []),
  ];

  it.each([
    ['  CAFE ', ['Café machine']],
    ['lamp living', ['Floor lamp']],
    ['socket', ['Kettle', 'Café machine']],
    ['board', ['New board']],
    ['', ['Floor lamp', 'Kettle', 'Café machine', 'New board']],
    ['.*', []],
  ])('matches the query %j with %j', (query, expectedNames) => {
    const sections = buildRoomSections(directory, ['Kitchen', 'Living room'], {
      deviceOrder: [],
      hiddenDevices: [],
      roomOrder: ['Living room'],
    });
    const blocks = searchSections(sections, query).flatMap((section) => section.blocks);
    const names = blocks.flatMap(({ node, devices }) =>
      devices.length === 0 ? node.name : devices.map(({ name }) => name),
    );
    expect(names).toEqual(expectedNames);
  });
});
