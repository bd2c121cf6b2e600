export { NewInvitationScreen as default } from '../../../features/sharing';
