import { join } from 'node:path';
import { ESLint } from 'eslint';
import { expect, it } from 'vitest';

const eslint = new ESLint({ cwd: join(import.meta.dirname, '../../../..') });

it.each([
  ['modules/nodes/access', '../../accounts', 0],
  ['modules/nodes/access', '../../accounts/credentials', 3],
  ['modules/nodes/access', '../../scenes', 3],
  ['modules/scenes', '../../realtime/scene-feed', 3],
  ['platform', '../modules/nodes', 3],
  ['bridge', '../modules/nodes/node-events', 3],
])('checks each form of import in %s of %s', async (directory, specifier, expectedErrorCount) => {
  const source = `
    export type { Name } from '${specifier}';
    export type Alias = import('${specifier}').Name;
    export const importModule = () => import('${specifier}');`;
  const filePath = `apps/server/src/${directory}/example.ts`;
  const [{ errorCount }] = await eslint.lintText(source, { filePath });
  expect(errorCount).toBe(expectedErrorCount);
});
