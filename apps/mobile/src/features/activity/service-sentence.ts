import { isJsonObject, PARAM_TYPES, type ParamValue, type Service } from '@sdc/contracts';
import { z } from 'zod';
import { t } from '../../i18n';
import { findByName } from '../../services';
import type { ParamChange } from './device-sentence';

const operationSchema = z.object({
  id: z.string(),
  name: z.string().optional(),
  operation: z.enum(['add', 'edit', 'remove', 'activate', 'deactivate', 'enable', 'disable']),
});
const operationsSchema = z.tuple([operationSchema], operationSchema);

interface SentenceNames {
  actor: string;
  node: string;
}

function findEntryName(entries: ParamValue, id: string): string | undefined {
  const entry =
    Array.isArray(entries) && entries.find((item) => isJsonObject(item) && item.id === id);
  return isJsonObject(entry) && typeof entry.name === 'string' ? entry.name : undefined;
}

function describeOperations(
  kind: 'scene' | 'schedule',
  operations: z.infer<typeof operationsSchema>,
  currentEntries: ParamValue,
  names: SentenceNames,
): string {
  const [{ id, operation, name = findEntryName(currentEntries, id) }] = operations;
  // One save can be several operations on the same entry, of which the first is the user's intent.
  const entryCount = new Set(operations.map((other) => other.id)).size;
  if (entryCount > 1) {
    const automation = t(`activity.automations.${kind}.several`, { count: entryCount });
    const isUniform = operations.every((other) => other.operation === operation);
    return t(`activity.operations.${isUniform ? operation : 'edit'}`, { ...names, automation });
  }
  const automation =
    name === undefined
      ? t(`activity.automations.${kind}.unnamed`)
      : t(`activity.automations.${kind}.named`, { name });
  return t(`activity.operations.${operation}`, { ...names, automation });
}

export function describeServiceChange(
  { param: paramName, value }: ParamChange,
  service: Service,
  names: SentenceNames,
): string {
  const param = findByName(service.params, paramName);
  const values = { ...names, param: paramName };
  switch (param?.type) {
    case PARAM_TYPES.scenes:
    case PARAM_TYPES.schedules: {
      const kind = param.type === PARAM_TYPES.scenes ? 'scene' : 'schedule';
      const { data: operations } = operationsSchema.safeParse(value);
      return operations
        ? describeOperations(kind, operations, param.value, names)
        : t('activity.services.other', values);
    }
    case PARAM_TYPES.timeZone:
      return typeof value === 'string'
        ? t('activity.services.timeZone', { ...values, value: value.replaceAll('_', ' ') })
        : t('activity.services.other', values);
    case PARAM_TYPES.posixTimeZone:
      return t('activity.services.posixTimeZone', values);
    case PARAM_TYPES.reboot:
      return t('activity.services.reboot', values);
    case PARAM_TYPES.wifiReset:
      return t('activity.services.wifiReset', values);
    case PARAM_TYPES.factoryReset:
      return t('activity.services.factoryReset', values);
    default:
      return t('activity.services.other', values);
  }
}
