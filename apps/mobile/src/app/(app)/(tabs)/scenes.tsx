import { deferComponent } from '../../../deferred';

export default deferComponent(({ automations }) => automations.ScenesRedirect);
