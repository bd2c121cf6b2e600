export { ActivityScreen, NodeActivityScreen } from './activity-screens';
export { RecentActivityCard } from './recent-activity-card';
