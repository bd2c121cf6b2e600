import type { Infrastructure } from '../infrastructure/infrastructure';
import { createAccountLayer } from './account-layer';
import { createIdentityLayer } from './identity-layer';

export type Layers = ReturnType<typeof createLayers>;

/** The properties of the result are in dependency order, lowest layer first. */
export function createLayers(infrastructure: Infrastructure) {
  const accountLayer = createAccountLayer(infrastructure);
  const identityLayer = createIdentityLayer(infrastructure);
  return { accountLayer, identityLayer };
}
