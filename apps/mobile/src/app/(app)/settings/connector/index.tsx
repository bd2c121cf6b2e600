import { deferComponent } from '../../../../deferred';

export default deferComponent(({ connector }) => connector.ConnectorScreen);
