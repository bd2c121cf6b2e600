import { automationNameSchema, countStoredBytes, MAX_AUTOMATION_NAME_BYTES } from '@sdc/contracts';
import { z } from 'zod';
import { t } from '../../i18n';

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
