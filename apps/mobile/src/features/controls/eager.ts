export { formatControlValue, LastKnownAge } from './last-known';
export { OnOffButtons } from './on-off-buttons';
export { formatParamValue } from './param-format';
export {
  findPrimaryParam,
  findVisibleRoleParam,
  isSwitchParam,
  listWritableParams,
} from './param-selection';
export { canWriteUnlock } from './unlock-confirmation';
export { useParamControl, type ParamBinding } from './use-param-control';
export { useValueFormat } from './use-value-format';
export { getStateIcon, getValueWording } from './value-wording';
