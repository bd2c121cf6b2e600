import { deferComponent } from '../../../deferred';

export default deferComponent(({ sharing }) => sharing.PeopleScreen);
