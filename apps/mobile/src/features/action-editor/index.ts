export { ActionEditor } from './action-editor';
export { useActionSummary } from './action-summary';
export { CreateButton } from './create-button';
export {
  buildNodeAction,
  captureDeviceState,
  capturePrimarySetting,
  captureSetting,
  findPowerOffSetting,
  getDeviceKey,
  groupAssignments,
  hasSettings,
  listAssignments,
  listDeviceActions,
} from './device-actions';
export { EditConflictNotice } from './edit-conflict-notice';
export { EditorScreen } from './editor-screen';
export { actionsFieldSchema } from './form-fields';
export { useFirstLiveValue } from './use-first-live-value';
export { describeFailure, getOutcomeFailure } from './write-failure';
