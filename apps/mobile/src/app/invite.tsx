export { InvitationScreen as default } from '../features/sharing';
