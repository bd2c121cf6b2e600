import type { Infrastructure } from '../infrastructure/infrastructure';
import type { Notifier } from '../modules/notifications/notifier';
import { createAccountLayer } from './account-layer';
import { createIdentityLayer } from './identity-layer';
import { createNodeLayer } from './node-layer';
import { createSharingLayer } from './sharing-layer';

export type Layers = ReturnType<typeof createLayers>;

/** The properties of the result are in dependency order, lowest layer first. */
export function createLayers(infrastructure: Infrastructure, notifier?: Notifier) {
  const accountLayer = createAccountLayer(infrastructure);
  const identityLayer = createIdentityLayer(infrastructure);
  const nodeLayer = createNodeLayer(infrastructure, { accountLayer, identityLayer });
  const sharingLayer = createSharingLayer(infrastructure, { accountLayer, nodeLayer, notifier });
  return { accountLayer, identityLayer, nodeLayer, sharingLayer };
}
