export { ChangePasswordScreen } from './change-password-screen';
export { DeleteAccountScreen } from './delete-account-screen';
export { SessionsScreen } from './sessions-screen';
export { SettingsScreen } from './settings-screen';
