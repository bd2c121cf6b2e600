import { deferComponent } from '../../../../deferred';

export default deferComponent(({ apiTokens }) => apiTokens.NewTokenScreen);
