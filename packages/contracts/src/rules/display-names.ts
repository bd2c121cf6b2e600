import { z } from 'zod';
import { labelSchema } from '../api/fields';

/** Direction overrides could reorder the address beside a name. Scripts and emoji need joiners. */
const FORMAT_CHARACTER_PATTERN = /(?!\u200c|\u200d)\p{Cf}/gu;

export const displayNameSchema = z
  .string()
  .overwrite((name) => name.replace(FORMAT_CHARACTER_PATTERN, ''))
  .pipe(
    labelSchema
      .regex(/[\p{L}\p{N}\p{S}]/u, 'Enter a name')
      .refine((name) => !name.normalize('NFKC').includes('@'), 'Enter a name, not an address'),
  );

export const personSchema = z.object({
  email: z.string(),
  displayName: z.string().optional().describe('Chosen by the user, and not verified.'),
});

export interface Person {
  email: string;
  displayName?: string | null;
}

export function getPersonName({ email, displayName }: Person): string {
  return displayName ?? email;
}

/** Returns "Name (address)", for a reader who may not know the person. */
export function formatNameWithEmail({ email, displayName }: Person): string {
  return displayName ? `${displayName} (${email})` : email;
}
