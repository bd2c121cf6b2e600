export { ScheduleEditorScreen } from './schedule-editor-screen';
export { canHaveSchedules } from './schedule-rules';
export { SchedulesScreen } from './schedules-screen';
