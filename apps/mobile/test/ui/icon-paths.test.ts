import * as publishedPaths from '@mdi/js';
import { ICON_PATHS } from '../../src/ui/primitives/icon-paths';

function getExportName(iconName) {
  return `mdi-${iconName}`.replace(/-(.)/g, (_match, character) => character.toUpperCase());
}

it('has the published Material Design path for each icon name', () => {
  const expectedPaths = Object.fromEntries(
    Object.keys(ICON_PATHS).map((name) => [name, publishedPaths[getExportName(name)]]),
  );
  expect(ICON_PATHS).toEqual(expectedPaths);
});
