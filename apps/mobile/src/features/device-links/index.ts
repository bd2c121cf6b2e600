export { AddDeviceButton } from './add-device-button';
export { AUTOMATION_VIEWS, getAutomationsHref, getRuleHref } from './automation-hrefs';
export { NodeDisc } from './node-disc';
export { escapeDeviceName, getDeviceHref, getNodeHref, unescapeDeviceName } from './node-hrefs';
