import { z } from 'zod';
import { t } from '../../i18n';
import type { DeviceAction } from './device-actions';

// `ParamValue` is recursive, so the form's path types must not expand it.
declare module 'react-hook-form' {
  interface OpaqueTypes {
    deviceAction: DeviceAction;
  }
}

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
