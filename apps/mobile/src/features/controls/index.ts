export { ExactValueDialog } from './exact-value-dialog';
export { formatControlValue, LastKnownAge } from './last-known';
export { OnOffButtons } from './on-off-buttons';
export { ConnectedParamControl, ParamControl } from './param-control';
export { formatParamValue, type FormatContext } from './param-format';
export {
  findPrimaryParam,
  findVisibleRoleParam,
  hasState,
  isSwitchParam,
  listReadOnlyParams,
  listWritableParams,
} from './param-selection';
export { PowerButton } from './power-button';
export { canWriteUnlock, UnlockDialog } from './unlock-confirmation';
export { useParamControl, type ParamBinding } from './use-param-control';
export { useValueFormat, type ValueFormat } from './use-value-format';
export { ValueGrid } from './value-grid';
export { describeKindChange, getStateIcon, getValueWording } from './value-wording';
