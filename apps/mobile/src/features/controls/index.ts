export { formatControlValue, LastKnownAge } from './last-known';
export { OnOffButtons } from './on-off-buttons';
export { ConnectedParamControl, ParamControl } from './param-control';
export { formatNumber, formatParamValue, getParamUnit } from './param-format';
export {
  findPrimaryParam,
  isSwitchParam,
  listReadOnlyParams,
  listWritableParams,
} from './param-selection';
export { PowerButton } from './power-button';
export { useParamControl, type ParamBinding } from './use-param-control';
export { ValueGrid } from './value-grid';
