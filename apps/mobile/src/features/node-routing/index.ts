export { getDeviceHref, getNodeHref } from './node-hrefs';
export { NodeGuard, NodePlaceholder, NodePlaceholderScreen } from './node-guard';
