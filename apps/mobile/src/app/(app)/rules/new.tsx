import { deferComponent } from '../../../deferred';

export default deferComponent(({ rules }) => rules.NewRuleScreen);
