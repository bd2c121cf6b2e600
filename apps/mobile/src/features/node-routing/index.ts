export { escapeDeviceName, getDeviceHref, getNodeHref, unescapeDeviceName } from './node-hrefs';
export { NodeGuard, NodePlaceholder, NodePlaceholderScreen } from './node-guard';
