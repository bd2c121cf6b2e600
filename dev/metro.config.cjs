const createMetroConfig = require('@sdc/mobile/create-metro-config');

module.exports = createMetroConfig(__dirname);
