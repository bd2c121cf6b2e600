export { SharingRequestsScreen as default } from '../../features/sharing';
