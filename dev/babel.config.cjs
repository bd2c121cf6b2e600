module.exports = require('@sdc/mobile/babel.config');
