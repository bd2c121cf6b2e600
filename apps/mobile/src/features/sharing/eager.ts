export { InvitationCard } from './requests/invitation-card';
export { formatNameList } from './share-format';
