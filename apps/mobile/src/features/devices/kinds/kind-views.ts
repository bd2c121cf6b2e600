import type { Device, DeviceKind, Param, ParamRole } from '@sdc/contracts';
import type { ComponentType } from 'react';
import { findMainRoleParam } from '../main-param';
import { CoverHero } from './cover-hero';
import type { KindProps } from './kind-props';
import { LockHero, LockRows } from './lock-hero';
import { ThermostatHero } from './thermostat-hero';

interface KindView {
  /** The first cards of Device detail. */
  Hero: ComponentType<KindProps>;
  /** The roles that `Hero` operates. Every other writable param gets its ordinary control. */
  controlledRoles: ParamRole[];
  /** The roles whose values `Hero` only shows. */
  displayedRoles?: ParamRole[];
  hasRecentActivity?: boolean;
  /** Cards that follow the device's values. */
  Footer?: ComponentType<KindProps>;
}

const COVER_VIEW: KindView = { Hero: CoverHero, controlledRoles: ['position'] };

/** Any other kind shows its main param as a switch or a value. */
const VIEWS_BY_KIND: Partial<Record<DeviceKind, KindView>> = {
  lock: {
    Hero: LockHero,
    controlledRoles: ['lock'],
    hasRecentActivity: true,
    Footer: LockRows,
  },
  cover: COVER_VIEW,
  garageDoor: { ...COVER_VIEW, hasRecentActivity: true },
  thermostat: {
    Hero: ThermostatHero,
    controlledRoles: ['targetTemperature', 'mode', 'power'],
    displayedRoles: ['currentTemperature'],
  },
};

export function findKindView(device: Device): (KindView & { param: Param }) | undefined {
  const view = VIEWS_BY_KIND[device.kind];
  const param = findMainRoleParam(device);
  return view && param && { ...view, param };
}
