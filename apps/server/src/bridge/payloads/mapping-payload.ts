import { z } from 'zod';
import type { SecretReport } from '../../modules/nodes';
import { InvalidPayloadError, parseFirmwareJson } from './firmware-json';

const FACTORY_RESET_USER_ID = 'esp-rmaker';

const mappingSchema = z.object({
  node_id: z.string(),
  user_id: z.string(),
  secret_key: z.string(),
  reset: z.boolean().catch(false),
});

type Mapping = { type: 'factoryReset' } | ({ type: 'secret' } & SecretReport);

export function parseMapping(text: string, nodeId: string): Mapping {
  const { data } = mappingSchema.safeParse(parseFirmwareJson(text));
  if (data?.node_id !== nodeId) {
    throw new InvalidPayloadError(`Mapping needs user_id, secret_key and node_id=${nodeId}`);
  }
  if (data.user_id === FACTORY_RESET_USER_ID) return { type: 'factoryReset' };
  return {
    type: 'secret',
    userId: data.user_id,
    secretKey: data.secret_key,
    isNewUser: data.reset,
  };
}
