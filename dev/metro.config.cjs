const createMetroConfig = require('@sdc/mobile/create-metro-config');

const config = createMetroConfig(__dirname);

// The launcher saves the boards' flash there, and each save would otherwise start a Fast Refresh.
config.resolver.blockList.push(/(^|[\\/])\.cache[\\/]boards-/);

module.exports = config;
