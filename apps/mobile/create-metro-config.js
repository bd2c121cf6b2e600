const { getDefaultConfig } = require('expo/metro-config');

// Selects React Native's fetch. On Android, expo/fetch resolves `text()` with a truncated body
// when the connection breaks.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Shared with the dev entry, so that the browser tests run on the same kind of bundle. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);

  // The web build serves the QR decoder, which otherwise comes from a CDN, and a font subset.
  config.resolver.assetExts.push('wasm', 'woff2');

  // Expo reads other files on demand. Watching node_modules would take most of Metro's start time.
  config.watchFolders = config.watchFolders.filter((path) => !path.endsWith('node_modules'));

  // A browser then evaluates a module at its first use instead of before the first screen.
  config.transformer.getTransformOptions = async (_entryPoints, { platform }) => ({
    transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
  });

  return config;
};
