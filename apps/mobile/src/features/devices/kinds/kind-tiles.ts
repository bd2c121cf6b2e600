import type { DeviceKind } from '@sdc/contracts';
import type { ComponentType } from 'react';
import { CoverTile } from './cover-tile';
import type { KindTileProps } from './kind-props';
import { LockTile } from './lock-tile';
import { ThermostatTile } from './thermostat-tile';

/** Any other kind shows its main param as a switch or a value. */
export const TILES_BY_KIND: Partial<Record<DeviceKind, ComponentType<KindTileProps>>> = {
  lock: LockTile,
  cover: CoverTile,
  garageDoor: CoverTile,
  thermostat: ThermostatTile,
};
