export { FleetNodeScreen as default } from '../../../../features/admin';
