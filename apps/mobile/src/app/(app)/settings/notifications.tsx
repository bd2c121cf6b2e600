import { deferComponent } from '../../../deferred';

export default deferComponent(({ channels }) => channels.ChannelsScreen);
