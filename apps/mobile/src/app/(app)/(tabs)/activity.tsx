import { deferComponent } from '../../../deferred';

export default deferComponent(({ activity }) => activity.ActivityScreen);
