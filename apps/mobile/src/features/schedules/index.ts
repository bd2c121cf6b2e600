export { ScheduleEditorScreen } from './schedule-editor-screen';
export { SchedulesScreen } from './schedules-screen';
