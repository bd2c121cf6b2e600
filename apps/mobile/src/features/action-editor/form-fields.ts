import { automationNameSchema, countStoredBytes, MAX_AUTOMATION_NAME_BYTES } from '@sdc/contracts';
import { z } from 'zod';
import { t } from '../../i18n';
import type { DeviceAction } from './device-actions';

// `ParamValue` is recursive, so the form's path types must not expand it.
declare module 'react-hook-form' {
  interface OpaqueTypes {
    deviceAction: DeviceAction;
  }
}

/** The firmware limits bytes, but the user can only count characters. */
function countExcessCharacters(name: string): number {
  let byteCount = 0;
  return Array.from(name).filter((character) => {
    byteCount += countStoredBytes(character);
    return byteCount > MAX_AUTOMATION_NAME_BYTES;
  }).length;
}

export const nameFieldSchema = z
  .string()
  .trim()
  .superRefine((name, context) => {
    const count = countExcessCharacters(name);
    if (count > 0) context.addIssue(t('automations.nameTooLong', { count }));
  })
  .pipe(automationNameSchema);

export function findActionError({ settings }: DeviceAction): string | undefined {
  if (settings.length === 0) return t('automations.actions.noSettings');
  const emptySetting = settings.find(({ value }) => value === null);
  return emptySetting && t('automations.actions.noValue', { name: emptySetting.name });
}

function findActionsError(deviceActions: DeviceAction[]): string | undefined {
  if (deviceActions.length === 0) return t('automations.actions.noDevices');
  return deviceActions.map(findActionError).find((message) => message !== undefined);
}

export const actionsFieldSchema = z
  .custom<DeviceAction[]>()
  .superRefine((deviceActions, context) => {
    const message = findActionsError(deviceActions);
    if (message !== undefined) context.addIssue(message);
  });
