import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { expect, it } from 'vitest';

const SOURCE_DIRECTORY = join(import.meta.dirname, '../../src');
const MODULE_DIRECTORY = join(SOURCE_DIRECTORY, 'modules');
const TABLE_WRITE_PATTERN =
  /(?:insertInto|updateTable|deleteFrom)\('(\w+)'|(?:insert into|delete from) (\w+)|update (\w+) set/g;

it('writes each table from one module', () => {
  const moduleNamesByTable = new Map();
  for (const path of readdirSync(MODULE_DIRECTORY, { recursive: true })) {
    if (!path.endsWith('.ts')) continue;
    const source = readFileSync(join(MODULE_DIRECTORY, path), 'utf8');
    for (const [, ...names] of source.matchAll(TABLE_WRITE_PATTERN)) {
      const table = names.join('').replaceAll('_', '').toLowerCase();
      const moduleNames = moduleNamesByTable.get(table) ?? new Set();
      moduleNamesByTable.set(table, moduleNames.add(path.split(sep)[0]));
    }
  }
  expect(moduleNamesByTable.get('nodestates')).toEqual(new Set(['nodes']));
  expect([...moduleNamesByTable].filter(([, moduleNames]) => moduleNames.size > 1)).toEqual([]);
});

it('constructs every module directory where the linter reads the order', () => {
  const wiring = readFileSync(join(SOURCE_DIRECTORY, 'create-modules.ts'), 'utf8').toLowerCase();
  for (const name of readdirSync(MODULE_DIRECTORY))
    expect(wiring).toContain(`create${name}module(`);
});

it('schedules no bulk step in an exported service, since a step that calls the service would deadlock', () => {
  const schedulingPaths = readdirSync(MODULE_DIRECTORY, { recursive: true }).filter(
    (path) =>
      /(?<!index|routes)\.ts$/.test(path) &&
      /bulkScheduler/i.test(readFileSync(join(MODULE_DIRECTORY, path), 'utf8')),
  );
  // The rules module exports nothing, and its only step in a route does not build a context.
  expect(schedulingPaths).toEqual(['rules/engine/context-builder.ts']);
});
