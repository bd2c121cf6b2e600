const { getDefaultConfig } = require('expo/metro-config');

/** Shared with the dev entry, so that the browser tests run on the same kind of bundle. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);

  // The web build serves the QR decoder itself; by default it is fetched from a CDN.
  config.resolver.assetExts.push('wasm');

  // A browser then evaluates a module at its first use instead of before the first screen.
  config.transformer.getTransformOptions = async (_entryPoints, { platform }) => ({
    transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
  });

  return config;
};
