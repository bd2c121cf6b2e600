import manifest from '../../package.json' with { type: 'json' };

export const PRODUCT_NAME = 'Smart Device Control';
export const SERVER_VERSION = manifest.version;
