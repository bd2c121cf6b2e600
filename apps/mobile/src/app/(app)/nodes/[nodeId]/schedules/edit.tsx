export { ScheduleEditorScreen as default } from '../../../../../features/schedules';
