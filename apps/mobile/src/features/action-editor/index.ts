export { ActionEditor } from './action-editor';
export { useActionSummary } from './action-summary';
export { describeFailure, getOutcomeFailure } from './automation-failure';
export {
  canWriteAutomations,
  findAutomationList,
  findEntry,
  type AutomationEntry,
  type AutomationList,
  type EntryKey,
} from './automation-list';
export { generateEntryId, planRemoval, planSave, writeOperations } from './automation-writer';
export {
  buildNodeAction,
  captureDeviceState,
  capturePrimarySetting,
  findPowerOffSetting,
  hasSettings,
  listDeviceActions,
  type DeviceAction,
} from './device-actions';
export { areValuesEqual } from './entry-comparison';
export { EditorScreen } from './editor-screen';
export { actionsFieldSchema, nameFieldSchema } from './form-fields';
export { NodeResultList } from './node-result-list';
export { useFirstLiveValue } from './use-first-live-value';
export { useNodeWrites } from './use-node-writes';
