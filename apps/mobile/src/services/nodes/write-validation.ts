import {
  getServiceActions,
  normalizeParamValue,
  type ParamValue,
  type UiType,
} from '@sdc/contracts';
import { findByName, isNodeActionAllowed, selectDevice, selectParam } from './node-selectors';
import type { NodeStoreState, ParamAddress, WriteFailure } from './node-store';

type WriteValidation =
  { isValid: true; value: ParamValue; uiType: UiType } | { isValid: false; failure: WriteFailure };

function refuseWrite(failure: WriteFailure): WriteValidation {
  return { isValid: false, failure };
}

/** Applies the server's rules locally, so that a write that must fail is never shown or sent. */
export function validateWrite(
  state: NodeStoreState,
  address: ParamAddress,
  value: ParamValue,
): WriteValidation {
  if (!state.isServerReachable) return refuseWrite({ reason: 'server_unreachable' });

  const node = state.nodesById.get(address.nodeId);
  const param = selectParam(state, address);
  const service =
    selectDevice(state, address) === undefined
      ? findByName(node?.services, address.deviceName)
      : undefined;
  const action = service === undefined ? 'control' : getServiceActions(service.type).write;
  if (!param?.properties.includes('write') || !isNodeActionAllowed(node, action)) {
    return refuseWrite({ reason: 'forbidden' });
  }
  if (!node?.online) return refuseWrite({ reason: 'node_offline' });

  const result = normalizeParamValue(param, value);
  return result.isValid
    ? { ...result, uiType: param.uiType }
    : refuseWrite({ reason: 'refused', userMessage: result.message });
}
