export { AutomationsScreen, ScenesRedirect } from './automations-screen';
