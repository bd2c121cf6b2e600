export { AddDeviceButton } from './add-device-button';
export { escapeDeviceName, getDeviceHref, getNodeHref, unescapeDeviceName } from './node-hrefs';
