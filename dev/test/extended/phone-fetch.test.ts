import { createRequire } from 'node:module';
import { expect, it } from 'vitest';

const requireFromApp = createRequire(new URL('../../../apps/mobile/', import.meta.url));

it("compiles Expo's runtime so that it keeps React Native's fetch", () => {
  requireFromApp('./create-metro-config');
  const { code } = requireFromApp('@babel/core').transformFileSync(
    requireFromApp.resolve('expo/src/winter/runtime.native.ts'),
    {
      configFile: false,
      presets: [requireFromApp.resolve('babel-preset-expo')],
      caller: { name: 'metro', bundler: 'metro', platform: 'android', isNodeModule: true },
    },
  );
  expect(code).toMatch(/useRnFetch ?= ?true/);
});
