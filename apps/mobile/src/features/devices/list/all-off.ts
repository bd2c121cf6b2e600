import { getAllOffParamName, type Assignment } from '@sdc/contracts';
import { t } from '../../../i18n';
import {
  getParamKey,
  selectDevice,
  selectParam,
  type DeviceAddress,
  type NodeStoreState,
  type ParamAddress,
  type WriteFailure,
  type WriteOutcome,
} from '../../../services';
import { formatNameList } from '../../sharing/eager';

const MAX_NAME_COUNT = 3;

/** Returns the power param of a light, switch, outlet or fan. */
export function selectAllOffParam(
  state: NodeStoreState,
  address: DeviceAddress,
): ParamAddress | undefined {
  const device = selectDevice(state, address);
  const param = device && getAllOffParamName(device);
  return param === undefined ? undefined : { ...address, param };
}

function isKnownToBeOff(state: NodeStoreState, address: ParamAddress): boolean {
  const param = selectParam(state, address);
  return (
    param?.value === false &&
    !param.isUnconfirmed &&
    state.nodesById.get(address.nodeId)?.online === true &&
    !state.pendingWrites.has(getParamKey(address))
  );
}

/** Includes offline and view-only devices, so that the result names them. */
export function listAllOffAssignments(
  state: NodeStoreState,
  devices: DeviceAddress[],
): Assignment[] {
  return devices
    .flatMap((device) => selectAllOffParam(state, device) ?? [])
    .filter((address) => !isKnownToBeOff(state, address))
    .map((address) => ({ ...address, value: false }));
}

function describeFailure(failure: WriteFailure, deviceNames: string[]): string {
  const names = formatNameList(deviceNames, MAX_NAME_COUNT);
  if (failure.reason === 'refused') {
    return t('shell.writeFailure.turnOff', { name: names, reason: failure.userMessage });
  }
  return t(`home.allOff.${'isDelivered' in failure ? 'unconfirmed' : failure.reason}`, { names });
}

/** `deviceNames` and `outcomes` have one entry per assignment. */
export function describeAllOff(deviceNames: string[], outcomes: WriteOutcome[]): string {
  if (outcomes.length === 0) return t('home.allOff.alreadyOff');
  const groups = new Map<string, { failure: WriteFailure; names: string[] }>();
  for (const [index, name] of deviceNames.entries()) {
    const outcome = outcomes[index];
    if (outcome?.status !== 'failed') continue;
    const key = JSON.stringify(outcome.failure);
    const group = groups.get(key) ?? { failure: outcome.failure, names: [] };
    group.names.push(name);
    groups.set(key, group);
  }
  const count = outcomes.filter(({ status }) => status === 'applied').length;
  return [
    ...(count > 0 ? [t('home.allOff.done', { count })] : []),
    ...Array.from(groups.values(), ({ failure, names }) => describeFailure(failure, names)),
  ].join(' ');
}
