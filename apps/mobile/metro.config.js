const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build serves the QR decoder itself; by default it is fetched from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
