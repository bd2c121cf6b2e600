export { AllSchedules, SchedulesHeaderAction } from './all-schedules';
export { ScheduleEditorScreen } from './schedule-editor-screen';
export { canHaveSchedules } from './schedule-rules';
export { SchedulesScreen } from './schedules-screen';
export { createTimeOfDay, formatWeekday } from './timing-text';
export { WeekdayPicker } from './weekday-picker';
