import { deferComponent } from '../../../../deferred';

export default deferComponent(({ nodes }) => nodes.NodeDetailScreen);
