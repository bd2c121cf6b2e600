import { deferComponent } from '../../../../../deferred';

export default deferComponent(({ schedules }) => schedules.SchedulesScreen);
