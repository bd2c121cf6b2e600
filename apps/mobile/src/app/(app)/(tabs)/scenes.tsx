export { ScenesRedirect as default } from '../../../features/automations';
