export { MemberScreen as default } from '../../../features/sharing';
