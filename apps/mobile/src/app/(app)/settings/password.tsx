import { deferComponent } from '../../../deferred';

export default deferComponent(({ settings }) => settings.ChangePasswordScreen);
