import type { Node, ServerEventOfType, Service } from '@sdc/contracts';

type Report = Pick<ServerEventOfType<'params.reported'>, 'stateVersion' | 'values' | 'reportedAt'>;

function getOwnValue<Value>(record: Record<string, Value>, key: string): Value | undefined {
  return Object.hasOwn(record, key) ? record[key] : undefined;
}

function mergeValues<Item extends Service>(items: Item[], { values, reportedAt }: Report): Item[] {
  if (!items.some((item) => Object.hasOwn(values, item.name))) return items;
  return items.map((item) => {
    const reportedValues = getOwnValue(values, item.name);
    if (reportedValues === undefined) return item;
    const params = item.params.map((param) => {
      const value = getOwnValue(reportedValues, param.name);
      return value === undefined
        ? param
        : { ...param, value, updatedAt: reportedAt, isUnconfirmed: false };
    });
    return { ...item, params };
  });
}

/** Merges a partial report. Devices and params that it omits keep their object identity. */
export function applyReport(node: Node, report: Report): Node {
  return {
    ...node,
    stateVersion: report.stateVersion,
    devices: mergeValues(node.devices, report),
    services: mergeValues(node.services, report),
  };
}
