export { ActivityScreen, NodeActivityScreen } from './activity-screens';
