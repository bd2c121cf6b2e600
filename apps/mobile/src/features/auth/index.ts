export { AuthLayout } from './auth-layout';
export { ForgotPasswordScreen } from './forgot-password-screen';
export { NEW_PASSWORD_FIELD_PROPS, requirePasswordConfirmation } from './password-fields';
export { SignInScreen } from './sign-in-screen';
export { SignUpScreen } from './sign-up-screen';
