export { AutomationsScreen as default } from '../../../features/automations';
