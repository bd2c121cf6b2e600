export { BellButton } from './bell-button';
export { NotificationsLink } from './notifications-link';
export { NotificationsScreen } from './notifications-screen';
export { useMarkRequestsRead } from './read-state';
