const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// As in apps/mobile/metro.config.js: the web build serves the QR decoder itself.
config.resolver.assetExts.push('wasm');

module.exports = config;
