import { deferComponent } from '../../../deferred';

export default deferComponent(({ settings }) => settings.SettingsScreen);
