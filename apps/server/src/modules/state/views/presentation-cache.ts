import {
  presentDevice,
  type Device,
  type DevicePresentation,
  type ParamDefinition,
  type ParamPresentation,
} from '@sdc/contracts';
import { LRUCache } from 'lru-cache';
import type { DeviceConfig, NodeConfig } from '../../nodes';

const MAX_CACHED_PARAM_COUNT = 50_000;

export interface PresentedParam {
  key: number;
  definition: ParamDefinition & ParamPresentation;
}

type Presentation = DevicePresentation & { params: PresentedParam[] };

const presentations = new LRUCache<string, Presentation>({
  maxSize: MAX_CACHED_PARAM_COUNT,
  sizeCalculation: ({ params }) => params.length + 1,
});

/** Memoizes `presentDevice`, which a snapshot would otherwise run for each device of each node. */
export function getPresentation(
  { hash }: NodeConfig,
  { name, type, primaryParam, params }: DeviceConfig,
  { displayName, overrides }: Pick<Device, 'displayName' | 'overrides'>,
): Presentation {
  const cacheKey = JSON.stringify([hash, name, displayName, overrides]);
  const cachedPresentation = presentations.get(cacheKey);
  if (cachedPresentation) return cachedPresentation;

  const definitions = Array.from(params.values(), ({ key, definition }) => ({
    ...definition,
    key,
  }));
  const device = presentDevice(
    { name, displayName, type, declaredPrimaryParam: primaryParam, params: definitions },
    overrides,
  );
  const presentation = {
    ...device,
    params: device.params.map(({ key, ...definition }) => ({ key, definition })),
  };
  presentations.set(cacheKey, presentation);
  return presentation;
}
