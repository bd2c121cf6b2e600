import { traceFirstLoad } from '../support/first-load-graph';

const DEFERRED_PATTERNS = [
  /^src\/features\/(?!(auth|device-links|loading-states|preferences|shell)\/)[^/]+\/index\.ts$/,
  /^src\/features\/(batch|history|provisioning)\//,
  /^src\/features\/(?!(auth|shell)\/|devices\/devices-).*-screens?\.tsx$/,
  /^react-native-(gesture-handler|keyboard-controller|reanimated)/,
  /^(@bufbuild|@noble|@vvo|barcode-detector|d3-|json5|papaparse|posthog|xstate)/,
];

it("keeps other screens and their libraries out of a browser's first load", async () => {
  const chainsByPath = await traceFirstLoad();
  const isDeferred = (path) => DEFERRED_PATTERNS.some((pattern) => pattern.test(path));

  expect(chainsByPath.has('src/features/devices/tiles/device-tile.tsx')).toBe(true);
  expect(chainsByPath.get([...chainsByPath.keys()].find(isDeferred))).toBeUndefined();
});
