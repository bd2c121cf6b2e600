import type { Device, Param } from '@sdc/contracts';
import {
  findPrimaryParam,
  isSwitchParam,
  listReadOnlyParams,
  listWritableParams,
} from '../../controls';

interface ParamSections {
  heroParam: Param | undefined;
  controlParams: Param[];
  valueParams: Param[];
}

function isHeroParam(param: Param): boolean {
  return param.dataType === 'bool' || param.dataType === 'int' || param.dataType === 'float';
}

/** The hero can only switch a bool, so a writable number that it shows also keeps its control. */
export function groupParamsBySection(device: Device): ParamSections {
  const primaryParam = findPrimaryParam(device);
  const heroParam = primaryParam && isHeroParam(primaryParam) ? primaryParam : undefined;
  return {
    heroParam,
    controlParams: listWritableParams(device).filter(
      (param) => param !== heroParam || !isSwitchParam(param),
    ),
    valueParams: listReadOnlyParams(device).filter((param) => param !== heroParam),
  };
}
