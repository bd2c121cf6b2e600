export { AddDeviceButton } from './add-device-button';
export { NodeDisc } from './node-disc';
export { escapeDeviceName, getDeviceHref, getNodeHref, unescapeDeviceName } from './node-hrefs';
