export { usePendingInvitation } from './invitations/use-pending-invitation';
export { InvitationCard } from './requests/invitation-card';
export { formatNameList } from './share-format';
