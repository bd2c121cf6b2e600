import { deferComponent } from '../../deferred';

export default deferComponent(({ notifications }) => notifications.NotificationsScreen);
