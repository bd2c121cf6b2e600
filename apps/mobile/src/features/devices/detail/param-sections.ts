import type { Device, Param, ParamRole } from '@sdc/contracts';
import { listReadOnlyParams, listWritableParams } from '../../controls';
import { findKindView } from '../kinds/kind-views';
import { canToggleParam, findMainParam } from '../main-param';

interface ParamSections {
  heroParam: Param | undefined;
  controlParams: Param[];
  valueParams: Param[];
}

function isHeroParam(param: Param): boolean {
  return param.dataType === 'bool' || param.dataType === 'int' || param.dataType === 'float';
}

/** The default hero can only switch a bool, so a writable number that it shows keeps its control. */
export function groupParamsBySection(device: Device): ParamSections {
  const view = findKindView(device);
  const mainParam = view ? undefined : findMainParam(device);
  const heroParam = mainParam && isHeroParam(mainParam) ? mainParam : undefined;
  const hasRole = ({ name }: Param, roles: ParamRole[] = []) =>
    roles.some((role) => device.roles[role] === name);
  return {
    heroParam,
    controlParams: listWritableParams(device).filter(
      (param) =>
        !hasRole(param, view?.controlledRoles) &&
        (param !== heroParam || !canToggleParam(device, param)),
    ),
    valueParams: listReadOnlyParams(device).filter(
      (param) => !hasRole(param, view?.displayedRoles) && param !== heroParam,
    ),
  };
}
