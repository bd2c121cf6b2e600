export { ChannelsRow, ChannelsScreen } from './channels-screen';
