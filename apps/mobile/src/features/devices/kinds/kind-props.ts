import type { Device, Param } from '@sdc/contracts';
import type { TileFrame } from '../tiles/tile';

export interface KindProps {
  device: Device;
  /** The param in the main role of the device's kind. */
  param: Param;
}

export interface KindTileProps extends KindProps {
  frame: TileFrame;
}
