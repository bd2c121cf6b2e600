import { apiTokenRequestSchema, type CreatedApiToken } from '@sdc/contracts';
import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import { type DirectoryEntry } from '../../services';
import { useZodForm } from '../../ui';
import { useTokenCreation } from './token-queries';

export const DEVICE_SCOPES = ['read', 'control'] as const;
export const ADMIN_SCOPES = [...DEVICE_SCOPES, 'firmware'] as const;
export const UNLIMITED_LIFETIME = 0;

const tokenFormSchema = apiTokenRequestSchema
  .pick({ name: true })
  .extend({ scope: z.enum(ADMIN_SCOPES), lifetimeDays: z.number() });

export type TokenForm = ReturnType<typeof useTokenForm>;

/** `nodes` is null for a token that covers all nodes. */
export function useTokenForm(
  nodes: DirectoryEntry[] | null,
  onCreated: (token: CreatedApiToken) => void,
) {
  const createToken = useTokenCreation();
  return useZodForm({
    schema: tokenFormSchema,
    defaultValues: { name: '', scope: 'read', lifetimeDays: UNLIMITED_LIFETIME },
    onSubmit: async ({ name, scope, lifetimeDays }) => {
      const nodeIds = scope === 'firmware' ? undefined : nodes?.map(({ id }) => id);
      const expiresAt =
        lifetimeDays === UNLIMITED_LIFETIME
          ? undefined
          : addDays(new Date(), lifetimeDays).toISOString();
      onCreated(await createToken({ name, scopes: [scope], nodeIds, expiresAt }));
    },
  });
}
