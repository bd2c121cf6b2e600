export { NameRow } from './name-row';
export { NodeDetailScreen } from './node-detail-screen';
export { SchedulesRow } from './node-links';
export { RoomRow } from './room-row';
