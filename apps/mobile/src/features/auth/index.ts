export {
  CONFIRMATION_FIELD,
  EMAIL_FIELD,
  NEW_PASSWORD_FIELD,
  PASSWORD_FIELD,
  requirePasswordConfirmation,
} from './account-fields';
export { getAuthErrorMessage } from './auth-error-message';
export { AuthLayout } from './auth-layout';
export { AuthStep } from './auth-step';
export { connectToServer } from './connect-to-server';
export { ForgotPasswordScreen } from './forgot-password-screen';
export { SignInScreen } from './sign-in-screen';
export { SignUpScreen } from './sign-up-screen';
